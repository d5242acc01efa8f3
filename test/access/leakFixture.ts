import { createEmailAddress } from '../helpers/apiClient';
import {
  addMember,
  createOwner,
  type MemberClient,
  requireSuccess,
  uploadDocument,
} from '../helpers/cabinet';
import { createJpeg, createPdf } from '../helpers/files';
import { createInvite } from '../helpers/invites';
import { putFile } from '../helpers/pages';
import type { TestServer } from '../helpers/server';
import {
  HIDDEN_WORD,
  HIDING_SCENARIOS,
  type HidingScenario,
  type Location,
  VIEWER_ACCESS,
  type ViewerType,
} from './hidingScenarios';

export type ItemType = 'drawer' | 'folder' | 'document';

/** Creates the files that both compared businesses use, so that their hashes and images match. */
export async function createLeakFiles() {
  return {
    /** A single PDF is shared byte for byte, which makes the export deterministic. */
    visible: await createPdf(),
    /** A page of each hidden document. The viewer uploads it again as a duplicate. */
    hidden: await createJpeg(),
    unused: await createJpeg(),
  };
}

type LeakFiles = Awaited<ReturnType<typeof createLeakFiles>>;

export function listScenarios(viewerType: ViewerType) {
  return HIDING_SCENARIOS.filter(({ viewerTypes }) => viewerTypes.includes(viewerType));
}

/** Creates a business with people, visible documents and a location for each hidden document. */
export async function createLeakFixture(
  server: TestServer,
  viewerType: ViewerType,
  files: LeakFiles,
) {
  const owner = await createOwner(server, { displayName: 'Owner' });
  const viewerAccess = VIEWER_ACCESS[viewerType](owner);
  const viewer = await addMember(server, owner, { displayName: 'Viewer', ...viewerAccess });
  const locations = new Map<HidingScenario, Location>();
  for (const scenario of listScenarios(viewerType)) {
    locations.set(scenario, await scenario.prepareLocation(owner));
  }
  const { AP } = owner.folderIds;

  // A member and an invite refer to the folders that are hidden from the viewer.
  const hiddenFolderIds = [...locations.values()]
    .filter(({ foreignOwner }) => !foreignOwner)
    .flatMap(({ hiddenIds }) => hiddenIds?.folder ?? []);
  const allowedFolderIds = [AP, ...hiddenFolderIds];
  const colleague = await addMember(server, owner, { displayName: 'Colleague', allowedFolderIds });
  const invite = await createInvite(owner, createEmailAddress(), { allowedFolderIds });

  function uploadVisibleDocument(name: string, folderId: string | null, paperDate: string) {
    return uploadDocument(viewer, { name, folderId, paperDate, files: [files.visible] });
  }
  const document = await uploadVisibleDocument('Invoice March', AP, '2026-03-01');
  await uploadVisibleDocument('Invoice April', AP, '2026-04-01');
  const basketEntry = await uploadVisibleDocument('Invoice May', null, '2026-05-01');

  const visibleIds = { drawer: owner.drawerId, folder: AP, document: document.id };
  return {
    owner,
    viewer,
    colleague,
    files,
    locations,
    visibleIds,
    basketEntryId: basketEntry.id,
    inviteId: invite.id,
  };
}

export type LeakFixture = Awaited<ReturnType<typeof createLeakFixture>>;

/** Adds a page to a document, then renames, views and shares it, so that it has a history. */
async function createHistory(editor: MemberClient, documentId: string, file: Buffer) {
  const path = `/documents/${documentId}`;
  await requireSuccess(putFile(editor, documentId, 1, file));
  await requireSuccess(editor.patch(path, { name: `Invoice ${HIDDEN_WORD} Marsh` }));
  await requireSuccess(editor.get(path));
  await requireSuccess(editor.get(`${path}/pdf`));
}

/** Adds the scenario's document. Returns its id, and those of its folder and drawer if hidden. */
export async function addHiddenDocument(
  { owner, viewer, files }: LeakFixture,
  scenario: HidingScenario,
  location: Location,
): Promise<{ document: string; folder?: string; drawer?: string }> {
  const editor = location.foreignOwner ?? owner;
  const { id } = await uploadDocument(scenario.isCreatedByViewer ? viewer : editor, {
    name: `${HIDDEN_WORD} draft`,
    folderId: location.folderId,
    // The oldest date sorts last, where an unfiltered row would add a page to a list.
    paperDate: '2026-01-01',
    dueDate: '2026-02-01',
    ...scenario.documentFields,
  });
  await createHistory(editor, id, files.hidden);
  await scenario.hideDocument?.(editor, id);
  return { ...location.hiddenIds, document: id };
}
