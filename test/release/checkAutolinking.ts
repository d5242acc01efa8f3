// Fails if a dependency of the app has native code that Gradle or CocoaPods would not link.
import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

type Platform = 'android' | 'ios';

const APP_DIRECTORY = path.join(import.meta.dirname, '../../app');
const PACKAGE_JSON_PATH = path.join(APP_DIRECTORY, 'package.json');

const runCommand = promisify(exec);

function listPackageFiles(packageName: string) {
  const searchPaths = createRequire(PACKAGE_JSON_PATH).resolve.paths(packageName) ?? [];
  const directory = searchPaths.map((parent) => path.join(parent, packageName)).find(existsSync);
  assert.ok(directory, `${packageName} is not installed`);
  return readdirSync(directory);
}

function hasNativeCode(packageName: string, platform: Platform) {
  const fileNames = listPackageFiles(packageName);
  const hasPodspec = fileNames.some((fileName) => fileName.endsWith('.podspec'));
  return fileNames.includes(platform) || (platform === 'ios' && hasPodspec);
}

/** Runs a subcommand that settings.gradle and the Podfile also run. */
async function runAutolinking(subcommand: string, platform: Platform) {
  const command = `npx expo-modules-autolinking ${subcommand} --platform ${platform} --json`;
  const { stdout } = await runCommand(command, { cwd: APP_DIRECTORY });
  return JSON.parse(stdout);
}

async function checkPlatform(platform: Platform) {
  const reactNativeConfig = await runAutolinking('react-native-config', platform);
  const expoConfig = await runAutolinking('resolve', platform);
  const linkedPackages = new Set([
    // Both projects link React Native itself explicitly.
    'react-native',
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(({ packageName }: { packageName: string }) => packageName),
  ]);

  const { dependencies } = JSON.parse(readFileSync(PACKAGE_JSON_PATH, 'utf8'));
  const nativePackages = Object.keys(dependencies).filter((name) => hasNativeCode(name, platform));
  const unlinkedPackages = nativePackages.filter((name) => !linkedPackages.has(name));

  assert.ok(nativePackages.length > 0, `No dependency has native code for ${platform}`);
  assert.deepEqual(unlinkedPackages, [], `Not linked on ${platform}: ${unlinkedPackages}`);
  console.log(`${platform}: ${nativePackages.length} native dependencies, all autolinked`);
}

await Promise.all([checkPlatform('android'), checkPlatform('ios')]);
