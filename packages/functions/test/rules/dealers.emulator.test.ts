import { expect, it } from 'vitest';

import {
  createDealerApplicationsQuery,
  createDealerDirectoryQuery,
  createQuoteRequestsQuery,
} from '@fineweight/core/dealers/queries';
import { createTestUser } from '../users';
import { getAllowedCallers, runQueryAs } from './rulesEnvironment';

const [dealer, requester, admin] = await Promise.all([
  createTestUser({ role: 'dealer' }),
  createTestUser(),
  createTestUser({ role: 'admin' }),
]);
const callers = { dealer, requester, admin, signedOut: null };

it.each([
  [
    'the directory',
    ['dealer', 'requester', 'admin'],
    createDealerDirectoryQuery({ searchText: 'lantern', specialty: null }),
  ],
  ['applications', ['admin'], createDealerApplicationsQuery(['pending'])],
  ["a dealer's requests", ['dealer'], createQuoteRequestsQuery(dealer, 'dealerId')],
  ["a requester's quotes", ['requester'], createQuoteRequestsQuery(requester, 'requesterId')],
])('allows the query of %s for %j', async (_description, readers, query) => {
  expect(await getAllowedCallers(callers, (uid) => runQueryAs(uid, query))).toEqual(readers);
});
