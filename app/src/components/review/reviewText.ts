import type { ReviewItem, ReviewReason } from '@drawerful/contract';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { formatCalendarDate } from '../../utils/dates';
import { getDeadlineUrgency, URGENCY_TONES } from './deadlineUrgency';

interface ReasonText {
  label: string;
  icon: IconName;
  tone: Tone;
  datePrefix: string;
  overdueDatePrefix: string;
  doneMessage: string;
}

export const REASONS: Record<ReviewReason, ReasonText> = {
  review: {
    label: 'To review',
    icon: 'clipboard-check',
    tone: 'primary',
    datePrefix: 'Review',
    overdueDatePrefix: 'To review since',
    doneMessage: 'Marked done',
  },
  due: {
    label: 'To pay',
    icon: 'receipt-text',
    tone: 'warning',
    datePrefix: 'Due',
    overdueDatePrefix: 'Overdue since',
    doneMessage: 'Marked done. The bill shows Paid.',
  },
  expiry: {
    label: 'Renewal',
    icon: 'certificate',
    tone: 'teal',
    datePrefix: 'Expires',
    overdueDatePrefix: 'Expired',
    doneMessage: 'Marked done',
  },
};

/** Returns the `Badge` props for an item's date, such as "Due today". `today` is YYYY-MM-DD. */
export function describeItemDate(
  { reason, date }: Pick<ReviewItem, 'reason' | 'date'>,
  today: string,
): { label: string; tone: Tone } {
  const { datePrefix, overdueDatePrefix } = REASONS[reason];
  if (date < today)
    return { label: `${overdueDatePrefix} ${formatCalendarDate(date)}`, tone: 'error' };
  return {
    label: `${datePrefix} ${date === today ? 'today' : formatCalendarDate(date)}`,
    tone: reason === 'review' ? 'primary' : URGENCY_TONES[getDeadlineUrgency(reason, date, today)],
  };
}
