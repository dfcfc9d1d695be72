import type { FirebaseOptions } from 'firebase/app';
import type { Auth, Persistence } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The base URL of the Cloud Functions, without a trailing slash. */
  functionsUrl: string;
}

export function createBackend(
  firebaseOptions: FirebaseOptions,
  functionsUrl: string,
  persistence: Persistence,
): Backend {
  const app = initializeApp(firebaseOptions);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    functionsUrl,
  };
}
