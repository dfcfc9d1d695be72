import type { UidFieldName } from '../../src/account/queries';

import {
  createAllConversationsQuery,
  createDuePurgesQuery,
  createUidFieldQuery,
  UID_FIELDS,
} from '../../src/account/queries';

export const querySamples = {
  createUidFieldQuery: (Object.keys(UID_FIELDS) as UidFieldName[]).map((name) => createUidFieldQuery(name, 'uid')),
  createAllConversationsQuery: [createAllConversationsQuery('uid', 'conversationId')],
  createDuePurgesQuery: [createDuePurgesQuery(0)],
};
