import { reviewReasonSchema, type AuditEvent, type ReviewReason } from '@drawerful/contract';
import { formatCalendarDate } from '../../utils/dates';
import type { EventDescribers } from './eventDescription';
import { getMemberName } from './eventNames';

const TASK_NAMES: Record<ReviewReason, string> = {
  review: 'the review',
  due: 'the payment',
  expiry: 'the renewal',
};

/** Returns a noun phrase, such as "the payment of “March invoice”". */
function formatTask({ after }: AuditEvent, documentLabel?: string): string {
  const taskName = TASK_NAMES[reviewReasonSchema.catch('review').parse(after?.reason)];
  return documentLabel ? `${taskName} of ${documentLabel}` : taskName;
}

function describeMember(event: AuditEvent, prefix: string, memberId: unknown): string[] {
  return typeof memberId === 'string' ? [`${prefix} ${getMemberName(event, memberId)}`] : [];
}

function describeDate(prefix: string, calendarDate: unknown): string[] {
  return typeof calendarDate === 'string' ? [`${prefix} ${formatCalendarDate(calendarDate)}`] : [];
}

function describeNote({ after }: AuditEvent): string[] {
  return after?.note ? [`“${after.note}”`] : [];
}

export const REVIEW_DESCRIBERS = {
  change_assignee: (event, document = 'it') => ({
    icon: 'bell',
    tone: 'purple',
    phrase: `changed who is reminded about ${document}`,
    details: [
      ...describeMember(event, 'Now', event.after?.assigneeId),
      ...describeMember(event, 'Was', event.before?.assigneeId),
    ],
  }),
  assign_review: (event, document = 'it') => ({
    icon: 'clipboard-check',
    tone: 'primary',
    phrase: `assigned ${document} for review`,
    details: [
      ...describeMember(event, 'To', event.after?.assigneeId),
      ...describeDate('For', event.after?.remindOn),
      ...describeNote(event),
    ],
  }),
  complete_review: (event, document) => {
    const task = formatTask(event, document);
    const isPassedOn = Boolean(event.after?.passToId);
    return {
      icon: isPassedOn ? 'account-arrow-right' : 'check-circle',
      tone: 'success',
      phrase: isPassedOn ? `did their part and passed on ${task}` : `marked ${task} done`,
      details: [...describeMember(event, 'To', event.after?.passToId), ...describeNote(event)],
    };
  },
  reopen_review: (event, document) => ({
    icon: 'restore',
    tone: 'warning',
    phrase: `reopened ${formatTask(event, document)}`,
  }),
  snooze_review: (event, document) => ({
    icon: 'clock-outline',
    tone: 'neutral',
    phrase: `moved the reminder for ${formatTask(event, document)}`,
    details: describeDate('To', event.after?.remindOn),
  }),
  reassign_review: (event, document) => ({
    icon: 'account-arrow-right',
    tone: 'info',
    phrase: `reassigned ${formatTask(event, document)}`,
    details: [
      ...describeMember(event, 'From', event.before?.assigneeId),
      ...describeMember(event, 'To', event.after?.assigneeId),
    ],
  }),
} satisfies Partial<EventDescribers>;
