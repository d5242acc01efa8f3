import { setUpUploadQueue } from '@drawerful/test/helpers/uploadQueue';
import { expect, it, vi } from 'vitest';
import { exportPages } from './exportPages';

it('exports the remaining pages under their own numbers when one is missing', async () => {
  const { device, storeFiles } = setUpUploadQueue();
  const exportFiles = vi.spyOn(device.files, 'exportFiles');
  const storedFiles = await storeFiles(['a', 'b', 'c']);
  await device.files.deleteFile(storedFiles[1].key);

  const result = await exportPages(device.files, 'Fuel 3/4', storedFiles);

  expect(result).toEqual({ missingCount: 1 });
  expect(exportFiles.mock.calls).toMatchObject([
    [[{ fileName: '1 Fuel 3-4.jpg' }, { fileName: '3 Fuel 3-4.jpg' }], 'Fuel 3-4.zip'],
  ]);
});
