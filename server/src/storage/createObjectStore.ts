import { SettingError, type Settings } from '../settings';
import { createDiskStore } from './diskStore';
import type { ObjectStore } from './objectStore';
import { sendS3Request } from './s3Client';
import { createS3Store } from './s3Store';

export function createObjectStore({ s3, dataDirectory }: Settings): ObjectStore {
  return s3 ? createS3Store(s3) : createDiskStore(dataDirectory);
}

/** Throws `SettingError` if a bucket is configured and the credentials cannot list it. */
export async function checkS3Bucket({ s3 }: Settings): Promise<void> {
  if (!s3) return;
  try {
    await sendS3Request(s3, { method: 'GET', query: { 'list-type': '2', 'max-keys': '1' } });
  } catch (error) {
    throw new SettingError('S3_BUCKET_URL', `is unusable (${(error as Error).message})`);
  }
}
