import { readFile } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';

const SAMPLE_INTERVAL_MS = 20;
const BYTES_PER_KIB = 1024;

/** Returns an empty string if the process has exited. */
function readProcessFile(processId: number, fileName: string) {
  return readFile(`/proc/${processId}/${fileName}`, 'utf8').catch(() => '');
}

function parseByteCount(status: string, fieldName: string) {
  return Number(new RegExp(`${fieldName}:\\s+(\\d+)`).exec(status)?.[1] ?? 0) * BYTES_PER_KIB;
}

/** The processes map the same executable and libraries, so file-backed memory counts once. */
async function readTreeMemory(processId: number) {
  const children = await readProcessFile(processId, `task/${processId}/children`);
  const processIds = [processId, ...(children.match(/\d+/g) ?? []).map(Number)];
  const statuses = await Promise.all(processIds.map((id) => readProcessFile(id, 'status')));
  const fileBytes = Math.max(...statuses.map((status) => parseByteCount(status, 'RssFile')));
  return statuses.reduce((total, status) => total + parseByteCount(status, 'RssAnon'), fileBytes);
}

/** Runs `operation` and samples the resident memory of `processId` and its children. Linux only. */
export async function measurePeakMemory<Result>(
  processId: number,
  operation: () => Promise<Result>,
) {
  // Throws on a kernel that does not list children, where the workers would not be counted.
  await readFile(`/proc/${processId}/task/${processId}/children`);
  let peakBytes = 0;
  let isRunning = true;

  async function sampleMemory() {
    while (isRunning) {
      peakBytes = Math.max(peakBytes, await readTreeMemory(processId));
      await delay(SAMPLE_INTERVAL_MS);
    }
  }

  const [result] = await Promise.all([
    operation().finally(() => (isRunning = false)),
    sampleMemory(),
  ]);
  console.log(`Peak memory: ${Math.round(peakBytes / 1_000_000)} MB`);
  return { result, peakBytes };
}
