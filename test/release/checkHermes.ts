// Fails if Hermes cannot compile a phone bundle. Run it after `npm run bundle --workspace app`.
import { execFile } from 'node:child_process';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const BUNDLE_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/dist/phone');
const COMPILER_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc');
const COMPILER_PATHS: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const runCommand = promisify(execFile);

async function compileBundle(compilerPath: string, platform: string) {
  const bundlePath = path.join(BUNDLE_DIRECTORY, `${platform}.js`);
  const outputPath = path.join(BUNDLE_DIRECTORY, `${platform}.hbc`);
  const compilerArguments = ['-w', '-O', '-emit-binary', '-out', outputPath, bundlePath];
  await runCommand(path.join(COMPILER_DIRECTORY, compilerPath), compilerArguments);
  const { size } = await stat(outputPath);
  console.log(`${platform}: ${size} bytes of Hermes bytecode`);
}

const host = `${process.platform}-${process.arch}`;
const compilerPath = COMPILER_PATHS[host];
if (compilerPath) {
  await Promise.all(['android', 'ios'].map((platform) => compileBundle(compilerPath, platform)));
} else {
  console.warn(`Hermes check skipped: hermes-compiler has no binary for ${host}.`);
}
