import type { FileSystem } from './fileSystem';

import { Dirs, FileSystem as FileAccess, Util } from 'react-native-file-access';

function getAbsolutePath(path: string): string {
  return `${Dirs.DocumentDir}/${path}`;
}

async function removeIfExists(target: string): Promise<void> {
  if (await FileAccess.exists(target)) await FileAccess.unlink(target);
}

export const nativeFileSystem: FileSystem = {
  getUri: async (path) => `file://${encodeURI(getAbsolutePath(path))}`,

  readBase64: (uri) => FileAccess.readFile(uri, 'base64'),

  async persistFile(sourceUri, path) {
    const targetPath = getAbsolutePath(path);
    const directoryPath = Util.dirname(targetPath);
    // On Android, mkdir rejects when the directory exists.
    if (!(await FileAccess.exists(directoryPath))) await FileAccess.mkdir(directoryPath);
    await FileAccess.mv(sourceUri, targetPath);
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
    // A picker can return the user's original instead of a copy inside the app's container.
    const containerPath = `${Util.dirname(Dirs.DocumentDir)}/`;
    if (uri.startsWith('file://') && uri.includes(containerPath)) await removeIfExists(uri);
  },
};
