import { DEFAULT_FOLDER_NAMES, isAlwaysSensitive } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { listVisibleDrawerRows, listVisibleFolderRows } from '../cabinet/queries';
import type { FolderRow } from '../cabinet/tables';
import type { QueryExecutor } from '../db/types';
import { findLearnedFolderIds } from './learnedFolders';
import type { AiAnswer } from './parseAnswer';

const nameCollator = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

function isSameName(name: string, answeredName: string | null): boolean {
  if (answeredName === null) return false;
  return (
    nameCollator.compare(name.replace(/ and /i, ' '), answeredName.replace(/ and /i, ' ')) === 0
  );
}

async function listFoldersByDrawer(executor: QueryExecutor, actor: Actor): Promise<FolderRow[]> {
  const drawers = await listVisibleDrawerRows(executor, actor);
  const folders = await listVisibleFolderRows(executor, actor);
  return drawers.flatMap(({ id }) => folders.filter(({ drawerId }) => drawerId === id));
}

/**
 * Returns a folder that `actor` may see. In order of preference: the folder of the same series; the
 * issuer's folder, unless it is another default folder; the first folder named `folderName`.
 */
export async function chooseFolder(
  executor: QueryExecutor,
  actor: Actor,
  { name, folderName }: AiAnswer,
): Promise<FolderRow | undefined> {
  const folders = await listFoldersByDrawer(executor, actor);
  const { seriesFolderId, issuerFolderId } = await findLearnedFolderIds(
    executor,
    actor,
    name ?? '',
  );
  const defaultName = DEFAULT_FOLDER_NAMES.find((option) => isSameName(option, folderName)) ?? null;

  // A similar name must not move a sensitive document into an ordinary folder.
  const eligibleFolders = isAlwaysSensitive({ defaultName })
    ? folders.filter((folder) => folder.sensitive)
    : folders;
  const seriesFolder = eligibleFolders.find((folder) => folder.id === seriesFolderId);
  const issuerFolder = eligibleFolders
    .filter((folder) => folder.defaultName === null || folder.defaultName === defaultName)
    .find((folder) => folder.id === issuerFolderId);
  const namedFolder = folders.find((folder) =>
    isSameName(folder.defaultName ?? folder.name, folderName),
  );
  return seriesFolder ?? issuerFolder ?? namedFolder;
}
