// Random locks, moves, deletions and changes of access, all sent through the API.
import type { Cabinet, DocumentSummary, ItemAccess } from '@drawerful/contract';
import fc from 'fast-check';
import { assert, beforeAll, expect, it } from 'vitest';
import { canSeeDocument, type MemberFields } from '../fakeApi/visibility';
import type { ApiClient } from '../helpers/apiClient';
import { requireSuccess } from '../helpers/cabinet';
import { getSharedServer } from '../helpers/sharedServer';
import {
  type BusinessState,
  computeExpectedIds,
  getSortedIds,
  listUnreachableDocuments,
  loadBusinessState,
} from './businessState';
import { generateBusiness, type GeneratedValue, insertBusiness } from './randomBusiness';
import {
  chooseActor,
  OPERATION_WEIGHTS,
  operationArbitrary,
  sendOperation,
} from './randomOperations';

const BUSINESS_COUNT = 12;
const OPERATION_COUNT = 40;

const runArbitrary = fc.record({
  plan: generateBusiness({ hasLocks: false }),
  operations: fc.array(operationArbitrary, {
    minLength: OPERATION_COUNT,
    maxLength: OPERATION_COUNT,
  }),
});

const server = await getSharedServer();
const runs: Awaited<ReturnType<typeof runOperations>>[] = [];

/** Returns the state before and after each operation, and the final state. */
async function runOperations({ plan, operations }: GeneratedValue<typeof runArbitrary>) {
  const business = await insertBusiness(server, plan);
  const steps = [];
  let state = await loadBusinessState(server, business.businessId);
  for (const operation of operations) {
    const before = state;
    const response = await sendOperation(business, before, operation);
    state = await loadBusinessState(server, business.businessId);
    const actor = chooseActor(business, before, operation);
    steps.push({ type: operation.type, actor, response, before, after: state });
  }
  return { getClient: business.getClient, steps, state };
}

beforeAll(async () => {
  for (const run of fc.sample(runArbitrary, { seed: 1, numRuns: BUSINESS_COUNT, unbiased: true })) {
    runs.push(await runOperations(run));
  }
});

function listSteps() {
  return runs.flatMap((run) => run.steps);
}

/** Lists every remaining member of every business, with the business's final state. */
function listViewers() {
  return runs.flatMap(({ state, getClient }) =>
    state.members.map((member) => ({ member, state, client: getClient(member.id) })),
  );
}

async function fetchItems(client: ApiClient, path: string): Promise<DocumentSummary[]> {
  const { items } = await requireSuccess(client.get(`${path}?limit=100`));
  return items;
}

/** Fetches the cabinet and the documents of the basket and of every listed folder. */
async function fetchLists(client: ApiClient) {
  const cabinet: Cabinet = await requireSuccess(client.get('/cabinet'));
  const paths = ['/basket', ...cabinet.folders.map(({ id }) => `/folders/${id}/documents`)];
  const documentLists = await Promise.all(paths.map((path) => fetchItems(client, path)));
  return { ...cabinet, documents: documentLists.flat() };
}

/** Only a lock hides a finished document from an owner, so this tests the member as one. */
function isLockedOut(member: MemberFields, documentId: string, state: BusinessState) {
  const document = state.documents.find(({ id }) => id === documentId);
  assert(document);
  return !canSeeDocument({ ...member, role: 'owner' }, { ...document, status: 'filed' }, state);
}

it('exercises every type of operation and every reason for a refusal', () => {
  const acceptedSteps = listSteps().filter(({ response }) => response.status < 400);
  const refusedSteps = listSteps().filter(({ response }) => response.status >= 400);

  expect(new Set(acceptedSteps.map(({ type }) => type))).toEqual(
    new Set(Object.keys(OPERATION_WEIGHTS)),
  );
  expect(new Set(refusedSteps.map(({ response }) => response.body.code))).toEqual(
    new Set(['forbidden', 'last_owner', 'no_owner_access', 'owner_required']),
  );
});

it('keeps every document visible to an owner after each operation', () => {
  for (const { type, after } of listSteps()) {
    expect(listUnreachableDocuments(after), `after ${type}`).toEqual([]);
  }
});

it('changes nothing when it refuses an operation', () => {
  const refusedSteps = listSteps().filter(({ response }) => response.status >= 400);
  for (const { type, before, after } of refusedSteps) {
    expect(after, `after ${type}`).toEqual(before);
  }
});

it('lets only an owner reveal a document to someone whom a lock excluded', () => {
  const memberSteps = listSteps().filter(({ actor }) => actor.role === 'member');
  for (const { type, before, after } of memberSteps) {
    const revealedIds = after.members.flatMap((member) =>
      computeExpectedIds(member, after).documents.filter((id) => isLockedOut(member, id, before)),
    );
    expect(revealedIds, `after ${type}`).toEqual([]);
  }
});

it('lists for each member what the plain-function rule allows', async () => {
  for (const { member, state, client } of listViewers()) {
    const { drawers, folders, documents } = await fetchLists(client);
    const trash = member.role === 'owner' ? await fetchItems(client, '/trash') : [];
    expect({
      drawers: getSortedIds(drawers),
      folders: getSortedIds(folders),
      documents: getSortedIds(documents),
      trash: getSortedIds(trash),
    }).toEqual(computeExpectedIds(member, state));
  }
});

it('returns counts that equal the lengths of the lists', async () => {
  for (const { client } of listViewers()) {
    const { drawers, folders, documents, basketCount } = await fetchLists(client);
    const countListed = (folderIds: (string | null)[]) =>
      documents.filter(({ folderId }) => folderIds.includes(folderId)).length;

    expect(basketCount).toBe(countListed([null]));
    for (const folder of folders) {
      expect(folder.documentCount).toBe(countListed([folder.id]));
    }
    for (const drawer of drawers) {
      const drawerFolders = folders.filter(({ drawerId }) => drawerId === drawer.id);
      expect(drawer.documentCount).toBe(countListed(getSortedIds(drawerFolders)));
    }
  }
});

it.each(['drawers', 'folders', 'documents'] as const)(
  'tells an owner who can see %s as the plain-function rule does',
  async (collection) => {
    for (const { state, getClient } of runs) {
      const owner = state.members.find(({ role }) => role === 'owner');
      assert(owner);
      for (const id of computeExpectedIds(owner, state)[collection]) {
        const { members }: ItemAccess = await requireSuccess(
          getClient(owner.id).get(`/${collection}/${id}/access`),
        );
        const reportedViewers = members.filter((member) => member.failedConditions.length === 0);
        const expectedViewers = state.members.filter((member) =>
          computeExpectedIds(member, state)[collection].includes(id),
        );
        expect(getSortedIds(reportedViewers)).toEqual(getSortedIds(expectedViewers));
      }
    }
  },
);
