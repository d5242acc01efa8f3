import { useMember } from '../context/AuthContext';
import { toCalendarDate } from '../utils/dates';

/** Returns the YYYY-MM-DD date in the member's time zone at the time of the render. */
export function useToday(): string {
  return toCalendarDate(new Date(), useMember().timeZone);
}
