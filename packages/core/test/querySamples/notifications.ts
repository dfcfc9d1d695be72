import { createNotificationsQuery, createUnreadNotificationsQuery } from '../../src/notifications/queries';

export const querySamples = {
  createNotificationsQuery: [createNotificationsQuery('uid')],
  createUnreadNotificationsQuery: [createUnreadNotificationsQuery('uid')],
};

export const unindexedFields = ['notifications.title', 'notifications.body', 'notifications.link'];

export const ttlFields = ['notifications.expireAt'];
