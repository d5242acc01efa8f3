import { describe, expect, test } from 'vitest';
import { hasLostAccess, type MemberAccess } from './accessChange';

function buildAccess(fields: Partial<MemberAccess>): MemberAccess {
  const allowLists = { allowedDrawerIds: null, allowedFolderIds: null };
  return { role: 'member', sensitiveAccess: false, ...allowLists, ...fields };
}

describe.each<[Partial<MemberAccess>, Partial<MemberAccess>]>([
  [{ role: 'owner' }, { sensitiveAccess: true }],
  [{ sensitiveAccess: true }, {}],
  [{}, { allowedDrawerIds: ['a'] }],
  [{ allowedDrawerIds: ['a'] }, { allowedDrawerIds: [] }],
  [{ allowedFolderIds: ['a', 'b'] }, { allowedFolderIds: ['a'] }],
])('between %j and %j', (wider, narrower) => {
  test('narrowing is a loss', () => {
    expect(hasLostAccess(buildAccess(wider), buildAccess(narrower))).toBe(true);
  });

  test('widening is no loss', () => {
    expect(hasLostAccess(buildAccess(narrower), buildAccess(wider))).toBe(false);
  });
});

test('replacing one allowed folder with another is a loss', () => {
  const previous = buildAccess({ allowedFolderIds: ['a'] });

  expect(hasLostAccess(previous, buildAccess({ allowedFolderIds: ['b'] }))).toBe(true);
});
