import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { NetworkError } from '@drawerful/app/src/api/errors';
import { downloadFile } from '@drawerful/app/src/device/phone/transfers';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

const config = vi.hoisted(() => vi.fn());
vi.mock('@dr.pogodin/react-native-fs', () => import('../fakeDevice/nodeFileSystem'));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('react-native-blob-util', () => ({ default: { config } }));

const REMOTE_FILE = {
  url: 'https://papers.example.com/pdf',
  headers: {},
  fileName: 'Lease.pdf',
  mediaType: 'application/pdf',
};

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
});
afterEach(async () => {
  vi.useRealTimers();
  await rm(CachesDirectoryPath, { recursive: true });
});

/** Calls `downloadFile` with a fake native task. `result` resolves with its path or its error. */
async function startDownload() {
  let resolveTask: (response: unknown) => void;
  let rejectTask: (error: Error) => void;
  const task = new Promise((resolve, reject) => {
    resolveTask = resolve;
    rejectTask = reject;
  });
  const progress = vi.fn();
  const cancel = () => rejectTask(new Error('canceled'));
  config.mockReset().mockReturnValue({ fetch: () => Object.assign(task, { progress, cancel }) });

  const result = downloadFile(REMOTE_FILE).catch((error) => error);
  await vi.waitUntil(() => progress.mock.calls.length > 0);
  const [{ path }] = config.mock.calls[0];
  const [reportProgress] = progress.mock.calls[0];

  async function finishTask(content: string, headers = {}) {
    await writeFile(path, content);
    resolveTask({ info: () => ({ status: 200, headers }) });
  }
  return { result, reportProgress, finishTask };
}

test('a download fails after a minute without progress', async () => {
  const { result } = await startDownload();

  vi.advanceTimersByTime(60_000);

  expect(await result).toBeInstanceOf(NetworkError);
});

test('progress restarts the idle timeout', async () => {
  const { result, reportProgress, finishTask } = await startDownload();

  vi.advanceTimersByTime(40_000);
  reportProgress();
  vi.advanceTimersByTime(40_000);
  await finishTask('%PDF-', { 'content-length': '5' });

  expect(await readFile(await result, 'utf8')).toBe('%PDF-');
});

test('a response without Content-Length is accepted', async () => {
  const { result, finishTask } = await startDownload();

  await finishTask('PK');

  expect(await readFile(await result, 'utf8')).toBe('PK');
});

test('a file shorter than Content-Length is rejected and deleted', async () => {
  const { result, finishTask } = await startDownload();

  await finishTask('%PD', { 'Content-Length': '5' });

  expect(await result).toBeInstanceOf(Error);
  expect(await readdir(`${CachesDirectoryPath}/downloads`)).toEqual([]);
});
