import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import { startFakeApi, type FakeApi } from '../fakeApi';
import type { MemberClient } from '../helpers/cabinet';
import { fileDocument, launchApp, pressButton } from './appDriver';

let api: FakeApi;
let owner: MemberClient;

beforeEach(async () => {
  api = await startFakeApi();
  owner = api.addMember({ role: 'owner', displayName: 'Olivia Park' });
  const member = api.addMember({ displayName: 'Marco Diaz' });
  const documentId = await fileDocument(owner, 'AP', 'March invoice');
  await owner.post(`/documents/${documentId}/review-items`, {
    assigneeId: member.memberId,
    note: 'Check the total',
  });
  await launchApp(member);
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Review Basket, 1 paper' }));
  await screen.findByText('March invoice');
});
afterEach(() => api.close());

/** Presses the button that repeats the sheet's `title`. */
async function submitSheet(title: string) {
  const sheet = within(screen.getByLabelText(title));
  await fireEventAsync.press(sheet.getByRole('button', { name: title }));
}

test('an assigned item shows who sent it and their note', async () => {
  expect(await screen.findByText(/From Olivia Park/)).toBeOnTheScreen();
  expect(screen.getByText('“Check the total”')).toBeOnTheScreen();
});

test('Mark done clears the item and the count on the tab', async () => {
  await pressButton('Mark done');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Review Basket')).toBeOnTheScreen();
});

test('Undo restores a completed item', async () => {
  await pressButton('Mark done');
  await screen.findByText('Nothing to review');

  await pressButton('Undo');

  expect(await screen.findByText('March invoice')).toBeOnTheScreen();
});

test('Snooze removes the item from the basket', async () => {
  await pressButton('Snooze');
  await screen.findByText('Tomorrow');

  await submitSheet('Snooze');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('Pass to… requires a member', async () => {
  await pressButton('Pass to…');

  await pressButton('Mark done and pass on');

  expect(await screen.findByText('Choose who takes it next.')).toBeOnTheScreen();
});

test('a failed save keeps the note', async () => {
  await pressButton('Add a note and finish');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Total is right');
  api.switches.isOffline = true;

  await submitSheet('Mark done');

  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Total is right');
});
