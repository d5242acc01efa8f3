import Clipboard from '@react-native-clipboard/clipboard';
import { printAsync } from 'expo-print';
import SystemShare from 'react-native-share';
import type { RemoteFile, Share } from '../share';
import { convertPathToUri } from './paths';
import { downloadFile } from './transfers';

/** On iOS, `printAsync` rejects when its dialog is dismissed. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

// The receiving app may read the file after `open` resolves, so it is kept until the next launch.
async function shareRemoteFile(file: RemoteFile): Promise<void> {
  const path = await downloadFile(file);
  await SystemShare.open({
    url: convertPathToUri(path),
    type: file.mediaType,
    failOnCancel: false,
  });
}

export const share: Share = {
  copyText: async (text) => Clipboard.setString(text),
  async shareText(text) {
    await SystemShare.open({ message: text, failOnCancel: false });
  },
  async printRemoteFile(file) {
    const path = await downloadFile(file);
    try {
      await printAsync({ uri: convertPathToUri(path) });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },
  shareRemoteFile,
  saveRemoteFile: shareRemoteFile,
};
