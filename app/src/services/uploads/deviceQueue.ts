import type { Api } from '../../api';
import type { Device } from '../../device';
import { createRecordScope } from '../records/recordScope';
import { createUploadQueue, type UploadQueue } from './uploadQueue';
import { createUploadTransport } from './uploadTransport';

interface DeviceQueueOptions {
  api: Api;
  device: Pick<Device, 'coordinator' | 'createId' | 'files' | 'network' | 'recordStore'>;
  scope: string;
  onUnauthenticated?(): void;
}

/** Creates the queue of `scope` over the device's storage and the real transport. */
export function createDeviceQueue({
  api,
  device,
  scope,
  onUnauthenticated,
}: DeviceQueueOptions): UploadQueue {
  return createUploadQueue({
    records: createRecordScope(device, scope),
    transport: createUploadTransport(api, device.files, scope),
    files: device.files,
    network: device.network,
    createId: device.createId,
    onUnauthenticated,
  });
}
