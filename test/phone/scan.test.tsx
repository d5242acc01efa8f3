import { randomUUID } from 'node:crypto';
import { FOLDER_REQUIRED_MESSAGE } from '@drawerful/app/src/components/filing/filingForm';
import type { IncomingFile } from '@drawerful/app/src/device/files';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startFakeApi, type FakeApi } from '../fakeApi';
import type { MemberClient } from '../helpers/cabinet';
import { createIncomingFile } from '../helpers/memoryDevice';
import { JPEG_BYTES, launchApp, openFolder, pressButton } from './appDriver';

let api: FakeApi;
let owner: MemberClient;
let incomingFiles: IncomingFile[];
let device: Awaited<ReturnType<typeof launchApp>>;

beforeEach(async () => {
  api = await startFakeApi();
  owner = api.addMember({ role: 'owner', displayName: 'Olivia Park' });
  incomingFiles = [];
  device = await launchApp(owner, incomingFiles);
});
afterEach(() => api.close());

function queueScannerPages(pageCount: number) {
  for (let index = 0; index < pageCount; index += 1) {
    const content = Buffer.concat([JPEG_BYTES, Buffer.from(randomUUID())]);
    incomingFiles.push(createIncomingFile(content, null));
  }
}

async function scanPages(buttonName: string, pageCount: number) {
  queueScannerPages(pageCount);
  await pressButton(buttonName);
  await waitFor(() => expect(incomingFiles).toEqual([]));
}

async function retakeFirstPage() {
  await pressButton('Edit page 1 of document 1');
  await pressButton('Retake');
}

describe('acceptance 5', () => {
  beforeEach(async () => {
    await scanPages('Scan', 2);
    await scanPages('New document', 1);
    await pressButton('Finish');
  });

  test('a split stack reaches the Filing Basket as two documents', async () => {
    await pressButton('Send all to Filing Basket');

    await waitFor(async () => {
      const { body } = await owner.get('/basket');
      expect(body.items).toMatchObject([
        { status: 'basket', pageCount: 1 },
        { status: 'basket', pageCount: 2 },
      ]);
    });
  });

  test('the scanner reopens before any page is uploaded', async () => {
    jest.spyOn(device.files, 'sendFile').mockRejectedValue(new Error('ECONNRESET'));
    const scanSpy = jest.spyOn(device.scanner, 'scanPages');

    await pressButton('Send all to Filing Basket');

    await waitFor(() => expect(scanSpy).toHaveBeenCalledTimes(1));
  });
});

test('acceptance 12: a denied camera shows an explanation and Open Settings', async () => {
  jest.spyOn(device.scanner, 'requestPermission').mockResolvedValue('denied');
  const openSettingsSpy = jest.spyOn(device.scanner, 'openSettings');

  await pressButton('Scan');
  await pressButton('Open Settings');

  expect(screen.getByText(/uses the camera only to scan/)).toBeOnTheScreen();
  expect(openSettingsSpy).toHaveBeenCalledTimes(1);
});

test.each([
  ['is cancelled', () => Promise.resolve()],
  ['fails', () => Promise.reject(new Error('Scanner crashed'))],
  ['never resolves', () => new Promise<void>(() => {})],
])('earlier pages can be reviewed after a scanner run that %s', async (_outcome, runScanner) => {
  await scanPages('Scan', 2);
  jest.spyOn(device.scanner, 'scanPages').mockImplementation(runScanner);

  // `pressButton` would await the handler's promise.
  fireEvent.press(await screen.findByRole('button', { name: 'Add page to document 1' }));
  await pressButton('Finish');

  expect(await screen.findByRole('button', { name: 'File now' })).toBeOnTheScreen();
  expect(screen.getByText('2 pages')).toBeOnTheScreen();
});

test('photos can be added while the permission request is unanswered', async () => {
  jest.spyOn(device.scanner, 'requestPermission').mockReturnValue(new Promise(() => {}));
  await pressButton('Scan');

  await scanPages('Choose photos', 3);

  expect(await screen.findByText('3 pages')).toBeOnTheScreen();
});

test('a cancelled retake keeps the original page', async () => {
  await scanPages('Scan', 1);
  const scanSpy = jest.spyOn(device.scanner, 'scanPages');

  await retakeFirstPage();

  expect(scanSpy).toHaveBeenCalledTimes(1);
  expect(device.countStoredFiles()).toBe(1);
});

test('a retake that cannot be stored keeps the original page', async () => {
  await scanPages('Scan', 1);
  await screen.findByText('1 page');
  jest.spyOn(device.files, 'storeFile').mockRejectedValue(new Error('ENOSPC'));
  queueScannerPages(1);

  await retakeFirstPage();

  expect(await screen.findByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(device.countStoredFiles()).toBe(1);
});

test('the folder stays preselected for the scan after a filed one', async () => {
  await openFolder('AP');
  await scanPages('Scan', 1);
  await pressButton('Finish');
  queueScannerPages(3);
  await pressButton('File now');

  await pressButton('Finish');

  expect(await screen.findByRole('button', { name: 'Folder: AP' })).toBeOnTheScreen();
});

test('a scan started in HR stays sensitive in the Filing Basket', async () => {
  await openFolder('HR');
  await scanPages('Scan', 1);
  await pressButton('Finish');

  await pressButton('Send to Filing Basket');

  await waitFor(async () => {
    const { body } = await owner.get('/basket');
    expect(body.items).toMatchObject([{ status: 'basket', sensitive: true }]);
  });
});

test('a draft that cannot be queued stays in Review Scan, with the reason', async () => {
  await scanPages('Scan', 1);
  await pressButton('Finish');
  jest.spyOn(device.recordStore, 'applyChanges').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Send to Filing Basket');

  expect(await screen.findByText(/Couldn't save on this device/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'File now' })).toBeOnTheScreen();
  expect(device.countStoredFiles()).toBe(1);
});

test('the scanner stays closed when a draft is invalid', async () => {
  await scanPages('Scan', 1);
  await pressButton('Finish');
  const scanSpy = jest.spyOn(device.scanner, 'scanPages');

  await pressButton('File now');

  expect(await screen.findByText(FOLDER_REQUIRED_MESSAGE)).toBeOnTheScreen();
  expect(scanSpy).not.toHaveBeenCalled();
});
