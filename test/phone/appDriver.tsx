import { createHash, randomUUID } from 'node:crypto';
import { App } from '@drawerful/app/src/App';
import type { IncomingFile } from '@drawerful/app/src/device/files';
import type { DefaultFolderName } from '@drawerful/contract';
import { act, fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../fakeDevice';
import type { MemberClient } from '../helpers/cabinet';

/** Only the signature of a JPEG: neither the app nor the fake API decodes a file. */
export const JPEG_BYTES = Buffer.from('ffd8ffe000104a464946000101', 'hex');

/** Uploads a one-page document through the API and returns its id. */
export async function fileDocument(
  client: MemberClient,
  folderName: DefaultFolderName,
  name: string,
) {
  const id = randomUUID();
  const folderId = client.folderIds[folderName];
  const sha256 = createHash('sha256').update(JPEG_BYTES).digest('hex');
  await client.post('/documents', { id, name, folderId, source: 'scan', fileCount: 1 });
  await client.put(`/documents/${id}/pages/0`, JPEG_BYTES, { 'x-sha256': sha256 });
  return id;
}

/** Sends a GET as `client` while the app is mounted. The app keeps updating during the request. */
export async function fetchAsMember(client: MemberClient, path: string) {
  return await act(() => client.get(path));
}

export async function launchSignedOutApp(serverUrl: string) {
  const device = createFakeDevice(serverUrl);
  render(<App device={device} />);
  await screen.findByLabelText('E-mail address');
  return device;
}

/** Launches the app with the stored token of `client` and waits for the Cabinet screen. */
export async function launchApp(client: MemberClient, incomingFiles: IncomingFile[] = []) {
  const device = createFakeDevice(client.baseUrl, incomingFiles);
  await device.tokenStore.writeToken(client.token);
  render(<App device={device} />);
  await screen.findByText('Drawers');
  return device;
}

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function openTab(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
}

/** Navigates from the Cabinet screen to a folder of the first drawer. */
export async function openFolder(folderName: DefaultFolderName) {
  await pressButton('Main');
  await pressButton(folderName);
}

/** Navigates from the Cabinet screen to Search and enters `text`. */
export async function searchCabinet(text: string) {
  await pressButton('Search papers and folders');
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}
