import type { RecordChange } from '../../device/stores';
import { createEmitter } from '../emitter';
import type { RecordScope } from './recordScope';

/** An in-memory copy of one collection, shaped for React's `useSyncExternalStore`. */
export interface CollectionCache<Value> {
  /** Loads the collection, unless it is already open, and follows commits until `close`. */
  open(): Promise<void>;
  close(): void;
  /** The records in `sequence` order, or null until loaded. Stable between changes. */
  getSnapshot(): readonly Value[] | null;
  subscribe(listener: () => void): () => void;
}

function sortBySequence<Value extends { sequence: number }>(values: Iterable<Value>): Value[] {
  return [...values].sort((left, right) => left.sequence - right.sequence);
}

export function createCollectionCache<Value extends { sequence: number }>(
  records: RecordScope,
  collection: string,
  getId: (value: Value) => string,
): CollectionCache<Value> {
  const changeEmitter = createEmitter();
  let valuesById: Map<string, Value> | null = null;
  let snapshot: readonly Value[] | null = null;
  let connection: { loading: Promise<void>; unsubscribe(): void } | null = null;

  function applyChanges(changes: RecordChange[]): void {
    for (const change of changes) {
      if (change.type === 'put') valuesById?.set(change.id, change.value as Value);
      else valuesById?.delete(change.id);
    }
    snapshot = null;
    changeEmitter.emit();
  }

  function close(): void {
    connection?.unsubscribe();
    connection = null;
    valuesById = null;
  }

  function open(): Promise<void> {
    if (connection) return connection.loading;

    // The load may miss commits made while it runs, so they are buffered and replayed after it.
    let bufferedChanges: RecordChange[] | null = [];
    const unsubscribe = records.subscribe((allChanges) => {
      const changes = allChanges.filter((change) => change.collection === collection);
      if (bufferedChanges) bufferedChanges.push(...changes);
      else if (changes.length > 0) applyChanges(changes);
    });
    const loading = records.listRecords<Value>(collection).then(
      (values) => {
        const missedChanges = bufferedChanges ?? [];
        bufferedChanges = null;
        // With the map in order, each later snapshot sorts an array that is already sorted.
        valuesById = new Map(sortBySequence(values).map((value) => [getId(value), value]));
        applyChanges(missedChanges);
      },
      (error: unknown) => {
        close();
        throw error;
      },
    );
    connection = { loading, unsubscribe };
    return loading;
  }

  return {
    open,
    close,
    getSnapshot() {
      if (!valuesById) return null;
      snapshot ??= sortBySequence(valuesById.values());
      return snapshot;
    },
    subscribe: changeEmitter.subscribe,
  };
}
