import { expect, test } from 'vitest';
import { createPathAllocator } from './archivePaths';

function createLocation(drawerName = 'Main', folderName = 'AP') {
  return {
    drawer: { id: drawerName, name: drawerName },
    folder: { id: `${drawerName} ${folderName}`, name: folderName },
  };
}

function allocatePaths(documentNames: string[]) {
  const { allocatePath } = createPathAllocator();
  return documentNames.map((name) => allocatePath(createLocation(), name));
}

test('names that differ only in letter case get distinct paths', () => {
  expect(allocatePaths(['Lease', 'LEASE', 'lease.PDF'])).toEqual([
    'Main/AP/Lease.pdf',
    'Main/AP/LEASE (2).pdf',
    'Main/AP/lease (3).pdf',
  ]);
});

test('a copy number skips a name that is already in use', () => {
  expect(allocatePaths(['Lease (2)', 'Lease', 'Lease']).at(-1)).toBe('Main/AP/Lease (3).pdf');
});

test('folders whose sanitized names are equal get distinct directories', () => {
  const { allocatePath } = createPathAllocator();
  allocatePath(createLocation('Main', 'A/R'), 'Bill');

  expect(allocatePath(createLocation('Main', 'A:R'), 'Bill')).toBe('Main/A-R (2)/Bill.pdf');
});

test.each([
  ['..', 'Folder'],
  ['C:\\Windows', 'C--Windows'],
  ['NUL', 'NUL_'],
  ['con .txt', 'con_ .txt'],
  ['COM¹', 'COM¹_'],
  ['Acme Inc.', 'Acme Inc'],
  ['INDEX.CSV', 'INDEX.CSV (2)'],
  ['Filing Basket', 'Filing Basket (2)'],
])('the drawer %j becomes the directory %j', (drawerName, expected) => {
  const path = createPathAllocator().allocatePath(createLocation(drawerName), 'Bill');

  expect(path).toBe(`${expected}/AP/Bill.pdf`);
});

test("the longest names leave 90 characters of Windows' path limit for the destination", () => {
  const name = 'x'.repeat(80);

  const path = createPathAllocator().allocatePath(createLocation(name, name), name);

  expect(path.length).toBeLessThanOrEqual(260 - 90);
});
