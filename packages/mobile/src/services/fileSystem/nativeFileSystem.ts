import type { FileSystem } from './fileSystem';

import { Dirs, FileSystem as FileAccess, Util } from 'react-native-file-access';

function getAbsolutePath(path: string): string {
  return `${Dirs.DocumentDir}/${path}`;
}

function toFileUri(absolutePath: string): string {
  return `file://${encodeURI(absolutePath)}`;
}

async function removeIfExists(target: string): Promise<void> {
  if (await FileAccess.exists(target)) await FileAccess.unlink(target);
}

export const nativeFileSystem: FileSystem = {
  getUri: async (path) => toFileUri(getAbsolutePath(path)),

  readFile: (uri, encoding) => FileAccess.readFile(uri, encoding),

  async persistFile(sourceUri, path) {
    const targetPath = getAbsolutePath(path);
    const directoryPath = Util.dirname(targetPath);
    // On Android, mkdir rejects when the directory exists.
    if (!(await FileAccess.exists(directoryPath))) await FileAccess.mkdir(directoryPath);
    await FileAccess.mv(sourceUri, targetPath);
  },

  async writeCacheFile(fileName, text) {
    const targetPath = `${Dirs.CacheDir}/${fileName}`;
    await FileAccess.writeFile(targetPath, text, 'utf8');
    return toFileUri(targetPath);
  },

  async listFiles(directoryPath) {
    if (!(await FileAccess.exists(getAbsolutePath(directoryPath)))) return [];
    const entries = await FileAccess.statDir(getAbsolutePath(directoryPath));
    return entries.map(({ filename, lastModified }) => ({
      path: `${directoryPath}/${filename}`,
      modifiedAt: lastModified,
    }));
  },

  removePath: (path) => removeIfExists(getAbsolutePath(path)),

  async removeCacheFile(uri) {
    // A content:// URI is the user's original, not the app's copy.
    if (uri.startsWith('file://')) await removeIfExists(uri);
  },
};
