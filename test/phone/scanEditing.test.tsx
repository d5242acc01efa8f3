import { createHash } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { startFakeApi, type FakeApi } from '../fakeApi';
import type { MemberClient } from '../helpers/cabinet';
import { createIncomingFile } from '../helpers/memoryDevice';
import { fetchAsMember, JPEG_BYTES, launchApp, pressButton } from './appDriver';

const SCANNED_PAGES = [1, 2, 3].map((number) => Buffer.concat([JPEG_BYTES, Buffer.of(number)]));
const [FIRST_PAGE, SECOND_PAGE, THIRD_PAGE] = SCANNED_PAGES.map((content) => ({
  sha256: createHash('sha256').update(content).digest('hex'),
}));

let api: FakeApi;
let owner: MemberClient;

beforeEach(async () => {
  api = await startFakeApi();
  owner = api.addMember({ role: 'owner' });
  await launchApp(
    owner,
    SCANNED_PAGES.map((content) => createIncomingFile(content, null)),
  );
  await pressButton('Scan');
  await screen.findByText('3 pages');
});
afterEach(() => api.close());

async function pressButtons(...names: string[]) {
  for (const name of names) await pressButton(name);
}

/** The sheet follows the screen, which has a Close button too. */
async function closePageEditor() {
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
}

/** Sends the only document to the Filing Basket and returns the pages that the server stored. */
async function sendDocument() {
  await pressButtons('Finish', 'Send to Filing Basket');
  const id = await waitFor(async () => {
    const { body } = await owner.get('/basket');
    expect(body.items).toMatchObject([{ status: 'basket' }]);
    return body.items[0].id;
  });
  return (await fetchAsMember(owner, `/documents/${id}`)).body.pages;
}

test('a rotated page is filed with its rotation', async () => {
  await pressButtons('Edit page 2 of document 1', 'Rotate');
  await closePageEditor();

  expect(await sendDocument()).toMatchObject([{ rotation: 0 }, { rotation: 90 }, { rotation: 0 }]);
});

test('a moved page is filed at its new position', async () => {
  await pressButtons('Edit page 3 of document 1', 'Move earlier', 'Move earlier');
  await closePageEditor();

  expect(await sendDocument()).toMatchObject([THIRD_PAGE, FIRST_PAGE, SECOND_PAGE]);
});

test('a removed page is not filed', async () => {
  await pressButtons('Edit page 2 of document 1', 'Remove', 'Remove page');

  expect(await sendDocument()).toMatchObject([FIRST_PAGE, THIRD_PAGE]);
});

test('Join reverses a split', async () => {
  await pressButtons('Edit page 2 of document 1', 'Split here', 'Join to document 1');

  expect(await sendDocument()).toMatchObject([FIRST_PAGE, SECOND_PAGE, THIRD_PAGE]);
});

test('both parts of a split are filed in the folder chosen for all', async () => {
  await pressButtons('Edit page 2 of document 1', 'Split here');

  await pressButtons('Finish', 'Choose one folder for all');
  await fireEventAsync.press(await screen.findByRole('radio', { name: /^Fleet/ }));
  await pressButton('File all now');

  await waitFor(async () => {
    const { body } = await owner.get(`/folders/${owner.folderIds.Fleet}/documents`);
    expect(body.items).toMatchObject([{ pageCount: 2 }, { pageCount: 1 }]);
  });
});
