import type { ItemAccess } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { type ItemReference, loadVisibleItem } from '../access/items';
import { listMemberVisibility } from '../access/memberVisibility';
import type { Dependencies } from '../dependencies';

export async function getItemAccess(
  { database }: Dependencies,
  actor: Actor,
  item: ItemReference,
): Promise<ItemAccess> {
  const { lockedTo } = await loadVisibleItem(database, actor, item);
  return { lockedTo, members: await listMemberVisibility(database, actor.businessId, item) };
}
