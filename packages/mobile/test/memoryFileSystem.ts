/** A `FileSystem` for tests. `files` maps each URI to its content and modification time. */
export function createMemoryFileSystem() {
  const files = new Map();
  const toUri = (path) => `file:///documents/${path}`;
  const getUrisUnder = (path) => [...files.keys()].filter((uri) => uri.startsWith(toUri(path)));
  return {
    files,
    getUri: async (path) => toUri(path),
    async readBase64(uri) {
      if (!files.has(uri)) throw new Error(`File ${uri} does not exist.`);
      return files.get(uri).content;
    },
    async persistFile(sourceUri, path) {
      files.set(toUri(path), { content: files.get(sourceUri)?.content, modifiedAt: Date.now() });
      files.delete(sourceUri);
    },
    listFiles: async (path) =>
      getUrisUnder(path).map((uri) => ({ path: uri.replace(toUri(''), ''), modifiedAt: files.get(uri).modifiedAt })),
    removePath: async (path) => getUrisUnder(path).forEach((uri) => files.delete(uri)),
    removeCacheFile: async (uri) => void files.delete(uri),
  };
}
