import type { Cabinet } from '@drawerful/contract';
import { expect, test } from 'vitest';
import { findFolderMatches } from './folderMatches';

const cabinet = {
  drawers: [
    { id: 'main', name: 'Main' },
    { id: 'archive', name: 'Archive' },
  ],
  folders: [
    ...['Scrap', 'Loan applications', 'Appraisals', 'AP', 'I-9', 'Café'].map((name) => ({
      name,
      drawerId: 'main',
    })),
    { name: 'Café', drawerId: 'archive' },
  ],
} as Cabinet;

function findPaths(query: string): string[] {
  return findFolderMatches(cabinet, query).map(({ drawerName, name }) => `${drawerName}/${name}`);
}

test('ranks an exact name, then a prefix, a word prefix and a substring', () => {
  expect(findPaths('ap')).toEqual([
    'Main/AP',
    'Main/Appraisals',
    'Main/Loan applications',
    'Main/Scrap',
  ]);
});

test('ignores hyphens', () => {
  expect(findPaths('i9')).toEqual(['Main/I-9']);
});

test('ignores case, accents and surrounding whitespace', () => {
  expect(findPaths(' CAFE ')).toEqual(['Main/Café', 'Archive/Café']);
});

test('a drawer name distinguishes folders with the same name', () => {
  expect(findPaths('arch/caf')).toEqual(['Archive/Café']);
});

test('an empty query matches every folder', () => {
  expect(findPaths('')).toHaveLength(cabinet.folders.length);
});
