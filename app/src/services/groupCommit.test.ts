import { expect, it, vi } from 'vitest';
import { createGroupCommit } from './groupCommit';

it('commits concurrent calls together, in order', async () => {
  const commit = vi.fn().mockResolvedValue(undefined);
  const commitInGroup = createGroupCommit(commit);
  await Promise.all([commitInGroup(['a', 'b']), commitInGroup(['c'])]);
  expect(commit).toHaveBeenCalledExactlyOnceWith(['a', 'b', 'c']);
});

it('puts a call that arrives during a commit in the next group', async () => {
  let laterResult;
  const commit = vi.fn().mockImplementationOnce(async () => {
    laterResult = commitInGroup(['b']);
  });
  const commitInGroup = createGroupCommit(commit);
  await commitInGroup(['a']);
  await laterResult;
  expect(commit.mock.calls).toEqual([[['a']], [['b']]]);
});

it('rejects every call of a failed group', async () => {
  const commitInGroup = createGroupCommit(vi.fn().mockRejectedValue(new Error('ENOSPC')));
  const results = await Promise.allSettled([commitInGroup(['a']), commitInGroup(['b'])]);
  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
});

it('commits the group after a failed one', async () => {
  const commit = vi.fn().mockRejectedValueOnce(new Error('ENOSPC'));
  const commitInGroup = createGroupCommit(commit);
  await expect(commitInGroup(['a'])).rejects.toThrow('ENOSPC');
  await commitInGroup(['b']);
  expect(commit).toHaveBeenLastCalledWith(['b']);
});
