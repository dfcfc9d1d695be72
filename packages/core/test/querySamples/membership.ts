import {
  createLapsedUsersQuery,
  createSubscriptionReceiptsQuery,
  createUserByAccountTokenQuery,
} from '../../src/membership/queries';

export const querySamples = {
  createSubscriptionReceiptsQuery: [createSubscriptionReceiptsQuery('uid', 2)],
  createUserByAccountTokenQuery: [createUserByAccountTokenQuery('account-token')],
  createLapsedUsersQuery: [createLapsedUsersQuery(0)],
};

export const unindexedFields = ['subscriptionReceipts.purchaseId'];
