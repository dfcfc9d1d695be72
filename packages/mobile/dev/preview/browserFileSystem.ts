import type { FileSystem } from '../../src/services/fileSystem/fileSystem';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

interface StoredEntry {
  dataUri: string;
  modifiedAt: number;
}

/** Durable files are data URIs in IndexedDB. Cache files are object URLs, which last until the page reloads. */
const storage = createAsyncStorage('fineweight-files');

async function readAsDataUri(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function readEntry(path: string): Promise<StoredEntry> {
  const text = await storage.getItem(path);
  // As on the phone, a missing file has a URI that fails when it is read.
  return text ? (JSON.parse(text) as StoredEntry) : { dataUri: 'blob:missing', modifiedAt: 0 };
}

async function getPathsUnder(path: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(path));
}

export const browserFileSystem: FileSystem = {
  getUri: async (path) => (await readEntry(path)).dataUri,
  readBase64: async (uri) => (await readAsDataUri(uri)).replace(/^[^,]*,/, ''),
  async persistFile(sourceUri, path) {
    const entry: StoredEntry = { dataUri: await readAsDataUri(sourceUri), modifiedAt: Date.now() };
    await storage.setItem(path, JSON.stringify(entry));
    URL.revokeObjectURL(sourceUri);
  },
  async listFiles(directoryPath) {
    const paths = await getPathsUnder(directoryPath);
    return Promise.all(paths.map(async (path) => ({ path, modifiedAt: (await readEntry(path)).modifiedAt })));
  },
  removePath: async (path) => storage.removeMany(await getPathsUnder(path)),
  removeCacheFile: async (uri) => URL.revokeObjectURL(uri),
};
