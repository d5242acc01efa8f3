import { copyFile } from '@dr.pogodin/react-native-fs';
import SystemShare from 'react-native-share';
import { convertPathToUri } from './paths';
import { createDownloadDirectory } from './transfers';

/** Shares copies, because the sheet shows a path's own name and Android shares only from the cache. */
export async function exportFiles(files: { path: string; fileName: string }[]): Promise<void> {
  const directory = await createDownloadDirectory();
  const urls: string[] = [];
  for (const { path, fileName } of files) {
    const copyPath = `${directory}/${fileName}`;
    await copyFile(path, copyPath);
    urls.push(convertPathToUri(copyPath));
  }
  await SystemShare.open({ urls, failOnCancel: false });
}
