import { App } from '@drawerful/app/src/App';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { startFakeApi, type FakeApi } from '../fakeApi';
import { createFakeDevice } from '../fakeDevice';
import type { MemberClient } from '../helpers/cabinet';
import { fileDocument, launchApp, openFolder, openTab, pressButton } from './appDriver';

let api: FakeApi;
let owner: MemberClient;

beforeEach(async () => {
  api = await startFakeApi();
  owner = api.addMember({ role: 'owner', timeZone: 'UTC' });
});
afterEach(() => api.close());

async function launchWithReviewItem() {
  const documentId = await fileDocument(owner, 'AP', 'Invoice');
  await owner.post(`/documents/${documentId}/review-items`, { assigneeId: owner.memberId });
  const { notifications } = await launchApp(owner);
  await waitFor(() => expect(notifications.schedule).not.toEqual([]));
  return notifications;
}

test('permission is not requested while there is nothing to review', async () => {
  const { notifications } = await launchApp(owner);
  await openTab('Account');
  await screen.findByText('Tap to get reminders on this phone');
  expect(notifications.permission).toBe('undetermined');
});

test('marking the last item done cancels the reminders', async () => {
  const notifications = await launchWithReviewItem();
  await openTab(/^Review Basket/);
  await pressButton(/^Mark done$/);
  await waitFor(() => expect(notifications.schedule).toEqual([]));
});

test('changing the reminder time reschedules the reminders', async () => {
  const notifications = await launchWithReviewItem();
  await openTab('Account');
  await pressButton(/Reminder time/);
  await fireEventAsync.press(await screen.findByRole('radio', { name: '17:00' }));
  await waitFor(() => expect(new Date(notifications.schedule[0].timestamp).getUTCHours()).toBe(17));
});

test('signing out cancels the reminders', async () => {
  const notifications = await launchWithReviewItem();
  await openTab('Account');
  await pressButton('Sign out');
  await waitFor(() => expect(notifications.schedule).toEqual([]));
});

test('pressing a reminder opens the Review Basket from another screen', async () => {
  const notifications = await launchWithReviewItem();
  await openFolder('AP');
  await act(async () => notifications.pressNotification());
  expect(await screen.findByRole('heading', { name: 'Review Basket' })).toBeTruthy();
});

test('a reminder that launched the app opens the Review Basket', async () => {
  const device = createFakeDevice(owner.baseUrl);
  await device.tokenStore.writeToken(owner.token);
  jest.spyOn(device.notifications, 'subscribeToPress').mockImplementationOnce((listener) => {
    listener();
    return jest.fn();
  });
  render(<App device={device} />);
  expect(await screen.findByRole('heading', { name: 'Review Basket' })).toBeTruthy();
});
