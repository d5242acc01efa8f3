import { MAX_FILE_BYTES } from '@drawerful/contract';
import { createIncomingFile, createMemoryDevice } from '@drawerful/test/helpers/memoryDevice';
import { describe, expect, it } from 'vitest';
import { buildPlan, changeRootLevel } from './buildPlan';
import { inspectEntries } from './inspectEntries';
import { isSensitiveName, joinLevels } from './pathRules';

const PDF = Buffer.from('%PDF-1.7');
const { files: storage } = createMemoryDevice();
const cabinet = {
  drawers: [
    { id: 'main', name: 'Main', lockedTo: null },
    { id: 'board', name: 'Board', lockedTo: ['owner'] },
  ],
  folders: [
    { id: 'ap', drawerId: 'main', name: 'AP', sensitive: false, lockedTo: null },
    { id: 'bank', drawerId: 'main', name: 'Bank', sensitive: false, lockedTo: ['owner'] },
    { id: 'staff', drawerId: 'main', name: 'Staff', sensitive: true, lockedTo: null },
  ],
};

function createEntry(path: string, content = PDF) {
  const directoryNames = path.split('/');
  const name = directoryNames.pop() ?? '';
  return { directoryNames, name, file: createIncomingFile(content, name) };
}

async function createPlan(path: string, { location = {}, canCreateFolders = true } = {}) {
  const inspection = await inspectEntries(storage, [createEntry(path)]);
  return buildPlan(inspection, location, { cabinet, canCreateFolders });
}

describe('isSensitiveName', () => {
  it.each([
    'HR',
    'hr_files',
    'HRDocs',
    'HR2023',
    'Human Resources',
    'Q1payroll',
    'MEDICAL',
    'I-9s',
    'i9 forms',
    'I–9',
    'Legal.pdf',
  ])('matches "%s"', (name) => {
    expect(isSensitiveName(name)).toBe(true);
  });

  it.each(['Chrome', 'CHRIS', 'Three', 'I-95 tolls', 'Hawaii 9', 'Illegal parking'])(
    'does not match "%s"',
    (name) => {
      expect(isSensitiveName(name)).toBe(false);
    },
  );
});

it('shortens a long folder name in the middle', () => {
  expect(joinLevels(['a'.repeat(90), '2023'])).toBe(`${'a'.repeat(39)}…${'a'.repeat(33)} - 2023`);
});

describe('inspectEntries', () => {
  it.each([
    ['Office/.DS_Store', 'system_file', PDF],
    ['Office/__MACOSX/a.pdf', 'system_file', PDF],
    ['Office/a.pdf', 'empty_file', Buffer.alloc(0)],
    ['Office/a.pdf', 'unsupported_file_type', Buffer.from('text')],
  ])('refuses %s as %s', async (path, reason, content) => {
    const { refusedFiles } = await inspectEntries(storage, [createEntry(path, content)]);
    expect(refusedFiles).toEqual([{ path, reason }]);
  });

  it('refuses a file over the size limit', async () => {
    const inspectFile = async () => ({ bytes: MAX_FILE_BYTES + 1, header: PDF });
    const { refusedFiles } = await inspectEntries({ ...storage, inspectFile }, [
      createEntry('a.pdf'),
    ]);
    expect(refusedFiles).toEqual([{ path: 'a.pdf', reason: 'file_too_large' }]);
  });
});

describe('buildPlan', () => {
  it.each([
    ['main/ap/a.pdf', 'ap'],
    ['ap/a.pdf', 'ap'],
    ['Backup/Main/AP/a.pdf', 'ap'],
    ['Main/a.pdf', null],
    ['a.pdf', null],
  ])('maps %s to the existing folder %s', async (path, folderId) => {
    const { groups } = await createPlan(path);
    expect(groups[0].destination).toEqual({ type: 'existing', folderId });
  });

  it("joins deeper levels into the folder's name", async () => {
    const { groups } = await createPlan('Office/Jobs/2023/Q1/a.pdf');
    expect(groups[0].destination).toEqual({
      type: 'new',
      drawerName: 'Office',
      folderName: 'Jobs - 2023 - Q1',
    });
  });

  it('keeps a subdirectory of a locked folder in that folder', async () => {
    const { groups } = await createPlan('Bank/2023/a.pdf');
    expect(groups[0].destination).toEqual({ type: 'existing', folderId: 'bank' });
  });

  it("keeps a locked drawer's own files out of the Filing Basket", async () => {
    const { groups } = await createPlan('Board/a.pdf');
    expect(groups[0].destination).toEqual({
      type: 'new',
      drawerName: 'Board',
      folderName: 'Board',
    });
  });

  it('maps a whole tree to the folder that it was dropped on', async () => {
    const { groups } = await createPlan('Office/Jobs/a.pdf', { location: { folderId: 'staff' } });
    expect(groups[0].destination).toEqual({ type: 'existing', folderId: 'staff' });
  });

  it.each([
    ['Office/AP/2023/a.pdf', 'ap'],
    ['Office/Jobs/a.pdf', null],
  ])('maps %s to %s for a member who cannot create folders', async (path, folderId) => {
    const { groups } = await createPlan(path, { canCreateFolders: false });
    expect(groups[0].destination).toEqual({ type: 'existing', folderId });
  });

  it.each(['Payroll/2023/a.pdf', 'Staff/2023/a.pdf'])('starts %s as sensitive', async (path) => {
    const { groups } = await createPlan(path);
    expect(groups[0].sensitive).toBe(true);
  });

  it('maps the tree again when the root level changes', async () => {
    const plan = await createPlan('Office/Jobs/a.pdf');
    const { groups } = changeRootLevel(plan, 'folder', { cabinet, canCreateFolders: true });
    expect(groups[0].destination).toEqual({
      type: 'new',
      drawerName: 'Main',
      folderName: 'Office - Jobs',
    });
  });
});
