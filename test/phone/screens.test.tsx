import { afterEach, beforeEach, describe, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startFakeApi, type FakeApi } from '../fakeApi';
import type { MemberClient } from '../helpers/cabinet';
import { createIncomingFile } from '../helpers/memoryDevice';
import {
  fetchAsMember,
  fileDocument,
  JPEG_BYTES,
  launchApp,
  launchSignedOutApp,
  openFolder,
  pressButton,
  searchCabinet,
} from './appDriver';

let api: FakeApi;
let owner: MemberClient;
let member: MemberClient;

beforeEach(async () => {
  api = await startFakeApi();
  owner = api.addMember({ role: 'owner', displayName: 'Olivia Park' });
  member = api.addMember({ displayName: 'Marco Diaz' });
  await fileDocument(owner, 'AP', 'March invoice');
  await fileDocument(owner, 'HR', 'March payroll');
});
afterEach(() => api.close());

describe('Sign in', () => {
  async function submitCredentials(email: string, password: string) {
    fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressButton('Sign in');
  }

  test('the right password opens the cabinet', async () => {
    await launchSignedOutApp(api.url);

    await submitCredentials(owner.email, owner.password);

    expect(await screen.findByText('Main')).toBeOnTheScreen();
  });

  test('a wrong password shows the reason', async () => {
    await launchSignedOutApp(api.url);

    await submitCredentials(owner.email, 'wrong password');

    expect(await screen.findByText(/password don't match/)).toBeOnTheScreen();
  });
});

describe('browsing', () => {
  test('an owner navigates from a drawer to the history of a sensitive document', async () => {
    await launchApp(owner);

    await openFolder('HR');
    await pressButton('March payroll');
    await pressButton('History');

    expect(await screen.findByText(/Olivia Park (viewed|opened)/)).toBeOnTheScreen();
  });

  test('a scan is uploaded to the Filing Basket', async () => {
    await launchApp(member, [createIncomingFile(JPEG_BYTES)]);

    await pressButton('Scan');
    await pressButton('Finish');
    await pressButton('Send to Filing Basket');

    await waitFor(async () => {
      const { body } = await owner.get('/basket');
      expect(body.items).toMatchObject([{ status: 'basket', pageCount: 1 }]);
    });
  });
});

describe('a member without sensitive access', () => {
  test('has no HR folder', async () => {
    await launchApp(member);

    await pressButton('Main');

    expect(await screen.findByText('AP')).toBeOnTheScreen();
    expect(screen.queryByText('HR')).toBeNull();
  });

  test('finds no HR document', async () => {
    await launchApp(member);

    await searchCabinet('march');

    expect(await screen.findByText('March invoice')).toBeOnTheScreen();
    expect(screen.queryByText('March payroll')).toBeNull();
  });
});

describe('Lock editor', () => {
  async function openLockEditor() {
    await launchApp(owner);
    await pressButton('Main');
    await pressButton('More actions for AP');
    await pressButton('Change lock');
  }

  test('opens with the current people checked', async () => {
    await owner.put(`/folders/${owner.folderIds.AP}/lock`, { lockedTo: [owner.memberId] });

    await openLockEditor();

    expect(await screen.findByRole('checkbox', { name: /Olivia Park/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /Marco Diaz/ })).not.toBeChecked();
  });

  test('checking a member admits that member', async () => {
    await owner.put(`/folders/${owner.folderIds.AP}/lock`, { lockedTo: [owner.memberId] });
    await openLockEditor();

    fireEvent.press(await screen.findByRole('checkbox', { name: /Marco Diaz/ }));
    await pressButton('Save lock');

    await waitFor(() => expect(screen.queryAllByRole('checkbox')).toHaveLength(0));
    expect((await fetchAsMember(member, `/folders/${owner.folderIds.AP}/documents`)).status).toBe(
      200,
    );
  });
});
