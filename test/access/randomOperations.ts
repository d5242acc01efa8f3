import fc from 'fast-check';
import type { ApiClient, ApiResponse } from '../helpers/apiClient';
import { type BusinessState, computeExpectedIds } from './businessState';
import {
  accessArbitrary,
  type GeneratedValue,
  generateIndex,
  type InsertedBusiness,
  resolveAccess,
  resolveIds,
} from './randomBusiness';

/** The relative frequency of each type of operation. */
export const OPERATION_WEIGHTS = {
  lockDrawer: 2,
  lockFolder: 4,
  lockDocument: 4,
  moveToFolder: 7,
  moveToBasket: 2,
  deleteDocument: 1,
  restoreDocument: 1,
  releaseHold: 1,
  updateMember: 3,
  removeMember: 1,
};

type OperationType = keyof typeof OPERATION_WEIGHTS;

const MEMBER_OPERATION_TYPES: OperationType[] = [
  'moveToFolder',
  'moveToBasket',
  'deleteDocument',
  'releaseHold',
];

/** Each `…Choice` selects among the candidates that exist when the operation runs. */
export const operationArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([type, weight]) => ({
      arbitrary: fc.constant(type as OperationType),
      weight,
    })),
  ),
  actorChoice: fc.nat(),
  targetChoice: fc.nat(),
  destinationChoice: fc.nat(),
  // Short locks often exclude each other's owners.
  lockIndexes: fc.option(fc.uniqueArray(generateIndex('member'), { maxLength: 2 })),
  access: accessArbitrary,
});

export type Operation = GeneratedValue<typeof operationArbitrary>;

/** Orders the candidates as `allIds` does, so that the result does not depend on the random ids. */
function chooseId(allIds: string[], candidateIds: string[], choice: number) {
  const orderedIds = allIds.filter((id) => candidateIds.includes(id));
  return orderedIds[choice % orderedIds.length];
}

/** Moves a document, confirming if the server asks who may gain access. */
async function moveDocument(client: ApiClient, path: string, folderId: string | null) {
  const response = await client.patch(path, { folderId });
  if (response.body.code !== 'move_confirmation_required') return response;
  const confirmedMemberIds = response.body.gainingMembers.map(({ id }: { id: string }) => id);
  return client.patch(path, { folderId, confirmedMemberIds });
}

export function chooseActor({ ids }: InsertedBusiness, state: BusinessState, operation: Operation) {
  const candidateIds = state.members
    .filter(({ role }) => role === 'owner' || MEMBER_OPERATION_TYPES.includes(operation.type))
    .map(({ id }) => id);
  const actorId = chooseId(ids.member, candidateIds, operation.actorChoice);
  const actor = state.members.find(({ id }) => id === actorId);
  if (!actor) throw new Error(`No member may run an operation of type=${operation.type}`);
  return actor;
}

/** Sends `operation` to the API, naming items that its actor can see. It may still be refused. */
export function sendOperation(
  business: InsertedBusiness,
  state: BusinessState,
  operation: Operation,
): Promise<ApiResponse> {
  const { ids } = business;
  const { targetChoice, destinationChoice } = operation;
  const actor = chooseActor(business, state, operation);
  const client = business.getClient(actor.id);
  const visibleIds = computeExpectedIds(actor, state);
  const drawerPath = `/drawers/${chooseId(ids.drawer, visibleIds.drawers, targetChoice)}`;
  const folderPath = `/folders/${chooseId(ids.folder, visibleIds.folders, targetChoice)}`;
  const documentPath = `/documents/${chooseId(ids.document, visibleIds.documents, targetChoice)}`;
  const deletedPath = `/documents/${chooseId(ids.document, visibleIds.trash, targetChoice)}`;
  const memberPath = `/members/${chooseId(ids.member, ids.member, targetChoice)}`;
  const destinationId = chooseId(ids.folder, visibleIds.folders, destinationChoice) ?? null;
  const lockBody = { lockedTo: resolveIds(ids.member, operation.lockIndexes) };

  switch (operation.type) {
    case 'lockDrawer':
      return client.put(`${drawerPath}/lock`, lockBody);
    case 'lockFolder':
      return client.put(`${folderPath}/lock`, lockBody);
    case 'lockDocument':
      return client.put(`${documentPath}/lock`, lockBody);
    case 'moveToFolder':
      return moveDocument(client, documentPath, destinationId);
    case 'moveToBasket':
      return moveDocument(client, documentPath, null);
    case 'deleteDocument':
      return client.delete(documentPath);
    case 'restoreDocument':
      return client.post(`${deletedPath}/restore`);
    case 'releaseHold':
      return client.post(`${documentPath}/release`);
    case 'updateMember':
      return client.patch(memberPath, resolveAccess(ids, operation.access));
    case 'removeMember':
      return client.delete(memberPath);
  }
}
