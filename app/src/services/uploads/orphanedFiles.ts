import type { Device } from '../../device';
import { DRAFT_COLLECTION, type Draft } from '../scan/draft';
import { JOB_COLLECTION, type UploadJob } from './uploadJob';

/** A file is stored before its record is committed, so an unreferenced file may still be in use. */
export const ORPHAN_GRACE_PERIOD_MS = 7 * 24 * 60 * 60_000;

const ORPHAN_TIMES_KEY = 'uploads.orphanTimes';

/** By file key: the epoch milliseconds at which a sweep first found the file unreferenced. */
type OrphanTimes = Record<string, number>;
type SweepDevice = Pick<Device, 'files' | 'recordStore' | 'settingsStore'>;

/** Covers every scope, because a signed-out account keeps its unsent files. */
async function listReferencedKeys({ recordStore }: SweepDevice): Promise<Set<string>> {
  // Read in this order, so that a draft submitted between the two reads is found as a job.
  const drafts = await recordStore.listRecordsInAllScopes<Draft>(DRAFT_COLLECTION);
  const jobs = await recordStore.listRecordsInAllScopes<UploadJob>(JOB_COLLECTION);
  return new Set([...drafts, ...jobs].flatMap(({ files }) => files.map(({ key }) => key)));
}

/** Deletes the files that no draft or job has referred to for `ORPHAN_GRACE_PERIOD_MS`. */
export async function sweepOrphanedFiles(device: SweepDevice): Promise<void> {
  const { files, settingsStore } = device;
  const storedKeys = await files.listFileKeys();
  const referencedKeys = await listReferencedKeys(device);
  const previousJson = await settingsStore.getItem(ORPHAN_TIMES_KEY);
  const previousTimes = JSON.parse(previousJson ?? '{}') as OrphanTimes;
  const orphanTimes: OrphanTimes = {};
  const now = Date.now();

  for (const key of storedKeys) {
    if (referencedKeys.has(key)) continue;
    const orphanedAt = previousTimes[key] ?? now;
    if (now - orphanedAt >= ORPHAN_GRACE_PERIOD_MS) await files.deleteFile(key);
    else orphanTimes[key] = orphanedAt;
  }
  await settingsStore.setItem(ORPHAN_TIMES_KEY, JSON.stringify(orphanTimes));
}
