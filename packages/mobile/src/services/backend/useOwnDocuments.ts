import type { DocumentPath } from '@fineweight/core/common/query';
import type { DocumentData, DocumentReference } from 'firebase/firestore';

import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { useStore } from 'jotai';
import { useMemo } from 'react';

import { AppError } from '@fineweight/core/common/appError';
import { isOnlineAtom } from '../connectivity/isOnline';
import { useServices } from '../services';
import { throwAppError } from './toAppError';

export interface OwnDocumentWriter {
  /** Creates the document, or merges `fields` into it. */
  saveDocument<Document extends DocumentData>(
    path: DocumentPath<Document>,
    fields: Partial<NoInfer<Document>>,
  ): Promise<void>;
  deleteDocument(path: string): Promise<void>;
}

/**
 * Writes the documents that the rules let the user write directly. Firestore leaves an offline write pending
 * and forgets it on restart, so these reject with `offline` instead of waiting.
 */
export function useOwnDocuments(): OwnDocumentWriter {
  const { firestore } = useServices().backend;
  const store = useStore();

  return useMemo(() => {
    function writeWhileOnline(path: string, write: (reference: DocumentReference) => Promise<void>): Promise<void> {
      return new Promise((resolve, reject) => {
        const rejectAsOffline = (): void => reject(new AppError('offline', `Writing ${path} needs a connection.`));
        if (!store.get(isOnlineAtom)) return rejectAsOffline();
        const unsubscribe = store.sub(isOnlineAtom, rejectAsOffline);
        write(doc(firestore, path)).catch(throwAppError).then(resolve, reject).finally(unsubscribe);
      });
    }

    return {
      saveDocument: (path, fields) => writeWhileOnline(path, (reference) => setDoc(reference, fields, { merge: true })),
      deleteDocument: (path) => writeWhileOnline(path, deleteDoc),
    };
  }, [firestore, store]);
}
