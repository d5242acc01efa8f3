import * as z from 'zod';
import type { Endpoint } from './endpoint';

const MAX_PUSH_TOKEN_LENGTH = 1024;

export const REMINDER_TITLE = 'Review Basket';

/** Returns the text of the mail and of the phone's local notification. */
export function formatReminderBody(count: number): string {
  return `You have ${count} ${count === 1 ? 'paper' : 'papers'} to review.`;
}

export const reminderEndpoints = {
  registerPushToken: {
    method: 'post',
    path: '/me/push-tokens',
    summary: "Store a device's push token",
    access: 'member',
    body: z.object({
      token: z
        .string()
        .max(MAX_PUSH_TOKEN_LENGTH)
        .regex(/^[!-~]+$/, 'Use printable ASCII characters, without spaces.'),
    }),
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
