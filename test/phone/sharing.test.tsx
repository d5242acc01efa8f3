import { App } from '@drawerful/app/src/App';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { startFakeApi, type FakeApi } from '../fakeApi';
import type { MemberClient } from '../helpers/cabinet';
import {
  fetchAsMember,
  fileDocument,
  launchApp,
  launchSignedOutApp,
  openFolder,
  pressButton,
} from './appDriver';

const PDF_BYTES = Buffer.from('%PDF-1.7');

let api: FakeApi;
let owner: MemberClient;

beforeEach(async () => {
  api = await startFakeApi();
  owner = api.addMember({ role: 'owner' });
});
afterEach(() => api.close());

test('acceptance 10: a shared PDF reaches the Filing Basket with source "share"', async () => {
  const device = await launchApp(owner);

  const id = device.sharedInbox.receiveFile('Van lease.pdf', PDF_BYTES);

  expect(await screen.findByText('Sent to Filing Basket')).toBeOnTheScreen();
  expect((await fetchAsMember(owner, '/basket')).body.items).toMatchObject([
    { id, source: 'share' },
  ]);
  await pressButton('Open Filing Basket');
  expect(await screen.findByText('Van lease')).toBeOnTheScreen();
});

test('a file shared while the app is closed is sent at launch', async () => {
  const device = await launchApp(owner);
  screen.unmount();
  device.sharedInbox.receiveFile('Van lease.pdf', PDF_BYTES);

  render(<App device={device} />);

  expect(await screen.findByText('Sent to Filing Basket')).toBeOnTheScreen();
});

test('a file shared offline is reported as sent only after its upload', async () => {
  const device = await launchApp(owner);
  act(() => device.setOnline(false));
  device.sharedInbox.receiveFile('Van lease.pdf', PDF_BYTES);
  await screen.findByText(/^Saved on this device/);
  expect(screen.queryByText('Sent to Filing Basket')).toBeNull();

  act(() => device.setOnline(true));

  expect(await screen.findByText('Sent to Filing Basket')).toBeOnTheScreen();
});

test('an unsent PDF shows its type in place of a thumbnail', async () => {
  const device = await launchApp(owner);
  act(() => device.setOnline(false));
  device.sharedInbox.receiveFile('Van lease.pdf', PDF_BYTES);
  await screen.findByText(/^Saved on this device/);
  await pressButton('Close');

  await pressButton(/^Filing Basket/);

  // The thumbnail is hidden from screen readers, which get the type from the row's details.
  await screen.findByText('Waiting for connection');
  expect(screen.getAllByText('PDF', { includeHiddenElements: true })).toHaveLength(2);
});

test('an unsupported file type is refused', async () => {
  const device = await launchApp(owner);

  device.sharedInbox.receiveFile('Budget.xlsx', Buffer.from('PK'));

  expect(await screen.findByText("This file type can't be filed.")).toBeOnTheScreen();
});

test('a share while signed out asks for sign-in and is not kept', async () => {
  const device = await launchSignedOutApp(api.url);

  device.sharedInbox.receiveFile('Van lease.pdf', PDF_BYTES);

  expect(await screen.findByText('Open the app and sign in first.')).toBeOnTheScreen();
  expect(await device.sharedInbox.listEntries()).toEqual([]);
});

test("a signed-out app keeps an account's earlier share", async () => {
  const device = await launchSignedOutApp(api.url);

  device.sharedInbox.receiveFile('Van lease.pdf', PDF_BYTES, { scope: 'earlier account' });

  expect(await screen.findByText(/^The file is saved on this device/)).toBeOnTheScreen();
  expect(await device.sharedInbox.listEntries()).toHaveLength(1);
});

test('a share with an expired session asks for sign-in', async () => {
  const device = await launchApp(owner);
  await screen.findByText('Main');
  api.switches.isUnauthenticated = true;

  device.sharedInbox.receiveFile('Van lease.pdf', PDF_BYTES);

  expect(await screen.findByText('Open the app and sign in first.')).toBeOnTheScreen();
});

test('a share asks for sign-in if the session ends before its sheet opens', async () => {
  const { sharedInbox } = await launchApp(owner);
  await screen.findByText('Main');
  const { deleteEntry } = sharedInbox;
  // The sheet opens only after this resolves.
  sharedInbox.deleteEntry = (id) => deleteEntry(id).then(() => new Promise(() => undefined));
  api.switches.isUnauthenticated = true;

  sharedInbox.receiveFile('Van lease.pdf', PDF_BYTES);

  expect(await screen.findByText('Open the app and sign in first.')).toBeOnTheScreen();
});

test('Share passes the system sheet a PDF named after the document', async () => {
  await fileDocument(owner, 'AP', 'Żółć 請求書 🧾 "1/2"');
  const device = await launchApp(owner);
  await openFolder('AP');
  await pressButton(/Żółć/);

  await pressButton('Share');

  await waitFor(() => expect(device.listDownloads()).toEqual(['Żółć 請求書 🧾 -1-2-.pdf']));
});
