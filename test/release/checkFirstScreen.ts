// Fails if the scripts of the Cabinet, the largest first screen, exceed their size budget.
// Run it after `npm run build`.
import assert from 'node:assert/strict';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../app/dist/web/assets');
/** The entry chunk, and the groups in app/web/vite.config.mts. */
const CHUNK_NAMES = ['index', 'rolldown-runtime', 'icons', 'brand', 'member'];
const MAX_BYTE_COUNT = 260_000;

const fileNames = await readdir(ASSET_DIRECTORY);
let byteCount = 0;
for (const chunkName of CHUNK_NAMES) {
  const fileName = fileNames.find(
    (name) => name.startsWith(`${chunkName}-`) && name.endsWith('.js.br'),
  );
  assert.ok(fileName, `The build has no chunk with chunkName=${chunkName}`);
  byteCount += (await stat(path.join(ASSET_DIRECTORY, fileName))).size;
}

assert.ok(
  byteCount <= MAX_BYTE_COUNT,
  `The Cabinet loads ${byteCount} bytes of scripts; the budget is ${MAX_BYTE_COUNT}. ` +
    'Check for an import of a contract module that uses zod.',
);
console.log(`The Cabinet loads ${byteCount} bytes of scripts`);
