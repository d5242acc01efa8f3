import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { formatChangedFields } from './eventText';

test("a lock's member ids become names", () => {
  const namesById = { [randomUUID()]: 'Olivia', [randomUUID()]: 'Dana' };

  expect(formatChangedFields({ lockedTo: Object.keys(namesById) }, namesById)).toBe(
    'Locked to: Olivia, Dana',
  );
});

test('a document name that is a UUID stays as typed', () => {
  const name = randomUUID();

  expect(formatChangedFields({ name }, {})).toBe(`Name: ${name}`);
});

test('page indexes become a count', () => {
  expect(formatChangedFields({ rotatedIndexes: [0, 7] }, {})).toBe('Pages rotated: 2');
});
