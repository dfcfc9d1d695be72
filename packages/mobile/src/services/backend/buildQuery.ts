import type { QuerySpec } from '@fineweight/core/common/query';
import type { DocumentSnapshot, Firestore, Query } from 'firebase/firestore';

import { collection, collectionGroup, limit, orderBy, query, startAfter, where } from 'firebase/firestore';

/** `afterDocument` continues a previous page of the same query. */
export function buildQuery<Document>(
  firestore: Firestore,
  spec: QuerySpec<Document>,
  afterDocument?: DocumentSnapshot<Document> | null,
): Query<Document> {
  const source = spec.isCollectionGroup ? collectionGroup(firestore, spec.path) : collection(firestore, spec.path);
  const cursor = afterDocument ? [afterDocument] : spec.startAfter;
  return query(
    source,
    ...(spec.filters ?? []).map((filter) => where(...filter)),
    ...(spec.orderBy ?? []).map((order) => orderBy(...order)),
    ...(cursor ? [startAfter(...cursor)] : []),
    limit(spec.limit),
  ) as Query<Document>;
}
