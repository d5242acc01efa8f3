import { MAX_FILE_BYTES } from '@drawerful/contract';
import { sharedInboxStore } from './sharedInboxStore';

/** The name of the file field in the web manifest's `share_target`. */
const FILE_FIELD_NAME = 'files';

async function storeSharedFile(file: File, scope: string | null): Promise<void> {
  const entry = { id: crypto.randomUUID(), scope, name: file.name || null, sharedAt: Date.now() };
  const error = file.size > MAX_FILE_BYTES ? 'too_large' : null;
  const content = scope !== null && error === null ? file : null;
  try {
    await sharedInboxStore.putEntry({ ...entry, error, content });
  } catch {
    // An entry without content can still fit in the quota, and lets the app report the failure.
    await sharedInboxStore.putEntry({ ...entry, error: 'unreadable', content: null });
  }
}

/** Runs in the service worker: stores the files of a Web Share Target `request`, then opens the app. */
export async function receiveShare(request: Request): Promise<Response> {
  const formData = await request.formData();
  const scope = await sharedInboxStore.getScope();
  for (const value of formData.getAll(FILE_FIELD_NAME)) {
    if (value instanceof File) await storeSharedFile(value, scope);
  }
  return Response.redirect(new URL('basket', request.url).href, 303);
}
