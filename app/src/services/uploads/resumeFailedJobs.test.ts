import { buildApiError, setUpUploadQueue } from '@drawerful/test/helpers/uploadQueue';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { NetworkError } from '../../api/errors';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Fails one job with `error`, then makes the transport succeed again. */
async function setUpFailedJob(error: Error = new NetworkError()) {
  const context = setUpUploadQueue();
  context.transport.createDocument.mockRejectedValue(error);
  const jobId = await context.enqueueFiles('a');
  await vi.runAllTimersAsync();
  expect(context.queue.getSnapshot()).toMatchObject([{ state: 'failed' }]);
  context.transport.createDocument.mockClear().mockResolvedValue();
  return { ...context, jobId };
}

it('resumes a failed job at launch', async () => {
  const { queue, createQueue, listUploads } = await setUpFailedJob();
  queue.stop();
  createQueue().start();
  await vi.runAllTimersAsync();
  expect(listUploads()).toEqual(['a@0']);
});

it('resumes a failed job on reconnection', async () => {
  const { device, listUploads } = await setUpFailedJob();
  device.setOnline(false);
  device.setOnline(true);
  await vi.runAllTimersAsync();
  expect(listUploads()).toEqual(['a@0']);
});

it('leaves a job failed while the server is unreachable', async () => {
  const { queue, transport } = await setUpFailedJob();
  transport.verifySession.mockRejectedValue(new NetworkError());
  await queue.resumeFailedJobs();
  expect(queue.getSnapshot()).toMatchObject([{ state: 'failed' }]);
});

it('gives a resumed job one attempt', async () => {
  const { queue, transport } = await setUpFailedJob();
  transport.createDocument.mockRejectedValue(new NetworkError());
  await queue.resumeFailedJobs();
  await vi.runAllTimersAsync();
  expect(transport.createDocument).toHaveBeenCalledOnce();
});

it('does not resume a refused job', async () => {
  const { queue } = await setUpFailedJob(buildApiError('unreadable_file'));
  await queue.resumeFailedJobs();
  expect(queue.getSnapshot()).toMatchObject([{ state: 'failed' }]);
});

it('does not restore a job that is discarded during the session check', async () => {
  const { queue, transport, jobId } = await setUpFailedJob();
  transport.verifySession.mockImplementationOnce(() => queue.discardJob(jobId));
  await queue.resumeFailedJobs();
  await vi.runAllTimersAsync();
  expect(queue.getSnapshot()).toEqual([]);
});
