import type { Actor } from '../access/actor';
import type { QueryExecutor } from '../db/types';
import { ApiError } from '../http/apiError';
import { findActor } from '../team/queries';

/** Returns the current access of `actor`, which can change during a long download. */
export async function reloadActor(executor: QueryExecutor, actor: Actor): Promise<Actor> {
  const currentActor = await findActor(executor, actor.businessId, actor.id);
  if (!currentActor) throw new ApiError('forbidden');
  return currentActor;
}
