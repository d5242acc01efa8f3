// Fails if a production bundle contains a module from dev/, test/ or bench/.
// Run it after `npm run build` and `npm run bundle --workspace app`.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const BUNDLE_DIRECTORIES = ['server/dist', 'app/dist/web', 'app/dist/phone'];
const FORBIDDEN_PATH_PATTERN = /^(node_modules\/@drawerful\/)?(dev|test|bench)\/|\.test\.tsx?$/;
const PRODUCT_PATH_PATTERN = /^(app|server)\/src\//;

/** Returns the sources named by the source maps in `directory`, relative to the repository. */
async function listBundledSources(directory: string) {
  const sourcePaths: string[] = [];
  const fileNames = await readdir(directory, { recursive: true });
  for (const fileName of fileNames.filter((name) => name.endsWith('.map'))) {
    const mapPath = path.join(directory, fileName);
    const { sources } = JSON.parse(await readFile(mapPath, 'utf8'));
    for (const source of sources) {
      sourcePaths.push(path.relative(ROOT_DIRECTORY, path.resolve(path.dirname(mapPath), source)));
    }
  }
  return sourcePaths;
}

for (const directory of BUNDLE_DIRECTORIES) {
  const sourcePaths = await listBundledSources(path.join(ROOT_DIRECTORY, directory));
  assert.ok(
    sourcePaths.some((sourcePath) => PRODUCT_PATH_PATTERN.test(sourcePath)),
    `${directory} has no source map that names a product source`,
  );
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => FORBIDDEN_PATH_PATTERN.test(sourcePath)),
    [],
  );
  console.log(`${directory}: ${sourcePaths.length} modules, none from dev/, test/ or bench/`);
}
