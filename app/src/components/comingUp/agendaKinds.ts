import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import type { AgendaEntryKind } from './agenda';

export const AGENDA_KINDS: Record<AgendaEntryKind, { label: string; tone: Tone; icon?: IconName }> =
  {
    due: { label: 'Due', tone: 'warning' },
    overdue: { label: 'Overdue', tone: 'error' },
    paid: { label: 'Paid', tone: 'success', icon: 'check' },
    expiry: { label: 'Expires', tone: 'teal' },
    expired: { label: 'Expired', tone: 'error' },
    review: { label: 'For you to review', tone: 'primary' },
    snoozed: { label: 'Back in your basket', tone: 'primary', icon: 'clock-outline' },
  };
