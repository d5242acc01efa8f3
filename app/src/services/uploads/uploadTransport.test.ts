import { createMemoryDevice } from '@drawerful/test/helpers/memoryDevice';
import { afterEach, expect, it, vi } from 'vitest';
import { createApi } from '../../api';
import { NetworkError } from '../../api/errors';
import { buildScope } from '../session';
import { createUploadTransport } from './uploadTransport';

const SERVER_URL = 'https://drawerful.test';
const MEMBER = { id: 'member', businessId: 'business' };

function setUpTransport() {
  const api = createApi(SERVER_URL);
  const { files } = createMemoryDevice();
  const sendFile = vi
    .spyOn(files, 'sendFile')
    .mockRejectedValue(new Error('sendFile is not mocked'));
  const transport = createUploadTransport(api, files, buildScope(SERVER_URL, MEMBER));
  const uploadFile = () =>
    transport.uploadFile({
      documentId: 'document',
      index: 0,
      file: { key: 'key', name: null, mediaType: 'image/jpeg', bytes: 1, sha256: 'hash' },
      signal: new AbortController().signal,
      onProgress: vi.fn(),
    });
  return { api, transport, sendFile, uploadFile };
}

afterEach(() => void vi.useRealTimers());

it("does not take a captive portal's 200 for a confirmation", async () => {
  const { sendFile, uploadFile } = setUpTransport();
  sendFile.mockResolvedValue({ status: 200, body: '<html>Hotel Wi-Fi</html>' });
  await expect(uploadFile()).rejects.toThrow(NetworkError);
});

it("reports the status of a proxy's 413", async () => {
  const { sendFile, uploadFile } = setUpTransport();
  sendFile.mockResolvedValue({ status: 413, body: '<html>Too large</html>' });
  await expect(uploadFile()).rejects.toMatchObject({ status: 413 });
});

it('aborts an upload that makes no progress for two minutes', async () => {
  vi.useFakeTimers();
  const { sendFile, uploadFile } = setUpTransport();
  sendFile.mockImplementation(
    (_key, { signal }) =>
      new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  );
  const assertion = expect(uploadFile()).rejects.toThrow(NetworkError);
  await vi.advanceTimersByTimeAsync(120_000);
  await assertion;
});

it("treats another account's session as signed out", async () => {
  const { api, transport } = setUpTransport();
  vi.spyOn(api.auth, 'getSessionMember').mockResolvedValue({ ...MEMBER, id: 'other member' });
  await expect(transport.verifySession()).rejects.toMatchObject({ code: 'unauthenticated' });
});
