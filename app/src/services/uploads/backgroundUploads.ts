import { createApi } from '../../api';
import type { Device } from '../../device';
import { readServerUrl } from '../serverAddress';
import { buildScope } from '../session';
import { createShareIntake } from '../shareIn/shareIntake';
import { createDeviceQueue } from './deviceQueue';
import { isResumableJob } from './resumeFailedJobs';
import { JOB_COLLECTION, type UploadJob } from './uploadJob';

async function hasPendingUploads({ recordStore, sharedInbox }: Device): Promise<boolean> {
  const jobs = await recordStore.listRecordsInAllScopes<UploadJob>(JOB_COLLECTION);
  if (jobs.some((job) => job.state !== 'failed' || isResumableJob(job))) return true;
  return (await sharedInbox.listEntries()).length > 0;
}

/** Sends the signed-in account's jobs and shared files without a React tree, until `signal` aborts. */
export async function runBackgroundUploads(device: Device, signal: AbortSignal): Promise<void> {
  if (!(await hasPendingUploads(device))) return;

  const serverUrl = await readServerUrl(device);
  const token = await device.tokenStore.readToken(serverUrl);
  if (token === null) return;

  const api = createApi(serverUrl);
  api.client.setToken(token);
  const member = await api.auth.getSessionMember();
  if (!member) return;

  const scope = buildScope(serverUrl, member);
  const queue = createDeviceQueue({ api, device, scope });
  try {
    // An inbox error must not block the jobs that are already queued.
    await createShareIntake(device, scope, queue).queueValidEntries().catch(console.warn);
    await queue.resumeFailedJobs();
    await queue.runDueJobs(signal);
  } finally {
    queue.close();
  }
}
