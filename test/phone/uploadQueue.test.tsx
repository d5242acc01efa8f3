import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { startFakeApi, type FakeApi } from '../fakeApi';
import { createIncomingFile } from '../helpers/memoryDevice';
import { fetchAsMember, JPEG_BYTES, launchApp, openFolder, pressButton } from './appDriver';

let api: FakeApi;

beforeEach(async () => {
  api = await startFakeApi();
});
afterEach(() => api.close());

test('acceptance 6: a scan filed offline waits, then uploads once', async () => {
  const member = api.addMember({});
  const device = await launchApp(member, [createIncomingFile(JPEG_BYTES)]);
  await openFolder('AP');
  api.switches.isOffline = true;
  act(() => device.setOnline(false));
  await pressButton('Scan');
  await pressButton('Finish');
  await pressButton('File now');
  await pressButton('Sent');
  expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();

  api.switches.isOffline = false;
  act(() => device.setOnline(true));

  expect(await screen.findByText(/^Received /)).toBeOnTheScreen();
  const { body } = await fetchAsMember(member, `/folders/${member.folderIds.AP}/documents`);
  expect(body.items).toMatchObject([{ status: 'filed', pageCount: 1 }]);
});

test('a failed scan of two pages names the refused one', async () => {
  const pages = [1, 2].map((number) =>
    createIncomingFile(Buffer.concat([JPEG_BYTES, Buffer.of(number)]), null),
  );
  const device = await launchApp(api.addMember({}), pages);
  const body = JSON.stringify({ code: 'unreadable_file', message: 'This file is damaged.' });
  jest.spyOn(device.files, 'sendFile').mockResolvedValue({ status: 422, body });

  await pressButton('Scan');
  await pressButton('Finish');
  await pressButton('Send to Filing Basket');

  expect(await screen.findByText(/Page 1: This file is damaged/)).toBeOnTheScreen();
});

test('Account opens the Sent list', async () => {
  await launchApp(api.addMember({}));

  await fireEventAsync.press(screen.getByText('Account'));
  await pressButton(/^Sent/);

  expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
});
