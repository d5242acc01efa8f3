import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

/** Returns the name that the server will give a document whose name is blank. */
export function formatDefaultName(capturedAt: string | undefined, timeZone: string): string {
  const timestamp = capturedAt === undefined ? Date.now() : Date.parse(capturedAt);
  return `Scan ${lightFormat(new TZDate(timestamp, timeZone), 'yyyy-MM-dd HH:mm')}`;
}
