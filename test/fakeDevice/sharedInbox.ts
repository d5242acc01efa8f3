import { randomUUID } from 'node:crypto';
import type { SharedEntry, SharedInbox } from '@drawerful/app/src/device/sharedInbox';
import { createEmitter } from '@drawerful/app/src/services/emitter';
import { createIncomingFile } from '../helpers/memoryDevice';

/** An in-memory inbox. `receiveFile` does what Android's share receiver does. */
export function createFakeSharedInbox() {
  const entriesById = new Map<string, SharedEntry & { content: Buffer }>();
  const changeEmitter = createEmitter();
  let currentScope: string | null = null;

  const inbox: SharedInbox = {
    requiresConfirmation: false,
    hasNativeFeedback: false,
    async setScope(scope) {
      currentScope = scope;
    },
    listEntries: async () => [...entriesById.values()],
    async copyContent({ id, name }) {
      const entry = entriesById.get(id);
      if (!entry) throw new Error(`No shared entry has id ${id}.`);
      return createIncomingFile(entry.content, name);
    },
    deleteEntry: async (id) => void entriesById.delete(id),
    subscribe: changeEmitter.subscribe,
  };

  /** Returns the id of the new entry. */
  function receiveFile(name: string | null, content: Buffer, fields: Partial<SharedEntry> = {}) {
    const id = randomUUID();
    const entry = { id, scope: currentScope, name, sharedAt: Date.now(), error: null, content };
    entriesById.set(id, { ...entry, ...fields });
    changeEmitter.emit();
    return id;
  }

  return { ...inbox, receiveFile };
}
