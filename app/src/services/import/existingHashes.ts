import type { Api } from '../../api';
import type { Device } from '../../device';
import type { UploadQueue } from '../uploads/uploadQueue';

export interface LookupDependencies {
  api: Pick<Api, 'duplicates'>;
  device: Pick<Device, 'files' | 'network'>;
  queue: Pick<UploadQueue, 'open' | 'getSnapshot'>;
}

/** Returns those of `hashes` that are queued for `folderId` or visible in it. */
export async function listExistingHashes(
  { api, device, queue }: LookupDependencies,
  folderId: string | null,
  hashes: string[],
): Promise<Set<string>> {
  await queue.open();
  // The queue is read first, so that a job that completes meanwhile is found on the server.
  const queuedHashes = (queue.getSnapshot() ?? [])
    .filter(({ fields }) => fields.folderId === folderId)
    .flatMap(({ files }) => files.map(({ sha256 }) => sha256))
    .filter((hash) => hashes.includes(hash));
  if (!device.network.isOnline()) return new Set(queuedHashes);

  const response = await api.duplicates.lookUpHashes({ folderId, hashes });
  return new Set([...queuedHashes, ...response.hashes]);
}
