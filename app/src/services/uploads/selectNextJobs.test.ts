import { expect, it } from 'vitest';
import { MAX_CONCURRENT_BYTES, selectNextJobs } from './selectNextJobs';
import { buildCreateJob } from './uploadJob';

function buildJob(id: string, importId?: string, bytes = 1) {
  return { ...buildCreateJob(id, { folderId: null, source: 'web' }, [{ bytes }]), importId };
}

function selectIds(jobs) {
  return selectNextJobs(jobs, 0).map(({ localId }) => localId);
}

it('selects the four oldest jobs of an import', () => {
  const jobs = ['a', 'b', 'c', 'd', 'e'].map((id) => buildJob(id, 'tree'));
  expect(selectIds(jobs)).toEqual(['a', 'b', 'c', 'd']);
});

it('selects scans one at a time', () => {
  expect(selectIds([buildJob('a'), buildJob('b')])).toEqual(['a']);
});

it('selects a dropped file before the rest of an earlier import', () => {
  expect(selectIds([buildJob('a', 'tree'), buildJob('b', 'drop')])).toEqual(['b']);
});

it('selects a large file alone', () => {
  const jobs = [buildJob('a', 'tree', MAX_CONCURRENT_BYTES + 1), buildJob('b', 'tree')];
  expect(selectIds(jobs)).toEqual(['a']);
});
