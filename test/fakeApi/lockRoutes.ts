import { endpoints, type AccessCondition, type LockBody } from '@drawerful/contract';
import {
  listMembers,
  listVisibleDocuments,
  listVisibleDrawers,
  listVisibleFolders,
  requireItem,
  serializeDrawer,
  serializeFolder,
} from './queries';
import { defineFakeRoute } from './route';
import type { Store, StoredFolder, StoredMember } from './store';
import { canSeeFolder } from './visibility';

/** A lock always admits the member who sets it. */
function buildLock(member: StoredMember, { lockedTo }: LockBody): string[] | null {
  return lockedTo && [...new Set([...lockedTo, member.id])];
}

/** Evaluates `canSeeFolder` once per condition, with the other conditions' restrictions removed. */
function listFailedConditions(
  store: Store,
  member: StoredMember,
  folder: StoredFolder,
): AccessCondition[] {
  const [drawer] = store.drawers;
  const baseline = {
    member: { ...member, sensitiveAccess: true, allowedDrawerIds: null, allowedFolderIds: null },
    drawer: { ...drawer, lockedTo: null },
    folder: { ...folder, lockedTo: null },
  };
  const { allowedDrawerIds, allowedFolderIds, sensitiveAccess } = member;
  const cases = [
    { ...baseline, condition: 'drawerAllowed', member: { ...baseline.member, allowedDrawerIds } },
    { ...baseline, condition: 'drawerLock', drawer },
    { ...baseline, condition: 'folderAllowed', member: { ...baseline.member, allowedFolderIds } },
    { ...baseline, condition: 'folderLock', folder },
    {
      ...baseline,
      condition: 'folderSensitivity',
      member: { ...baseline.member, sensitiveAccess },
    },
  ] as const;
  return cases
    .filter(
      (input) =>
        !canSeeFolder(input.member, input.folder, { drawers: [input.drawer], folders: [] }),
    )
    .map(({ condition }) => condition);
}

export const lockRoutes = [
  defineFakeRoute(endpoints.setDrawerLock, ({ store, member, params, body }) => {
    const drawer = requireItem(listVisibleDrawers(store, member), params.id);
    drawer.lockedTo = buildLock(member, body);
    return serializeDrawer(store, member, drawer);
  }),

  defineFakeRoute(endpoints.setFolderLock, ({ store, member, params, body }) => {
    const folder = requireItem(listVisibleFolders(store, member), params.id);
    folder.lockedTo = buildLock(member, body);
    return serializeFolder(store, member, folder);
  }),

  defineFakeRoute(endpoints.setDocumentLock, ({ store, member, params, body }) => {
    const document = requireItem(listVisibleDocuments(store, member), params.id);
    document.lockedTo = buildLock(member, body);
    return document;
  }),

  defineFakeRoute(endpoints.getFolderAccess, ({ store, member, params }) => {
    const folder = requireItem(listVisibleFolders(store, member), params.id);
    return {
      lockedTo: folder.lockedTo,
      members: listMembers(store).map((listedMember) => ({
        ...listedMember,
        failedConditions: listFailedConditions(store, listedMember, folder),
      })),
    };
  }),
];
