import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { createIndexFile, getQueriedFields, INDEX_FILE_URL, loadQuerySamples } from './firestoreIndexes';

const sampleModules = await loadQuerySamples();
const indexFile = JSON.parse(readFileSync(INDEX_FILE_URL, 'utf8'));

function createIndexFileFor(query) {
  return createIndexFile([{ querySamples: { createQuery: [{ limit: 1, ...query }] } }]);
}

describe('firestore.indexes.json', () => {
  it('has samples for every declared query', () => {
    const queryModules = Object.values(import.meta.glob('../src/*/queries.ts', { eager: true }));
    const declaredNames = queryModules.flatMap(Object.keys).filter((name) => /^create\w+Query$/.test(name));
    const sampledNames = sampleModules.flatMap(({ querySamples }) => Object.keys(querySamples));
    expect(sampledNames.sort()).toEqual(declaredNames.sort());
  });

  it('covers every sampled query (regenerate it with `npm run indexes`)', () => {
    expect(indexFile).toEqual(createIndexFile(sampleModules));
  });

  it('exempts no queried field from indexing', () => {
    const queriedFields = sampleModules
      .flatMap(({ querySamples }) => Object.values(querySamples).flat())
      .flatMap(getQueriedFields);
    const exemptFields = sampleModules.flatMap(({ unindexedFields = [], ttlFields = [] }) => [
      ...unindexedFields,
      ...ttlFields,
    ]);
    expect(exemptFields.filter((field) => queriedFields.includes(field))).toEqual([]);
  });

  it('stays within the limit of 200 composite indexes', () => {
    expect(indexFile.indexes.length).toBeLessThanOrEqual(200);
  });
});

describe('createIndexFile', () => {
  it('lists matched fields before the sort field', () => {
    const { indexes } = createIndexFileFor({
      path: 'a/b/items',
      filters: [['tags', 'array-contains', 'x']],
      orderBy: [['createdAt', 'desc']],
    });
    expect(indexes).toEqual([
      {
        collectionGroup: 'items',
        queryScope: 'COLLECTION',
        fields: [
          { fieldPath: 'tags', arrayConfig: 'CONTAINS' },
          { fieldPath: 'createdAt', order: 'DESCENDING' },
        ],
      },
    ]);
  });

  it('needs no composite index for equality filters alone', () => {
    const { indexes } = createIndexFileFor({
      path: 'items',
      filters: [
        ['a', '==', 1],
        ['b', '==', 2],
      ],
    });
    expect(indexes).toEqual([]);
  });

  it('adds collection group scope to a field that a collection group query filters', () => {
    const { fieldOverrides } = createIndexFileFor({
      path: 'items',
      isCollectionGroup: true,
      filters: [['a', '==', 1]],
    });
    expect(fieldOverrides[0].indexes).toContainEqual({ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' });
  });
});
