import * as z from 'zod';
import type { Endpoint } from './endpoint';

export const systemEndpoints = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Answer 200 once the server is ready',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
} as const satisfies Record<string, Endpoint>;
