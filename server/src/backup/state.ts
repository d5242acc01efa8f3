import type { BackupStatus } from '@drawerful/contract';
import { subHours } from 'date-fns/subHours';
import type { QueryExecutor } from '../db/types';
import type { Dependencies } from '../dependencies';
import { backupState, type BackupState } from './tables';

const OVERDUE_AGE_HOURS = 36;

const INITIAL_STATE: BackupState = {
  lastSuccessAt: null,
  lastFailureAt: null,
  lastNotifiedAt: null,
  attemptCount: 0,
};

export async function loadBackupState(executor: QueryExecutor): Promise<BackupState> {
  const [state] = await executor.select().from(backupState);
  return state ?? INITIAL_STATE;
}

export async function updateBackupState(
  executor: QueryExecutor,
  changes: Partial<BackupState>,
): Promise<void> {
  await executor
    .insert(backupState)
    .values(changes)
    .onConflictDoUpdate({ target: backupState.id, set: changes });
}

export function recordBackupSuccess(executor: QueryExecutor, snapshotTime: Date): Promise<void> {
  return updateBackupState(executor, { ...INITIAL_STATE, lastSuccessAt: snapshotTime });
}

function determineHealth(
  { lastSuccessAt, lastFailureAt }: BackupState,
  now: Date,
): BackupStatus['health'] {
  if (lastFailureAt) return 'failed';
  if (!lastSuccessAt) return 'pending';
  return lastSuccessAt < subHours(now, OVERDUE_AGE_HOURS) ? 'overdue' : 'ok';
}

export async function getBackupStatus({ database, clock }: Dependencies): Promise<BackupStatus> {
  const state = await loadBackupState(database);
  return {
    health: determineHealth(state, clock.now()),
    lastSuccessAt: state.lastSuccessAt?.toISOString() ?? null,
  };
}
