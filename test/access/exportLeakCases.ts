import type { ExportFilter } from '@drawerful/contract';
import { requireSuccess } from '../helpers/cabinet';
import type { LeakCase } from './leakCaseBuilders';
import type { LeakFixture } from './leakFixture';

async function buildDownloadInput({ viewer }: LeakFixture, filter: ExportFilter) {
  const { id } = await requireSuccess(viewer.post('/exports', filter));
  return { params: { id } };
}

export const EXPORT_CONTAINER_CASES: LeakCase[] = [
  { target: 'drawer', buildInput: (_, drawerId) => ({ body: { drawerId } }) },
  { target: 'folder', buildInput: (_, folderId) => ({ body: { folderId } }) },
];

export const EXPORT_SELECTION_CASE: LeakCase = {
  target: 'document',
  buildInput: (_, id) => ({ body: { documentIds: [id] } }),
};

export const EXPORT_DOWNLOAD_CASES: LeakCase[] = [
  { buildInput: (fixture) => buildDownloadInput(fixture, {}) },
  {
    target: 'document',
    buildInput: (fixture, id) =>
      buildDownloadInput(fixture, { documentIds: [id, fixture.basketEntryId] }),
    hiddenStatus: 200,
  },
];
