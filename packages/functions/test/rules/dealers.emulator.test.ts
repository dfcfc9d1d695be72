import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, it } from 'vitest';

import { getDealerPath } from '@fineweight/core/dealers/dealer';
import { getDealerApplicationPath } from '@fineweight/core/dealers/dealerApplication';
import {
  createDealerApplicationsQuery,
  createDealerDirectoryQuery,
  createQuoteRequestsQuery,
} from '@fineweight/core/dealers/queries';
import { getQuoteRequestPath } from '@fineweight/core/dealers/quote';
import { createTestApplication, createTestQuote } from '@fineweight/core/test/dealerFixtures';
import { storeDealerApplication } from '../../dev/storeDealerApplication';
import { getReference } from '../../src/common/firebase';
import { createTestUser } from '../users';
import { connectAs, runQueryAs } from './rulesEnvironment';

const callers = {
  dealer: await createTestUser({ role: 'dealer' }),
  requester: await createTestUser(),
  stranger: await createTestUser(),
  admin: await createTestUser({ role: 'admin' }),
  signedOut: null,
};
const { dealer, requester } = callers;
const quote = createTestQuote({ dealerId: dealer, requesterId: requester });
await storeDealerApplication(createTestApplication({ id: dealer, status: 'verified' }));
await getReference(getQuoteRequestPath(quote.id)).set(quote);

const MEMBERS = ['dealer', 'requester', 'stranger', 'admin'];

function testReaders(readers, read) {
  for (const [name, uid] of Object.entries(callers)) {
    if (readers.includes(name)) it(`is allowed for ${name}`, () => assertSucceeds(read(uid)));
    else it(`is refused for ${name}`, () => assertFails(read(uid)));
  }
}

describe.each([
  ['a directory entry', getDealerPath(dealer), MEMBERS],
  ['an application', getDealerApplicationPath(dealer), ['dealer', 'admin']],
  ['a quote request', getQuoteRequestPath(quote.id), ['dealer', 'requester']],
])('%s', (_, path, readers) => {
  describe('read', () => testReaders(readers, (uid) => connectAs(uid).doc(path).get()));

  it.each(['dealer', 'admin'])('is not writable by %s', async (name) => {
    await assertFails(connectAs(callers[name]).doc(path).update({ status: 'verified' }));
  });
});

describe.each([
  ['the directory', createDealerDirectoryQuery({ searchText: 'lantern', specialty: null }), MEMBERS],
  ['applications', createDealerApplicationsQuery(['pending']), ['admin']],
  ["a dealer's requests", createQuoteRequestsQuery(dealer, 'dealerId'), ['dealer']],
  ["a requester's quotes", createQuoteRequestsQuery(requester, 'requesterId'), ['requester']],
])('the query of %s', (_, query, readers) => testReaders(readers, (uid) => runQueryAs(uid, query)));
