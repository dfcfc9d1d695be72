import type { DocumentPath, QuerySpec } from '@fineweight/core/common/query';
import type { Firestore, Unsubscribe } from 'firebase/firestore';
import type { RemoteData } from './remoteData';
import type { Observer } from './subscriptions';

import { useEffect, useState } from 'react';

import { useServices } from '../services';
import { subscribeToDocument, subscribeToQuery } from './subscriptions';

type Subscribe<Target, Data> = (firestore: Firestore, target: Target, observer: Observer<Data>) => Unsubscribe;

const LOADING = { status: 'loading' } as const;

/** `target` is compared by value, so callers can build it during render. */
function useSubscription<Target, Data>(subscribe: Subscribe<Target, Data>, target: Target | null): RemoteData<Data> {
  const { firestore } = useServices().backend;
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ targetJson: string; remote: RemoteData<Data> }>();
  const targetJson = target && JSON.stringify(target);

  useEffect(() => {
    if (!targetJson) return;
    function retrySubscription(): void {
      setResult(undefined);
      setAttemptCount(attemptCount + 1);
    }
    return subscribe(firestore, JSON.parse(targetJson) as Target, {
      onData: (data) => setResult({ targetJson, remote: { status: 'ready', data } }),
      onError: (error) => setResult({ targetJson, remote: { status: 'error', error, retry: retrySubscription } }),
    });
  }, [attemptCount, firestore, subscribe, targetJson]);

  return result && result.targetJson === targetJson ? result.remote : LOADING;
}

/** Follows one document. The data is null when it does not exist. A null `path` stays loading. */
export function useLiveDocument<Document>(path: DocumentPath<Document> | null): RemoteData<Document | null> {
  return useSubscription(subscribeToDocument<Document>, path);
}

/** Follows a query. A null `spec` stays loading. */
export function useLiveQuery<Document>(spec: QuerySpec<Document> | null): RemoteData<Document[]> {
  return useSubscription(subscribeToQuery<Document>, spec);
}
