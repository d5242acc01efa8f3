import type { SharedInbox } from '../sharedInbox';
import { createIncomingFile } from './incomingFiles';
import { sharedInboxStore } from './sharedInboxStore';

export const sharedInbox: SharedInbox = {
  // Any site can post a form to the share target, and a service worker cannot tell it from a share.
  requiresConfirmation: true,
  hasNativeFeedback: false,
  setScope: sharedInboxStore.setScope,
  listEntries: sharedInboxStore.listEntries,
  deleteEntry: sharedInboxStore.deleteEntry,

  async copyContent({ id, name }) {
    const entry = await sharedInboxStore.getEntry(id);
    if (!entry?.content) throw new Error(`The shared entry with id ${id} has no content.`);
    return createIncomingFile(entry.content, name);
  },

  // Every share ends in a page load, so there is no event to report.
  subscribe: () => () => undefined,
};
