import type { AppError } from '@fineweight/core/common/appError';
import type { DocumentPath, QuerySpec } from '@fineweight/core/common/query';
import type { Firestore, Unsubscribe } from 'firebase/firestore';

import { doc, onSnapshot } from 'firebase/firestore';

import { buildQuery } from './buildQuery';
import { toAppError } from './toAppError';

export interface Observer<Data> {
  onData: (data: Data) => void;
  onError: (error: AppError) => void;
}

// Offline, Firestore reports an empty snapshot from its cache and no error. These subscriptions pass on only
// snapshots that the server has confirmed, and metadata changes signal that confirmation.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Reports null when the document does not exist. */
export function subscribeToDocument<Document>(
  firestore: Firestore,
  path: DocumentPath<Document>,
  { onData, onError }: Observer<Document | null>,
): Unsubscribe {
  return onSnapshot(doc(firestore, path), LISTEN_OPTIONS, {
    next(snapshot) {
      if (!snapshot.metadata.fromCache) onData((snapshot.data() as Document | undefined) ?? null);
    },
    error: (error) => onError(toAppError(error)),
  });
}

export function subscribeToQuery<Document>(
  firestore: Firestore,
  spec: QuerySpec<Document>,
  { onData, onError }: Observer<Document[]>,
): Unsubscribe {
  return onSnapshot(buildQuery(firestore, spec), LISTEN_OPTIONS, {
    next(snapshot) {
      if (!snapshot.metadata.fromCache) onData(snapshot.docs.map((document) => document.data()));
    },
    error: (error) => onError(toAppError(error)),
  });
}
