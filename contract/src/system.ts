import * as z from 'zod';
import type { Endpoint } from './endpoint';
import { routes } from './routes';

export const systemEndpoints = {
  getHealth: {
    ...routes.getHealth,
    summary: 'Answer 200 once the server is ready',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
} as const satisfies Record<string, Endpoint>;
