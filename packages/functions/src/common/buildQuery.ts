import type { QuerySpec } from '@fineweight/core/common/query';
import type { Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { firestore } from './firebase';

function buildQuery<Document>(spec: QuerySpec<Document>): Query<Document> {
  let query: Query = spec.isCollectionGroup ? firestore.collectionGroup(spec.path) : firestore.collection(spec.path);
  for (const [field, operator, value] of spec.filters ?? []) query = query.where(field, operator, value);
  for (const [field, direction] of spec.orderBy ?? []) query = query.orderBy(field, direction);
  if (spec.startAfter) query = query.startAfter(...spec.startAfter);
  return query.limit(spec.limit) as Query<Document>;
}

export async function runQuery<Document>(spec: QuerySpec<Document>, transaction?: Transaction): Promise<Document[]> {
  const query = buildQuery(spec);
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Calls `processDocument` for every match of `spec`, a page at a time. Each call must make its document stop matching. */
export async function drainQuery<Document>(
  spec: QuerySpec<Document>,
  processDocument: (snapshot: QueryDocumentSnapshot<Document>) => Promise<unknown>,
): Promise<void> {
  for (;;) {
    const { docs } = await buildQuery(spec).get();
    await Promise.all(docs.map((snapshot) => processDocument(snapshot)));
    if (docs.length < spec.limit) return;
  }
}
