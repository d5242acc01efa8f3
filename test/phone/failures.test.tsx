import { afterEach, beforeEach, describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startFakeApi, type FakeApi } from '../fakeApi';
import type { MemberClient } from '../helpers/cabinet';
import {
  fileDocument,
  launchApp,
  openFolder,
  openTab,
  pressButton,
  searchCabinet,
} from './appDriver';

const DOCUMENT_NAME = 'March invoice';
/** Also matches the screens under the focused one. */
const ALL_SCREENS = { includeHiddenElements: true };

let api: FakeApi;
let member: MemberClient;
let documentId: string;

beforeEach(async () => {
  api = await startFakeApi();
  member = api.addMember();
  documentId = await fileDocument(member, 'AP', DOCUMENT_NAME);
});
afterEach(() => api.close());

async function launchAtFolder() {
  const device = await launchApp(member);
  await openFolder('AP');
  await screen.findByText(DOCUMENT_NAME);
  return device;
}

async function launchAndShareDocument() {
  const device = await launchAtFolder();
  await pressButton(DOCUMENT_NAME);
  await pressButton('Share');
  await waitFor(() => expect(device.listDownloads()).toEqual([`${DOCUMENT_NAME}.pdf`]));
  return device;
}

describe('delay', () => {
  test('a folder shows a loading indicator while its list is pending', async () => {
    await launchApp(member);
    api.switches.delayMs = 60_000;

    await openFolder('AP');

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText(DOCUMENT_NAME)).not.toBeOnTheScreen();
  });

  test('a cached list is shown while its refetch is pending', async () => {
    await launchAtFolder();
    await pressButton('Back');
    api.switches.delayMs = 60_000;

    await pressButton('AP');

    expect(screen.getByText(DOCUMENT_NAME)).toBeOnTheScreen();
  });
});

describe('401', () => {
  test('returns to Sign in and deletes the token', async () => {
    const device = await launchAtFolder();
    api.switches.isUnauthenticated = true;

    await pressButton(DOCUMENT_NAME);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await device.tokenStore.readToken()).toBeNull();
  });

  test('deletes downloaded PDFs', async () => {
    const device = await launchAndShareDocument();
    api.switches.isUnauthenticated = true;

    await pressButton('History');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(device.listDownloads()).toEqual([]);
  });
});

describe('403', () => {
  test('on a document removes it from the search results before they are refetched', async () => {
    await launchApp(member);
    await searchCabinet('march');
    await screen.findByText(DOCUMENT_NAME);
    api.switches.forbiddenIds = [documentId];
    api.switches.delayMs = 60_000;

    await pressButton(DOCUMENT_NAME);

    await screen.findByText("This paper isn't available");
    expect(screen.queryByText(DOCUMENT_NAME, ALL_SCREENS)).toBeNull();
  });

  test('on a folder removes it from its drawer before the cabinet is refetched', async () => {
    await launchApp(member);
    api.switches.forbiddenIds = [member.folderIds.AP];
    api.switches.delayMs = 60_000;

    await openFolder('AP');

    await screen.findByText("This folder isn't available");
    expect(screen.queryByText('AP', ALL_SCREENS)).toBeNull();
  });

  test('on the history removes the document from the viewer under it', async () => {
    await launchAtFolder();
    await pressButton(DOCUMENT_NAME);
    await screen.findByText('History');
    api.switches.forbiddenIds = [documentId];
    api.switches.delayMs = 60_000;

    await pressButton('History');

    await waitFor(() => expect(screen.queryAllByText(DOCUMENT_NAME, ALL_SCREENS).length).toBe(0));
  });

  test('on a thumbnail removes its row', async () => {
    await launchAtFolder();
    api.switches.forbiddenIds = [documentId];
    api.switches.delayMs = 60_000;

    fireEvent(screen.getByTestId('thumbnail', ALL_SCREENS), 'error');

    await waitFor(() => expect(screen.queryAllByText(DOCUMENT_NAME).length).toBe(0));
  });

  test('deletes downloaded PDFs', async () => {
    const device = await launchAndShareDocument();
    api.switches.forbiddenIds = [documentId];

    await pressButton('History');

    await waitFor(() => expect(device.listDownloads()).toEqual([]));
  });
});

describe('offline', () => {
  test('a sign-out reaches a server that was unreachable, with no network event', async () => {
    const device = await launchApp(member);
    await openTab('Account');
    api.switches.isOffline = true;
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });

    api.switches.isOffline = false;

    await waitFor(async () => expect(await device.signedOutTokenStore.readToken()).toBeNull());
    expect((await member.get('/cabinet')).status).toBe(401);
  });

  test('a cached list stays on screen with a Retry button', async () => {
    await launchAtFolder();
    await pressButton('Back');
    api.switches.isOffline = true;

    await pressButton('AP');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText(DOCUMENT_NAME)).toBeOnTheScreen();
  });

  test('a list that failed loads when the connection returns', async () => {
    const device = await launchApp(member);
    api.switches.isOffline = true;
    act(() => device.setOnline(false));
    await openFolder('AP');
    await screen.findByText('No connection');

    api.switches.isOffline = false;
    act(() => device.setOnline(true));

    expect(await screen.findByText(DOCUMENT_NAME)).toBeOnTheScreen();
  });
});
