import type { MemberAccess } from '@drawerful/contract';
import { createSecondSession } from '../helpers/apiClient';
import { requireSuccess } from '../helpers/cabinet';
import { assignReview } from '../helpers/review';
import type { ItemType, LeakFixture } from './leakFixture';
import type { RequestInput } from './leakRequests';

/** One request that the viewer sends. `{}` is a request without input. */
export interface LeakCase {
  /** The request names an item of this type. It is sent with a visible, hidden and unknown `id`. */
  target?: ItemType;
  buildInput?(fixture: LeakFixture, id: string): RequestInput | Promise<RequestInput>;
  /** The status for a visible `id` or for none, if it is not the endpoint's success status. */
  visibleStatus?: number;
  /** The status for a hidden or unknown `id`, if it is not 403. */
  hiddenStatus?: number;
  /** For the document's creator this is a repeat, which succeeds even once it is hidden. */
  isRepeatForCreator?: boolean;
}

/** A request whose `:id` path parameter is an item of type `target`. */
export function targetItem(
  target: ItemType,
  buildBody?: (fixture: LeakFixture) => unknown,
): LeakCase {
  return { target, buildInput: (fixture, id) => ({ params: { id }, body: buildBody?.(fixture) }) };
}

export function sendBody(buildBody: (fixture: LeakFixture) => unknown): LeakCase {
  return { buildInput: async (fixture) => ({ body: await buildBody(fixture) }) };
}

/** A list request with one item a page, so that every cursor is followed. */
export function listPages(query: Record<string, string> = {}): LeakCase {
  return { buildInput: (_, id) => ({ params: { id }, query: { limit: '1', ...query } }) };
}

export function buildLockBody({ owner, viewer }: LeakFixture) {
  return { lockedTo: [owner.memberId, viewer.memberId] };
}

export function buildLogInBody({ viewer }: LeakFixture) {
  return { email: viewer.email, password: viewer.password };
}

/** Requests that put a drawer or a folder on an allow list. */
export function targetAllowLists(
  buildInput: (fixture: LeakFixture, access: Partial<MemberAccess>) => RequestInput,
): LeakCase[] {
  return [
    {
      target: 'drawer',
      buildInput: (fixture, id) => buildInput(fixture, { allowedDrawerIds: [id] }),
    },
    {
      target: 'folder',
      buildInput: (fixture, id) => buildInput(fixture, { allowedFolderIds: [id] }),
    },
  ];
}

export async function buildReviewItemInput({ viewer, visibleIds }: LeakFixture) {
  const { id } = await assignReview(viewer, visibleIds.document, viewer);
  return { params: { id }, body: { status: 'done' } };
}

export async function buildSecondSessionInput({ viewer }: LeakFixture) {
  const client = await createSecondSession(viewer);
  const devices = await requireSuccess(client.get('/me/devices'));
  return { client, params: { id: devices.items[0].id } };
}

/** Gives the viewer's consent first. Without `file`, the request is for the stored document. */
export async function buildSuggestionInput({ viewer }: LeakFixture, id: string, file?: Buffer) {
  await requireSuccess(viewer.patch('/me', { aiConsent: 'allowed' }));
  return { params: { id }, body: file };
}
