// The part of react-native-fs that the shared inbox uses, over a temporary directory.
import { existsSync, mkdtempSync, readdirSync, statSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

export const DocumentDirectoryPath = mkdtempSync(`${tmpdir()}/drawerful-device-`);
export const CachesDirectoryPath = DocumentDirectoryPath;

export const { copyFile, writeFile } = fs;
export const exists = async (path: string) => existsSync(path);
export const mkdir = (path: string) => fs.mkdir(path, { recursive: true });
export const readFile = (path: string) => fs.readFile(path, 'utf8');
export const unlink = (path: string) => fs.rm(path, { recursive: true });

export async function readDir(directory: string) {
  return readdirSync(directory).map((name) => {
    const path = `${directory}/${name}`;
    const stats = statSync(path);
    return { name, path, mtime: stats.mtime, isDirectory: () => stats.isDirectory() };
  });
}
