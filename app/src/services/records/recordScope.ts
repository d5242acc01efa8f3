import type { Device } from '../../device';
import type { RecordChange } from '../../device/stores';
import { createGroupCommit } from '../groupCommit';

/** The durable records of one server, account and business. */
export interface RecordScope {
  getRecord<Value>(collection: string, id: string): Promise<Value | null>;
  listRecords<Value>(collection: string): Promise<Value[]>;
  /** Applies `changes` in one transaction, which concurrent calls share, then publishes them. */
  commit(changes: RecordChange[]): Promise<void>;
  /** Reports each commit, including those of other tabs. Returns the unsubscribe function. */
  subscribe(listener: (changes: RecordChange[]) => void): () => void;
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
}

export function createRecordScope(
  { recordStore, coordinator }: Pick<Device, 'recordStore' | 'coordinator'>,
  scope: string,
): RecordScope {
  return {
    getRecord: (collection, id) => recordStore.getRecord(scope, collection, id),
    listRecords: (collection) => recordStore.listRecords(scope, collection),
    commit: createGroupCommit<RecordChange>(async (changes) => {
      await recordStore.applyChanges(scope, changes);
      coordinator.publish(scope, changes);
    }),
    subscribe: (listener) =>
      coordinator.subscribe((changedScope, changes) => {
        if (changedScope === scope) listener(changes);
      }),
    runExclusive: (lockName, task) => coordinator.runExclusive(`${scope} ${lockName}`, task),
  };
}
