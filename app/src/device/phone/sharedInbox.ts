import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  pathForGroup,
  readDir,
  readFile,
  writeFile,
  type ReadDirResItemT,
} from '@dr.pogodin/react-native-fs';
import { DeviceEventEmitter, Platform } from 'react-native';
import * as z from 'zod';
import type { SharedEntry, SharedInbox } from '../sharedInbox';
import { convertPathToUri, deletePath } from './paths';

// The Swift and Kotlin receivers use the same names. docs/pipeline.md describes the format.
const APP_GROUP = 'group.com.drawerful.app';
const INBOX_DIRECTORY_NAME = 'shared-inbox';
const SCOPE_FILE_NAME = 'scope.txt';
const ENTRY_FILE_NAME = 'entry.json';
const CONTENT_FILE_NAME = 'content';
const CHANGE_EVENT_NAME = 'sharedInboxChanged';

const INCOMPLETE_ENTRY_LIFETIME_MS = 24 * 60 * 60 * 1_000;

const entryFileSchema = z.object({
  scope: z.string().nullable().default(null),
  name: z.string().nullable().default(null),
  sharedAt: z.number(),
  error: z.enum(['too_large', 'unreadable']).nullable().default(null),
});

/** Creates the inbox directory if it is missing, and returns its path. */
async function ensureInboxDirectory(): Promise<string> {
  const container = Platform.OS === 'ios' ? await pathForGroup(APP_GROUP) : DocumentDirectoryPath;
  const path = `${container}/${INBOX_DIRECTORY_NAME}`;
  await mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  return path;
}

/** Returns null while the receiver is still copying. Deletes a copy that it never finished. */
async function readEntry({ name, path, mtime }: ReadDirResItemT): Promise<SharedEntry | null> {
  const entryPath = `${path}/${ENTRY_FILE_NAME}`;
  if (await exists(entryPath)) {
    return { id: name, ...entryFileSchema.parse(JSON.parse(await readFile(entryPath))) };
  }
  if (mtime && Date.now() - mtime.getTime() > INCOMPLETE_ENTRY_LIFETIME_MS) await deletePath(path);
  return null;
}

export const sharedInbox: SharedInbox = {
  requiresConfirmation: false,
  hasNativeFeedback: Platform.OS === 'ios',

  async setScope(scope) {
    const path = `${await ensureInboxDirectory()}/${SCOPE_FILE_NAME}`;
    if (scope === null) return deletePath(path);
    // A write truncates the file first, and a receiver can be reading it while the app launches.
    const isUnchanged = (await exists(path)) && (await readFile(path)) === scope;
    if (isUnchanged) return;
    await deletePath(path);
    await writeFile(path, scope);
  },

  async listEntries() {
    const items = await readDir(await ensureInboxDirectory());
    const entries: SharedEntry[] = [];
    for (const directory of items.filter((item) => item.isDirectory())) {
      // The iOS extension can delete an entry during the read. That must not block the others.
      const entry = await readEntry(directory).catch(console.warn);
      if (entry) entries.push(entry);
    }
    return entries;
  },

  async copyContent({ id, name }) {
    const copyPath = `${CachesDirectoryPath}/shared-${id}`;
    await deletePath(copyPath);
    await copyFile(`${await ensureInboxDirectory()}/${id}/${CONTENT_FILE_NAME}`, copyPath);
    return { uri: convertPathToUri(copyPath), name, modifiedAt: null };
  },

  async deleteEntry(id) {
    const path = `${await ensureInboxDirectory()}/${id}`;
    // Deleted first, so that an interruption cannot leave a listed entry without content.
    await deletePath(`${path}/${ENTRY_FILE_NAME}`);
    await deletePath(path);
  },

  subscribe(listener) {
    const subscription = DeviceEventEmitter.addListener(CHANGE_EVENT_NAME, listener);
    return () => subscription.remove();
  },
};
