import { firestore } from '../../src/common/firebase';

async function readDocumentsBelow(parent) {
  // Unlike a query, `listDocuments` includes a missing document that has subcollections.
  const collections = await parent.listCollections();
  const references = (await Promise.all(collections.map((collection) => collection.listDocuments()))).flat();
  const groups = await Promise.all(
    references.map(async (reference) => {
      const [snapshot, descendants] = await Promise.all([reference.get(), readDocumentsBelow(reference)]);
      const { path, parent: collection } = reference;
      return snapshot.exists
        ? [{ path, collectionId: collection.id, data: snapshot.data() }, ...descendants]
        : descendants;
    }),
  );
  return groups.flat();
}

/** Returns every document in the database as `{ path, collectionId, data }`. */
export function readDatabase() {
  return readDocumentsBelow(firestore);
}

/** True when the document's path or any of its values contains `text`, in any letter case. */
export function mentionsText({ path, data }, text) {
  return `${path} ${JSON.stringify(data)}`.toLowerCase().includes(text.toLowerCase());
}
