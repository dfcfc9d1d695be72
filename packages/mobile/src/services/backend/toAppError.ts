import type { ErrorCode } from '@fineweight/core/common/appError';

import { AppError, ERROR_CODES } from '@fineweight/core/common/appError';

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/network-request-failed': 'offline',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/user-mismatch': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/account-exists-with-different-credential': 'otherSignInMethod',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'accountSuspended',
  'auth/requires-recent-login': 'recentSignInRequired',
  'functions/unauthenticated': 'unauthenticated',
  'permission-denied': 'forbidden',
  unavailable: 'offline',
};

interface FirebaseErrorFields {
  code?: string;
  /** A callable's `AppError` code. */
  details?: { code?: string };
}

/** Converts an error from Auth, Firestore or a callable. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const { code = '', details } = (error ?? {}) as FirebaseErrorFields;
  const errorCode = ERROR_CODES.find((knownCode) => knownCode === details?.code) ?? ERROR_CODE_BY_FIREBASE_CODE[code];
  return new AppError(errorCode ?? 'unexpected', String(error), { cause: error });
}

export function throwAppError(error: unknown): never {
  throw toAppError(error);
}
