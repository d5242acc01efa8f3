import { picker } from '@drawerful/app/src/device/phone/picker';
import { getNameFromFileName } from '@drawerful/contract';
import { launchImageLibrary } from 'react-native-image-picker';
import { afterEach, expect, test, vi } from 'vitest';

vi.mock('@react-native-documents/picker', () => ({}));
vi.mock('expo-crypto', () => ({}));
vi.mock('react-native-image-picker', () => ({ launchImageLibrary: vi.fn() }));

afterEach(() => vi.useRealTimers());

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
