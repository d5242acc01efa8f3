import type { BulkAction } from '@drawerful/contract';
import { buildLockBody, type LeakCase } from './leakCaseBuilders';
import type { LeakFixture } from './leakFixture';

/** A refused document is reported in the body of a 200 response. */
function targetDocument(buildAction: (fixture: LeakFixture) => BulkAction): LeakCase {
  return {
    target: 'document',
    hiddenStatus: 200,
    buildInput: (fixture, id) => ({ body: { action: buildAction(fixture), documentIds: [id] } }),
  };
}

export const BULK_LEAK_CASES: LeakCase[] = [
  targetDocument(({ viewer }) => ({ type: 'move', folderId: viewer.folderIds.AR })),
  targetDocument(({ viewer }) => ({ type: 'assign', assigneeId: viewer.memberId })),
  targetDocument((fixture) => ({ type: 'lock', ...buildLockBody(fixture) })),
  targetDocument(() => ({ type: 'delete' })),
  targetDocument(() => ({ type: 'restore' })),
  {
    target: 'folder',
    hiddenStatus: 200,
    buildInput: ({ basketEntryId }, folderId) => ({
      body: { action: { type: 'move', folderId }, documentIds: [basketEntryId] },
    }),
  },
];
