import type { ErrorCode } from '@fineweight/core/common/appError';

import { getErrorCode } from '@fineweight/core/common/appError';

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  offline: "You're offline. Check your connection and try again.",
  unexpected: 'Something went wrong. Check your connection and try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  onboardingRequired: 'Finish setting up your account first.',
  accountSuspended: 'Your account is suspended.',
  accountDeleted: 'This account has been deleted.',
  recentSignInRequired: "Sign in again to confirm it's you.",
  forbidden: "You don't have access to this.",
  invalidRequest: "Some details aren't valid. Check them and try again.",
  notFound: 'This is no longer available.',
  conflict: 'This changed in the meantime. Take another look and try again.',
  rateLimited: "That's too many attempts for now. Wait a little and try again.",
  invalidCredentials: "That email and password don't match.",
  emailInUse: 'An account with this email already exists. Sign in instead.',
  weakPassword: 'Choose a stronger password.',
  otherSignInMethod: 'This email is registered with a different sign-in method.',
  premiumRequired: 'This is part of Premium.',
  holdingLimitReached: "You've reached your plan's holding limit.",
  listingLimitReached: "You've reached your plan's limit of active listings. End one to list another.",
  aiLimitReached: "You've used all your AI requests for this period.",
  alertLimitReached: "You've reached the limit of price alerts. Delete one to add another.",
  wishLimitReached: 'Your wish list is full. Remove an entry to add another.',
  savedReplyLimitReached: "You've reached the limit of saved replies. Delete one to add another.",
  uploadLimitReached: "You've reached today's photo limit. Try again tomorrow.",
  receiptInvalid: "The store couldn't confirm this purchase.",
  receiptExpired: 'This subscription has ended.',
  receiptOfOtherAccount: 'This subscription belongs to another Fineweight account.',
  storeUnavailable: "The store isn't available right now. Try again later.",
  photoUnreadable: "That file isn't a photo we can read. Choose another.",
  photoTooLarge: 'That photo is too large. Choose a smaller one.',
  photoUnavailable: 'One of the photos is no longer available. Remove it and add it again.',
  priceUnavailable: "Prices aren't available right now. Try again in a few minutes.",
  listingUnavailable: 'This listing is no longer available.',
  listingReserved: 'An offer on this listing has already been accepted.',
  offerUnavailable: 'This offer is no longer open.',
  recipientUnavailable: "You can't message this member.",
  dealerUnavailable: "This dealer isn't taking quote requests.",
  quoteClosed: 'This quote request is closed.',
  postUnavailable: 'This post is no longer available.',
  aiUnavailable: 'AI tools are unavailable right now.',
  aiTimeout: "That took too long, and it wasn't counted. Try again.",
  aiBusy: "The AI service is busy. This wasn't counted, so try again in a moment.",
  aiRefused: "The AI couldn't help with that, and it wasn't counted. Try another photo or description.",
  aiFailed: "The AI gave no usable answer, and it wasn't counted. Try again.",
  saleQuantityExceeded: "That's more pieces than this holding has.",
  holdingNotSynced: "This holding hasn't synced yet. Try again in a moment.",
};

/** The only mapping from an error to the text that users see. */
export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}
