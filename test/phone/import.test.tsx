import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { startFakeApi, type FakeApi } from '../fakeApi';
import { createIncomingFile } from '../helpers/memoryDevice';
import { fetchAsMember, JPEG_BYTES, launchApp, pressButton } from './appDriver';

let api: FakeApi;

beforeEach(async () => {
  api = await startFakeApi();
});
afterEach(() => api.close());

test('a file chosen on the Import screen reaches the Filing Basket', async () => {
  const owner = api.addMember({ role: 'owner' });
  await launchApp(owner, [createIncomingFile(JPEG_BYTES, 'Receipt.jpg')]);

  await pressButton('Import files');
  await pressButton('Choose files');

  expect(await screen.findByText('1 file imported')).toBeOnTheScreen();
  expect((await fetchAsMember(owner, '/basket')).body.items).toMatchObject([{ name: 'Receipt' }]);
});
