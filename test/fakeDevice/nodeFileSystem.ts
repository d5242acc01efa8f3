// The part of react-native-fs that the phone's device uses, over a temporary directory.
import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, statSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

export const DocumentDirectoryPath = mkdtempSync(`${tmpdir()}/drawerful-device-`);
export const CachesDirectoryPath = DocumentDirectoryPath;

export const { copyFile, readdir, rename: moveFile, stat, writeFile } = fs;
export const exists = async (path: string) => existsSync(path);
export const mkdir = (path: string) => fs.mkdir(path, { recursive: true });
export const readFile = (path: string) => fs.readFile(path, 'utf8');
export const unlink = (path: string) => fs.rm(path, { recursive: true });

export async function hash(path: string, algorithm: string) {
  return createHash(algorithm)
    .update(await fs.readFile(path))
    .digest('hex');
}

export async function read(path: string, length: number, position: number, encoding: 'base64') {
  return (await fs.readFile(path)).toString(encoding, position, position + length);
}

export async function readDir(directory: string) {
  return readdirSync(directory).map((name) => {
    const path = `${directory}/${name}`;
    const stats = statSync(path);
    return { name, path, mtime: stats.mtime, isDirectory: () => stats.isDirectory() };
  });
}
