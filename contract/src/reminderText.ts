export const REMINDER_TITLE = 'Review Basket';

/** Returns the text of the mail and of the phone's local notification. */
export function formatReminderBody(count: number): string {
  return `You have ${count} ${count === 1 ? 'paper' : 'papers'} to review.`;
}
