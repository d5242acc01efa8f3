import { MAX_FILE_BYTES } from '@drawerful/contract';
import type { ImportFile } from './importPlan';

const MAX_BATCH_FILE_COUNT = 25;
/** The files of a batch are in memory at the same time. */
const MAX_BATCH_BYTES = MAX_FILE_BYTES;

export function splitIntoBatches(files: ImportFile[]): ImportFile[][] {
  const batches: ImportFile[][] = [];
  let batchBytes = 0;
  for (const file of files) {
    const batch = batches[batches.length - 1];
    if (
      batch &&
      batch.length < MAX_BATCH_FILE_COUNT &&
      batchBytes + file.bytes <= MAX_BATCH_BYTES
    ) {
      batch.push(file);
      batchBytes += file.bytes;
    } else {
      batches.push([file]);
      batchBytes = file.bytes;
    }
  }
  return batches;
}
