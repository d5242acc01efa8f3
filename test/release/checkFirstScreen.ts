// Fails if the scripts of Sign in or the Cabinet exceed their size budget.
// Run it after `npm run build`.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../app/dist/web/assets');
/** The groups in app/web/vite.config.mts. */
const CHUNK_NAMES_BY_SCREEN = { 'Sign in': 'signIn', Cabinet: 'member' };
const STATIC_IMPORT_PATTERN = /(?<=(?:from|import)"\.\/)[^"]+\.js/g;
const MAX_BYTE_COUNT = 260_000;

/** Returns the file name of a chunk, and those of all chunks that it imports statically. */
function listRequiredFileNames(chunkName: string): string[] {
  const chunkFileName = readdirSync(ASSET_DIRECTORY).find(
    (name) => name.startsWith(`${chunkName}-`) && name.endsWith('.js'),
  );
  assert.ok(chunkFileName, `The build has no chunk with chunkName=${chunkName}`);
  const fileNames = new Set([chunkFileName]);
  // The loop also visits the names that it adds.
  for (const fileName of fileNames) {
    const source = readFileSync(path.join(ASSET_DIRECTORY, fileName), 'utf8');
    for (const name of source.match(STATIC_IMPORT_PATTERN) ?? []) fileNames.add(name);
  }
  return [...fileNames];
}

for (const [screenName, chunkName] of Object.entries(CHUNK_NAMES_BY_SCREEN)) {
  const fileNames = listRequiredFileNames(chunkName);
  assert.ok(
    fileNames.some((name) => name.startsWith('index-')),
    `No import of the entry chunk was found from chunkName=${chunkName}`,
  );
  const byteCount = fileNames
    .map((name) => statSync(path.join(ASSET_DIRECTORY, `${name}.br`)).size)
    .reduce((total, size) => total + size, 0);
  assert.ok(
    byteCount <= MAX_BYTE_COUNT,
    `${screenName} loads ${byteCount} bytes in ${fileNames.join(', ')}; the budget is ${MAX_BYTE_COUNT}`,
  );
  console.log(`${screenName} loads ${byteCount} bytes of scripts`);
}
