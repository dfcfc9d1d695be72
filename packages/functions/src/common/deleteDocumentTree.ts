import { firestore } from './firebase';

/**
 * Deletes a document with all its subcollections. The document goes last and only if they are gone, so a caller that
 * finds it by query can resume after a failure.
 */
export async function deleteDocumentTree(path: string): Promise<void> {
  const reference = firestore.doc(path);
  for (const collection of await reference.listCollections()) await firestore.recursiveDelete(collection);
  await reference.delete();
}
