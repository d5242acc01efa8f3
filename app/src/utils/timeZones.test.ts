import { expect, it } from 'vitest';
import { searchTimeZones } from './timeZones';

it.each([
  ['los ang', 'America/Los_Angeles'],
  [' São Paulo ', 'America/Sao_Paulo'],
  ['houston', 'America/Chicago'],
  ['united kingdom', 'Europe/London'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['utc', 'UTC'],
])('finds "%s" as %s', (query, expectedId) => {
  expect(searchTimeZones(query).map(({ id }) => id)).toEqual([expectedId]);
});

it('lists a pinned zone first, also when it is given by an alias', () => {
  expect(searchTimeZones('', ['Asia/Calcutta'])[0]?.id).toBe('Asia/Kolkata');
});
