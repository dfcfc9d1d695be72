import { createExpiredNewsQuery, createLatestNewsQuery } from '../../src/news/queries';

export const querySamples = {
  createLatestNewsQuery: [createLatestNewsQuery()],
  createExpiredNewsQuery: [createExpiredNewsQuery(0)],
};

export const unindexedFields = ['newsItems.title', 'newsItems.summary', 'newsItems.url'];
