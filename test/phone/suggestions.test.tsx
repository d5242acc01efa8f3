import { randomUUID } from 'node:crypto';
import type { CurrentMember } from '@drawerful/contract';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startFakeApi, type FakeApi } from '../fakeApi';
import { CANNED_SUGGESTION } from '../fakeApi/suggestionRoutes';
import { createIncomingFile } from '../helpers/memoryDevice';
import { JPEG_BYTES, launchApp, openFolder, pressButton } from './appDriver';

let api: FakeApi;

beforeEach(async () => {
  api = await startFakeApi();
});
afterEach(() => api.close());

/** Launches the app with one page waiting in the scanner. */
async function launchWithMember(fields: Partial<CurrentMember>) {
  const owner = api.addMember({ role: 'owner', suggestionsAvailable: true, ...fields });
  const content = Buffer.concat([JPEG_BYTES, Buffer.from(randomUUID())]);
  const device = await launchApp(owner, [createIncomingFile(content, null)]);
  return { owner, sendFileSpy: jest.spyOn(device.files, 'sendFile') };
}

async function finishScan() {
  await pressButton('Scan');
  await pressButton('Finish');
}

test('"Not now" stores the refusal and sends no page', async () => {
  const { owner, sendFileSpy } = await launchWithMember({ aiConsent: 'unset' });
  await finishScan();

  await pressButton('Not now');

  await waitFor(async () => {
    expect((await owner.get('/auth/session')).body.member.aiConsent).toBe('off');
  });
  expect(sendFileSpy).not.toHaveBeenCalled();
});

test('"Allow" fills the name and folder', async () => {
  await launchWithMember({ aiConsent: 'unset' });
  await finishScan();

  await pressButton('Allow');

  expect(await screen.findByDisplayValue(CANNED_SUGGESTION.name)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Folder: AP' })).toBeOnTheScreen();
});

test('a suggestion keeps a preselected folder', async () => {
  await launchWithMember({ aiConsent: 'allowed' });
  await openFolder('Fleet');

  await finishScan();

  await screen.findByDisplayValue(CANNED_SUGGESTION.name);
  expect(screen.getByRole('button', { name: 'Folder: Fleet' })).toBeOnTheScreen();
});

test('no consent sheet appears without an AI service', async () => {
  await launchWithMember({ suggestionsAvailable: false });

  await finishScan();

  await screen.findByRole('button', { name: 'File now' });
  await expect(screen.findByRole('button', { name: 'Allow' }, { timeout: 1000 })).rejects.toThrow();
});

test('Account says when there is no AI service', async () => {
  await launchWithMember({ suggestionsAvailable: false });

  fireEvent.press(screen.getByRole('tab', { name: 'Account' }));

  expect(await screen.findByText(/no AI service is set up/)).toBeOnTheScreen();
});
