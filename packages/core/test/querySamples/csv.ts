import {
  createHoldingExportQuery,
  createImportedHoldingsQuery,
  createRecentImportsQuery,
  createSaleExportQuery,
} from '../../src/csv/queries';

export const querySamples = {
  createRecentImportsQuery: [createRecentImportsQuery('uid')],
  createImportedHoldingsQuery: [createImportedHoldingsQuery('uid', 'importId')],
  createHoldingExportQuery: [createHoldingExportQuery('uid', null)],
  createSaleExportQuery: [createSaleExportQuery('uid', null)],
};

export const unindexedFields = ['holdings.importKey'];
