import {
  createDealerApplicationsQuery,
  createDealerDirectoryQuery,
  createQuoteRequestsQuery,
} from '../../src/dealers/queries';

export const querySamples = {
  createDealerDirectoryQuery: [
    createDealerDirectoryQuery({ searchText: '', specialty: null }),
    createDealerDirectoryQuery({ searchText: '', specialty: 'gold' }),
    createDealerDirectoryQuery({ searchText: 'harbor', specialty: 'gold' }),
  ],
  createDealerApplicationsQuery: [createDealerApplicationsQuery(['pending'])],
  createQuoteRequestsQuery: [
    createQuoteRequestsQuery('uid', 'requesterId'),
    createQuoteRequestsQuery('uid', 'dealerId'),
  ],
};

export const unindexedFields = [
  'dealers.description',
  'dealerApplications.description',
  'quoteRequests.items',
  'quoteRequests.answer',
];
