import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import {
  createOwner,
  listNames,
  requireSuccess,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { createPdf } from '@drawerful/test/helpers/files';
import { listFilePaths } from '@drawerful/test/helpers/pages';
import { createTextScan, waitForReading } from '@drawerful/test/helpers/reading';
import { startTestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createLogger } from '../logger';

const PRINTED_WORD = 'marmalade';
/** A dump shows `bytea` columns in hexadecimal. */
const WORD_PATTERN = new RegExp(
  `${PRINTED_WORD}|${Buffer.from(PRINTED_WORD).toString('hex')}`,
  'i',
);

const logLines = [];
let server;

beforeAll(async () => {
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  server = await startTestServer({ readsPages: true, prerendersPreviews: true, logger });
  const owner = await createOwner(server);
  const text = `Twelve jars of ${PRINTED_WORD} were delivered`;
  for (const file of [await createPdf({ pageTexts: [text] }), await createTextScan(text)]) {
    const { id } = await uploadDocument(owner, { name: 'Packing slip', files: [file] });
    await waitForReading(server, id);
  }
  expect(await listNames(owner, `/search?q=${PRINTED_WORD}`)).toHaveLength(2);
  await requireSuccess(owner.post('/search/recent', { query: PRINTED_WORD }));
});
afterAll(() => server.close());

test('a printed word that was searched for is not in a database dump', async () => {
  const { databaseUrl } = server.dependencies.settings;

  const { stdout: dump } = await promisify(execFile)('pg_dump', [databaseUrl]);

  expect(dump).toContain('Packing slip');
  expect(dump).not.toMatch(WORD_PATTERN);
});

test('a printed word that was searched for is not in the data directory', async () => {
  // A preview's temporary file can be renamed between listing and reading.
  const contents = await vi.waitFor(async () => {
    const filePaths = await listFilePaths(server.dependencies.settings.dataDirectory);
    return Promise.all(filePaths.map((filePath) => readFile(filePath, 'latin1')));
  });

  expect(contents.length).toBeGreaterThanOrEqual(2);
  expect(contents.join()).not.toMatch(WORD_PATTERN);
});

test('a printed word that was searched for is not in the log', () => {
  expect(logLines.join()).toContain('/search');
  expect(logLines.join()).not.toMatch(WORD_PATTERN);
});
