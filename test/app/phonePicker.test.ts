import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { fileStorage } from '@drawerful/app/src/device/phone/fileStorage';
import { picker } from '@drawerful/app/src/device/phone/picker';
import type { Scanner } from '@drawerful/app/src/device/scanner';
import { acceptFile } from '@drawerful/app/src/services/fileIntake';
import { captureFiles } from '@drawerful/app/src/services/scan/captureFiles';
import { getNameFromFileName } from '@drawerful/contract';
import { keepLocalCopy, pick, type DocumentPickerResponse } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

vi.mock('@dr.pogodin/react-native-fs', () => import('../fakeDevice/nodeFileSystem'));
vi.mock('@react-native-documents/picker', () => ({
  keepLocalCopy: vi.fn(),
  pick: vi.fn(),
  types: {},
}));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('react-native-blob-util', () => ({}));
vi.mock('react-native-share', () => ({}));
vi.mock('react-native-image-picker', () => ({ launchImageLibrary: vi.fn() }));

beforeEach(async () => {
  await mkdir(CachesDirectoryPath, { recursive: true });
});
afterEach(async () => {
  vi.useRealTimers();
  await rm(CachesDirectoryPath, { recursive: true });
});

async function writeCacheFile(fileName: string, content = '') {
  await writeFile(`${CachesDirectoryPath}/${fileName}`, content);
  return `file://${CachesDirectoryPath}/${fileName}`;
}

/** Picks `failingFile`, whose copy fails, and then a valid "Lease.pdf". */
async function captureWithFailedCopy(failingFile: { name: string; size: number }) {
  const selection = [failingFile, { name: 'Lease.pdf', size: 5 }] as DocumentPickerResponse[];
  const localUri = await writeCacheFile('copy', '%PDF-');
  vi.mocked(pick).mockResolvedValue([selection[0], selection[1]]);
  vi.mocked(keepLocalCopy)
    .mockResolvedValueOnce([{ status: 'error', sourceUri: '', copyError: 'No data was copied' }])
    .mockResolvedValueOnce([{ status: 'success', sourceUri: '', localUri }]);

  const storedNames: (string | null)[] = [];
  const device = { picker, scanner: {} as Scanner };
  const errorMessages = await captureFiles(device, 'files', async (file) => {
    storedNames.push((await acceptFile(fileStorage, file)).name);
  });
  return { storedNames, errorMessages };
}

test('a failed copy does not discard the rest of the selection', async () => {
  const { storedNames } = await captureWithFailedCopy({ name: 'Cloud.pdf', size: 100 });

  expect(storedNames).toEqual(['Lease.pdf']);
});

test('a failed copy is reported by file name', async () => {
  const { errorMessages } = await captureWithFailedCopy({ name: 'Cloud.pdf', size: 100 });

  expect(errorMessages).toEqual([expect.stringMatching(/^Cloud\.pdf: This couldn't be read/)]);
});

test('an empty file, which Android refuses to copy, is reported as empty', async () => {
  const { errorMessages } = await captureWithFailedCopy({ name: 'Empty.pdf', size: 0 });

  expect(errorMessages).toEqual(['Empty.pdf: This file is empty.']);
});

test("only the photo picker's unreturned copy is deleted", async () => {
  await writeCacheFile('rn_image_picker_lib_temp_existing.jpg');
  vi.mocked(launchImageLibrary).mockImplementation(async () => {
    await writeCacheFile('rn_image_picker_lib_temp_unreturned.jpg');
    return { assets: [{ uri: await writeCacheFile('rn_image_picker_lib_temp_returned.jpg') }] };
  });

  await picker.pickPhotos();

  expect(await readdir(CachesDirectoryPath)).toEqual([
    'rn_image_picker_lib_temp_existing.jpg',
    'rn_image_picker_lib_temp_returned.jpg',
  ]);
});

test('a chosen photo is named by the time, not by the generated file name', async () => {
  const fileName = '0F8E2C1A-6B3D-4E5F-9A7B-1C2D3E4F5A6B.jpg';
  vi.setSystemTime(new Date(2027, 0, 8, 14, 5));
  vi.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri: `file:///cache/${fileName}`, fileName }],
  });

  const [photo] = await picker.pickPhotos();

  expect(getNameFromFileName(photo.name ?? '')).toBe('Photo 2027-01-08 14:05');
});

test('a cancelled photo picker returns no files', async () => {
  vi.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await picker.pickPhotos()).toEqual([]);
});
