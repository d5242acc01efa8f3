import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { sharedInbox } from '@drawerful/app/src/device/phone/sharedInbox';
import { afterEach, expect, test, vi } from 'vitest';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('@dr.pogodin/react-native-fs', () => import('../fakeDevice/nodeFileSystem'));

const INBOX_DIRECTORY = `${DocumentDirectoryPath}/shared-inbox`;
const ENTRY_JSON = JSON.stringify({ scope: 'account', name: 'Żółć.pdf', sharedAt: 1 });

async function writeEntryFiles(id: string, contentsByName: Record<string, string>) {
  const directory = `${INBOX_DIRECTORY}/${id}`;
  await mkdir(directory, { recursive: true });
  for (const [name, content] of Object.entries(contentsByName)) {
    await writeFile(`${directory}/${name}`, content);
  }
  return directory;
}

afterEach(() => rm(DocumentDirectoryPath, { recursive: true, force: true }));

test('an entry takes its id from its directory, and a missing key reads as null', async () => {
  await sharedInbox.setScope('account');
  await writeEntryFiles('first', { 'entry.json': ENTRY_JSON });

  expect(await sharedInbox.listEntries()).toEqual([
    { id: 'first', scope: 'account', name: 'Żółć.pdf', sharedAt: 1, error: null },
  ]);
});

test('copyContent leaves the original in the inbox', async () => {
  const directory = await writeEntryFiles('first', { content: '%PDF-', 'entry.json': ENTRY_JSON });
  const [entry] = await sharedInbox.listEntries();

  const { uri } = await sharedInbox.copyContent(entry);

  expect(await readFile(new URL(uri), 'utf8')).toBe('%PDF-');
  expect(existsSync(`${directory}/content`)).toBe(true);
});

test('a copy in progress is neither listed nor deleted', async () => {
  const directory = await writeEntryFiles('first', { content: '%PD' });

  expect(await sharedInbox.listEntries()).toEqual([]);
  expect(existsSync(directory)).toBe(true);
});

test('an incomplete copy is deleted after a day', async () => {
  const directory = await writeEntryFiles('first', { content: '%PD' });
  const modifiedAt = new Date(Date.now() - 25 * 60 * 60 * 1_000);
  await utimes(directory, modifiedAt, modifiedAt);

  await sharedInbox.listEntries();

  expect(existsSync(directory)).toBe(false);
});

test('a malformed entry does not block the others', async () => {
  vi.spyOn(console, 'warn').mockReturnValueOnce();
  await writeEntryFiles('first', { 'entry.json': '{' });
  await writeEntryFiles('second', { 'entry.json': ENTRY_JSON });

  expect(await sharedInbox.listEntries()).toMatchObject([{ id: 'second' }]);
});

test('a null scope deletes the scope file', async () => {
  await sharedInbox.setScope('account');
  expect(await readFile(`${INBOX_DIRECTORY}/scope.txt`, 'utf8')).toBe('account');

  await sharedInbox.setScope(null);

  expect(existsSync(`${INBOX_DIRECTORY}/scope.txt`)).toBe(false);
});
