import { createApi } from '../../api';
import type { Device } from '../../device';
import { readServerUrl } from '../serverAddress';
import { buildScope } from '../session';
import { createDeviceQueue } from './deviceQueue';
import { JOB_COLLECTION, type UploadJob } from './uploadJob';

/** Sends the signed-in account's due jobs without a React tree, until `signal` aborts. */
export async function runBackgroundUploads(device: Device, signal: AbortSignal): Promise<void> {
  const jobs = await device.recordStore.listRecordsInAllScopes<UploadJob>(JOB_COLLECTION);
  if (jobs.every(({ state }) => state === 'failed')) return;

  const serverUrl = await readServerUrl(device);
  const token = await device.tokenStore.readToken(serverUrl);
  if (token === null) return;

  const api = createApi(serverUrl);
  api.client.setToken(token);
  const member = await api.auth.getSessionMember();
  if (!member) return;

  const queue = createDeviceQueue({ api, device, scope: buildScope(serverUrl, member) });
  try {
    await queue.runDueJobs(signal);
  } finally {
    queue.close();
  }
}
