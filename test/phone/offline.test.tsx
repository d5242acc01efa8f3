import { App } from '@drawerful/app/src/App';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { render, screen, waitFor } from '@testing-library/react-native';
import { startFakeApi, type FakeApi } from '../fakeApi';
import { fileDocument, launchApp, openFolder } from './appDriver';

const DOCUMENT_NAME = 'March invoice';

let api: FakeApi;

beforeEach(async () => {
  api = await startFakeApi();
});
afterEach(() => api.close());

/** Opens a folder, closes the app and returns its device. */
async function createDeviceWithCachedFolder() {
  const member = api.addMember();
  await fileDocument(member, 'AP', DOCUMENT_NAME);
  const device = await launchApp(member);
  await openFolder('AP');
  const scope = [api.url, member.memberId, member.businessId].join('|');
  await waitFor(async () => {
    const records = await device.recordStore.listRecords(scope, 'cache');
    expect(JSON.stringify(records)).toContain(DOCUMENT_NAME);
  });
  screen.unmount();
  return device;
}

test('a restart without a connection shows the cached folder', async () => {
  const device = await createDeviceWithCachedFolder();
  api.switches.isOffline = true;

  render(<App device={device} />);
  await openFolder('AP');

  expect(await screen.findByText(DOCUMENT_NAME)).toBeOnTheScreen();
});

test('a restart on a slow connection shows the cached cabinet with a notice', async () => {
  const device = await createDeviceWithCachedFolder();
  api.switches.delayMs = 60_000;

  render(<App device={device} />);

  expect(await screen.findByText(/The connection is slow/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Main' })).toBeOnTheScreen();
});
