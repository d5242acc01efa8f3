import type { Cabinet } from '@drawerful/contract';
import { expect, it } from 'vitest';
import { buildAllowLists, listAllowedFolderIds } from './accessScope';

const cabinet = {
  drawers: [{ id: 'main' }, { id: 'depot' }],
  folders: [
    { id: 'ap', drawerId: 'main' },
    { id: 'ar', drawerId: 'main' },
    { id: 'fleet', drawerId: 'depot' },
  ],
} as Cabinet;

it('lists the folders of a partly selected drawer', () => {
  expect(buildAllowLists(cabinet, ['ap'])).toEqual({
    allowedDrawerIds: ['main'],
    allowedFolderIds: ['ap'],
  });
});

it('omits the folder list when only whole drawers are selected', () => {
  expect(buildAllowLists(cabinet, ['ap', 'ar'])).toEqual({
    allowedDrawerIds: ['main'],
    allowedFolderIds: null,
  });
});

it('allows no folder for an empty selection', () => {
  expect(listAllowedFolderIds(cabinet, buildAllowLists(cabinet, []))).toEqual([]);
});
