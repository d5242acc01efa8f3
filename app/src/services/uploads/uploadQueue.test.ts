import { buildApiError, setUpUploadQueue } from '@drawerful/test/helpers/uploadQueue';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { NetworkError } from '../../api/errors';
import { createRecordScope } from '../records/recordScope';
import { buildCreateJob, buildPutJobChange } from './uploadJob';

const EXISTING_DOCUMENT = {
  id: 'existing',
  name: 'Lease',
  folderId: null,
  sensitive: true,
  source: 'scan',
  nextIndex: 4,
} as const;

const runDueTimers = () => vi.advanceTimersByTimeAsync(10);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('sending', () => {
  it('uploads each file at the index that the server returned for the previous one', async () => {
    const { transport, enqueueFiles, listUploads } = setUpUploadQueue();
    transport.uploadFile.mockResolvedValueOnce(3);
    await enqueueFiles('pdf', 'photo');
    await runDueTimers();
    expect(listUploads()).toEqual(['pdf@0', 'photo@3']);
  });

  it('counts and sends identical files once', async () => {
    const { transport, enqueueFiles, listUploads } = setUpUploadQueue();
    await enqueueFiles('a', 'b', 'a');
    await runDueTimers();
    expect(transport.createDocument).toHaveBeenCalledWith(
      expect.objectContaining({ fileCount: 2 }),
    );
    expect(listUploads()).toEqual(['a@0', 'b@1']);
  });

  it('deletes no file until the server has confirmed the whole document', async () => {
    const { device, transport, enqueueFiles } = setUpUploadQueue();
    transport.uploadFile.mockResolvedValueOnce(1).mockRejectedValueOnce(new NetworkError());
    await enqueueFiles('a', 'b');
    await runDueTimers();
    expect(device.countStoredFiles()).toBe(2);
    await vi.runAllTimersAsync();
    expect(device.countStoredFiles()).toBe(0);
  });

  it('appends pages at the nextIndex of a 409 response', async () => {
    const { queue, transport, storeFiles, listUploads } = setUpUploadQueue();
    transport.uploadFile.mockRejectedValueOnce(buildApiError('page_index_conflict', 6));
    await queue.enqueuePages(EXISTING_DOCUMENT, await storeFiles(['a', 'b']));
    await runDueTimers();
    expect(listUploads()).toEqual(['a@4', 'a@6', 'b@7']);
    expect(transport.createDocument).not.toHaveBeenCalled();
  });

  it('keeps the order of pages added to one document across a backoff', async () => {
    const { queue, transport, storeFiles, listUploads } = setUpUploadQueue();
    transport.uploadFile.mockRejectedValueOnce(new NetworkError());
    await queue.enqueuePages(EXISTING_DOCUMENT, await storeFiles(['a']));
    await queue.enqueuePages(EXISTING_DOCUMENT, await storeFiles(['b']));
    await vi.runAllTimersAsync();
    expect(listUploads()).toEqual(['a@4', 'a@4', 'b@4']);
  });
});

describe('an import', () => {
  async function setUpImport(fileNames: string[]) {
    const context = setUpUploadQueue();
    const { device, storeFiles } = context;
    const jobs = (await storeFiles(fileNames)).map((file) => ({
      ...buildCreateJob(device.createId(), { folderId: 'folder', source: 'web' }, [file]),
      importId: 'import',
    }));
    await createRecordScope(device, 'account').commit(jobs.map(buildPutJobChange));
    return context;
  }

  const confirmAfterOneSecond = () => new Promise((resolve) => setTimeout(resolve, 1_000, 1));

  it('lets a new scan go before its remaining jobs', async () => {
    const { transport, enqueueFiles, listUploads } = await setUpImport(['a', 'b', 'c', 'd', 'e']);
    transport.createDocument.mockImplementationOnce(async () => {
      await enqueueFiles('scan');
    });
    await runDueTimers();
    expect(listUploads().slice(4)).toEqual(['scan@0', 'e@0']);
  });

  it('sends a file while another is in progress', async () => {
    const { transport, listUploads } = await setUpImport(['a', 'b']);
    transport.uploadFile.mockImplementationOnce(confirmAfterOneSecond);
    await runDueTimers();
    expect(listUploads()).toEqual(['a@0', 'b@0']);
  });

  it("does not resend a running job from another tab after a concurrent job's 401", async () => {
    const { transport, createQueue, listUploads } = await setUpImport(['a', 'b']);
    transport.uploadFile
      .mockImplementationOnce(confirmAfterOneSecond)
      .mockRejectedValueOnce(buildApiError('unauthenticated'));
    createQueue().start();
    await vi.runAllTimersAsync();
    expect(listUploads()).toEqual(['a@0', 'b@0', 'b@0']);
  });
});

describe('several runtimes', () => {
  it('resumes at the first unconfirmed file after a restart', async () => {
    const { queue, transport, createQueue, enqueueFiles, listUploads } = setUpUploadQueue();
    transport.uploadFile.mockResolvedValueOnce(1).mockRejectedValueOnce(new NetworkError());
    await enqueueFiles('a', 'b', 'c');
    await runDueTimers();
    queue.stop();
    createQueue().start();
    await vi.runAllTimersAsync();
    expect(listUploads()).toEqual(['a@0', 'b@1', 'b@1', 'c@2']);
  });

  it('sends each file once when two tabs are open', async () => {
    const { createQueue, enqueueFiles, listUploads } = setUpUploadQueue();
    createQueue().start();
    await enqueueFiles('a', 'b');
    await enqueueFiles('c');
    await vi.runAllTimersAsync();
    expect(listUploads()).toEqual(['a@0', 'b@1', 'c@0']);
  });

  it('reports a completion to a tab that did not send the job', async () => {
    const { createQueue, enqueueFiles } = setUpUploadQueue();
    const listener = vi.fn();
    createQueue().subscribeToCompletion(listener);
    const documentId = await enqueueFiles('a');
    await runDueTimers();
    expect(listener).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ documentId }));
  });

  it('runs due jobs headlessly, without start', async () => {
    const { queue, createQueue, enqueueFiles, listUploads } = setUpUploadQueue();
    queue.stop();
    await enqueueFiles('a');
    await createQueue().runDueJobs(new AbortController().signal);
    expect(listUploads()).toEqual(['a@0']);
  });

  it("does not load another account's jobs", async () => {
    const { queue, createQueue, enqueueFiles } = setUpUploadQueue();
    queue.stop();
    await enqueueFiles('a');
    const otherQueue = createQueue('other account');
    await otherQueue.open();
    await enqueueFiles('b');
    expect(otherQueue.getSnapshot()).toEqual([]);
  });
});
