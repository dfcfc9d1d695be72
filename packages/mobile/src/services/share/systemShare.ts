import type { Share } from './share';

import { Dirs, FileSystem } from 'react-native-file-access';
import NativeShare from 'react-native-share';

export const systemShare: Share = {
  async shareText({ title, message, url }) {
    const { success } = await NativeShare.open({ title, subject: title, message, url, failOnCancel: false });
    return success;
  },

  async shareFile({ fileName, mimeType, content }) {
    // The receiving app may read the file after the sheet closes, so it is left for the system to purge.
    const filePath = `${Dirs.CacheDir}/${fileName}`;
    await FileSystem.writeFile(filePath, content, 'utf8');
    const { success } = await NativeShare.open({ url: `file://${filePath}`, type: mimeType, failOnCancel: false });
    return success;
  },
};
