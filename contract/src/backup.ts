import * as z from 'zod';
import { timestampSchema } from './common';
import type { Endpoint } from './endpoint';
import { routes } from './routes';

const backupStatusSchema = z.object({
  /** "pending": no backup has run. "failed": the latest one failed. "overdue": none ran lately. */
  health: z.enum(['ok', 'pending', 'failed', 'overdue']),
  lastSuccessAt: timestampSchema.nullable(),
});
export type BackupStatus = z.infer<typeof backupStatusSchema>;

export const backupEndpoints = {
  getBackupStatus: {
    ...routes.getBackupStatus,
    summary: 'Get the time of the last good backup, and whether a later one failed',
    access: 'owner',
    response: backupStatusSchema,
  },
} as const satisfies Record<string, Endpoint>;
