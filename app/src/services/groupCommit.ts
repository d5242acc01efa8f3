type Commit<Item> = (items: Item[]) => Promise<void>;

interface Group<Item> {
  items: Item[];
  result: Promise<void>;
}

/**
 * Wraps `commit` so that concurrent calls share one transaction, and so one flush to disk. Calls
 * that arrive while a group is being committed form the next group, in order. Each call settles
 * with the result of its group.
 */
export function createGroupCommit<Item>(commit: Commit<Item>): Commit<Item> {
  let openGroup: Group<Item> | null = null;
  let previousCommit = Promise.resolve();

  function createGroup(): Group<Item> {
    const items: Item[] = [];
    const result = previousCommit.then(() => {
      openGroup = null;
      return commit(items);
    });
    previousCommit = result.catch(() => undefined);
    return { items, result };
  }

  return (items) => {
    openGroup ??= createGroup();
    for (const item of items) openGroup.items.push(item);
    return openGroup.result;
  };
}
