export const ERROR_CODES = [
  // Transport and access
  'offline',
  'unexpected',
  'unauthenticated',
  'onboardingRequired',
  'accountSuspended',
  'accountDeleted',
  'recentSignInRequired',
  'forbidden',
  'invalidRequest',
  'notFound',
  'conflict',
  'rateLimited',
  // Sign-in
  'invalidCredentials',
  'emailInUse',
  'weakPassword',
  'otherSignInMethod',
  // Plans and limits
  'premiumRequired',
  'holdingLimitReached',
  'listingLimitReached',
  'aiLimitReached',
  'alertLimitReached',
  'wishLimitReached',
  'savedReplyLimitReached',
  'uploadLimitReached',
  // Purchases
  'receiptInvalid',
  'receiptExpired',
  'receiptOfOtherAccount',
  'storeUnavailable',
  // Photos
  'photoUnreadable',
  'photoTooLarge',
  'photoUnavailable',
  // Trading
  'priceUnavailable',
  'listingUnavailable',
  'listingReserved',
  'offerUnavailable',
  'recipientUnavailable',
  'dealerUnavailable',
  'quoteClosed',
  'postUnavailable',
  // AI
  'aiUnavailable',
  'aiTimeout',
  'aiBusy',
  'aiRefused',
  'aiFailed',
  // Sales
  'saleQuantityExceeded',
  'holdingNotSynced',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** An expected failure. `message` is for developers; the app maps `code` to the text that users see. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
