import * as z from 'zod';
import type { Endpoint } from './endpoint';
import { routes } from './routes';

const MAX_PUSH_TOKEN_LENGTH = 1024;

export const reminderEndpoints = {
  registerPushToken: {
    ...routes.registerPushToken,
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
