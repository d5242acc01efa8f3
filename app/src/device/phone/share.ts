import Clipboard from '@react-native-clipboard/clipboard';
import SystemShare from 'react-native-share';
import type { Share } from '../share';
import { convertPathToUri } from './paths';
import { downloadFile } from './transfers';

export const share: Share = {
  copyText: async (text) => Clipboard.setString(text),
  async shareText(text) {
    await SystemShare.open({ message: text, failOnCancel: false });
  },
  // The receiving app may read the file after `open` resolves, so it is kept until the next launch.
  async shareRemoteFile(file) {
    const path = await downloadFile(file);
    await SystemShare.open({
      url: convertPathToUri(path),
      type: file.mediaType,
      failOnCancel: false,
    });
  },
};
