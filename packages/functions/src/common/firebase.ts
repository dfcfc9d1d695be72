import type { DocumentPath } from '@fineweight/core/common/query';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const app = initializeApp();

export const auth = getAuth(app);
export const firestore = getFirestore(app);

export function getReference<Document>(path: DocumentPath<Document>): DocumentReference<Document> {
  return firestore.doc(path) as DocumentReference<Document>;
}

/** Reads one document, inside `transaction` when it is given. Returns undefined when it does not exist. */
export async function readDocument<Document>(
  path: DocumentPath<Document>,
  transaction?: Transaction,
): Promise<Document | undefined> {
  const reference = getReference(path);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data();
}

/** Reads several documents in one round trip and returns those that exist. */
export async function readDocuments<Document>(
  paths: DocumentPath<Document>[],
  transaction?: Transaction,
): Promise<Document[]> {
  if (paths.length === 0) return [];
  const snapshots = await (transaction ?? firestore).getAll(...paths.map((path) => firestore.doc(path)));
  return snapshots.filter((snapshot) => snapshot.exists).map((snapshot) => snapshot.data() as Document);
}
