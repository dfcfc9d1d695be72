import { createAiHistoryQuery, createPendingAiRequestsQuery } from '../../src/ai/queries';

export const querySamples = {
  createAiHistoryQuery: [createAiHistoryQuery('uid')],
  createPendingAiRequestsQuery: [createPendingAiRequestsQuery('uid', 0)],
};

export const unindexedFields = ['aiRequests.result', 'aiRequests.inputText', 'aiRequests.inputPhotoUrls'];
