import { buildApiError, setUpUploadQueue } from '@drawerful/test/helpers/uploadQueue';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { NetworkError } from '../../api/errors';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('transient failures', () => {
  it('retries after 5 s, 30 s, 2 min and 10 min, then fails', async () => {
    const { queue, transport, enqueueFiles } = setUpUploadQueue();
    const attemptTimes: number[] = [];
    transport.uploadFile.mockImplementation(async () => {
      attemptTimes.push(Date.now());
      throw buildApiError('internal_error');
    });
    await enqueueFiles('a');
    await vi.runAllTimersAsync();
    const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
    expect(delays).toEqual([5_000, 30_000, 120_000, 600_000]);
    expect(queue.getSnapshot()).toMatchObject([{ state: 'failed' }]);
  });

  it('sends nothing while offline and uploads when the connection returns', async () => {
    const { device, transport, enqueueFiles, listUploads } = setUpUploadQueue();
    device.setOnline(false);
    await enqueueFiles('a');
    await vi.runAllTimersAsync();
    expect(transport.verifySession).not.toHaveBeenCalled();
    device.setOnline(true);
    await vi.advanceTimersByTimeAsync(10);
    expect(listUploads()).toEqual(['a@0']);
  });

  it('uses no attempt when the connection drops during an upload', async () => {
    const { device, queue, transport, enqueueFiles } = setUpUploadQueue();
    transport.uploadFile.mockImplementationOnce(async () => {
      device.setOnline(false);
      throw new NetworkError();
    });
    await enqueueFiles('a');
    await vi.runAllTimersAsync();
    expect(queue.getSnapshot()).toMatchObject([{ state: 'queued', attempts: 0 }]);
  });

  it('pauses on a 401 without using an attempt', async () => {
    const { queue, transport, onUnauthenticated, enqueueFiles } = setUpUploadQueue();
    transport.uploadFile.mockRejectedValueOnce(buildApiError('unauthenticated'));
    await enqueueFiles('a');
    await enqueueFiles('b');
    await vi.runAllTimersAsync();
    const expectedJob = { state: 'queued', attempts: 0 };
    expect(queue.getSnapshot()).toMatchObject([expectedJob, expectedJob]);
    expect(onUnauthenticated).toHaveBeenCalledOnce();
  });

  it('finishes a job after a full disk has cleared up', async () => {
    const { device, queue, enqueueFiles, listUploads } = setUpUploadQueue();
    await enqueueFiles('a');
    const applyChanges = vi
      .spyOn(device.recordStore, 'applyChanges')
      .mockRejectedValue(new Error('ENOSPC'));
    await vi.advanceTimersByTimeAsync(60_000);
    applyChanges.mockRestore();
    await vi.runAllTimersAsync();
    expect(listUploads()).toEqual(['a@0']);
    expect(queue.getSnapshot()).toEqual([]);
  });
});

describe('a refused job', () => {
  async function setUpRefusedJob(code: 'unreadable_file' | 'forbidden') {
    const context = setUpUploadQueue();
    context.transport.uploadFile
      .mockResolvedValueOnce(1)
      .mockRejectedValueOnce(buildApiError(code));
    const jobId = await context.enqueueFiles('a', 'b');
    await vi.runAllTimersAsync();
    context.transport.uploadFile.mockClear();
    return { ...context, jobId };
  }

  it("fails at once with the server's reason", async () => {
    const { queue } = await setUpRefusedJob('unreadable_file');
    const failure = { kind: 'refused', message: buildApiError('unreadable_file').message };
    expect(queue.getSnapshot()).toMatchObject([{ state: 'failed', attempts: 1, failure }]);
  });

  it('does not block later jobs', async () => {
    const { enqueueFiles, listUploads } = await setUpRefusedJob('unreadable_file');
    await enqueueFiles('c');
    await vi.runAllTimersAsync();
    expect(listUploads()).toEqual(['c@0']);
  });

  it('resumes at the refused file when it is retried', async () => {
    const { queue, jobId, listUploads } = await setUpRefusedJob('unreadable_file');
    await queue.retryJob(jobId);
    await vi.runAllTimersAsync();
    expect(listUploads()).toEqual(['b@1']);
  });

  it('leaves nothing on the device or the server when it is discarded', async () => {
    const { device, queue, transport, jobId } = await setUpRefusedJob('unreadable_file');
    await queue.discardJob(jobId);
    await vi.runAllTimersAsync();
    expect(device.countStoredFiles()).toBe(0);
    expect(queue.getSnapshot()).toEqual([]);
    expect(transport.cancelUpload).toHaveBeenCalledExactlyOnceWith(jobId);
  });

  it('keeps its folder and asks for a destination when the folder is forbidden', async () => {
    const { queue } = await setUpRefusedJob('forbidden');
    expect(queue.getSnapshot()).toMatchObject([
      { fields: { folderId: 'folder' }, failure: { kind: 'destination' } },
    ]);
  });

  it('sends every file to a new document when it is redirected', async () => {
    const { queue, transport, jobId, listUploads } = await setUpRefusedJob('forbidden');
    await queue.redirectJob(jobId, 'other folder');
    await vi.runAllTimersAsync();
    expect(transport.createDocument).toHaveBeenLastCalledWith(
      expect.objectContaining({ folderId: 'other folder', id: expect.not.stringContaining(jobId) }),
    );
    expect(listUploads()).toEqual(['a@0', 'b@1']);
  });
});

describe('skipping a refused file', () => {
  it('sends the other pages when one is missing from the device', async () => {
    const { device, queue, storeFiles, listUploads } = setUpUploadQueue();
    const files = await storeFiles(['a', 'b', 'c']);
    await device.files.deleteFile(files[1].key);
    await queue.enqueueDocument('document', { folderId: null, source: 'scan' }, files);
    await vi.runAllTimersAsync();
    await queue.skipRefusedFile('document');
    await vi.runAllTimersAsync();
    expect(listUploads()).toEqual(['a@0', 'c@1']);
  });

  it('keeps a refused added page in a failed job for the same document', async () => {
    const { queue, transport, storeFiles } = setUpUploadQueue();
    transport.uploadFile.mockRejectedValueOnce(buildApiError('unreadable_file'));
    await queue.enqueuePages({ id: 'document', nextIndex: 1 }, await storeFiles(['a', 'b']));
    await vi.runAllTimersAsync();
    await queue.skipRefusedFile(queue.getSnapshot()[0].localId);
    await vi.runAllTimersAsync();
    expect(queue.getSnapshot()).toMatchObject([
      { operation: 'append', documentId: 'document', state: 'failed', files: [{ name: 'a' }] },
    ]);
  });
});
