import type { QuerySpec } from '../src/common/query';

import { readdirSync } from 'node:fs';

import { DOCUMENT_ID_FIELD } from '../src/common/query';

/** The exports of a file in `test/querySamples/`. Fields are written as `collectionId.fieldPath`. */
export interface QuerySampleModule {
  /** For each function in the feature's `queries.ts`, one query of every shape that it can return. */
  querySamples: Record<string, QuerySpec<unknown>[]>;
  unindexedFields?: string[];
  ttlFields?: string[];
}

type IndexMode = { order: 'ASCENDING' | 'DESCENDING' } | { arrayConfig: 'CONTAINS' };
type IndexField = { fieldPath: string } & IndexMode;

interface CompositeIndex {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  fields: IndexField[];
}

interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  ttl?: boolean;
  indexes: (IndexMode & Pick<CompositeIndex, 'queryScope'>)[];
}

export interface IndexFile {
  indexes: CompositeIndex[];
  fieldOverrides: FieldOverride[];
}

export const INDEX_FILE_URL = new URL('../../../firestore.indexes.json', import.meta.url);

const SAMPLES_DIRECTORY_URL = new URL('../test/querySamples/', import.meta.url);
const INDEX_MODES: IndexMode[] = [{ order: 'ASCENDING' }, { order: 'DESCENDING' }, { arrayConfig: 'CONTAINS' }];

export function loadQuerySamples(): Promise<QuerySampleModule[]> {
  const fileNames = readdirSync(SAMPLES_DIRECTORY_URL).sort();
  return Promise.all(fileNames.map((fileName) => import(new URL(fileName, SAMPLES_DIRECTORY_URL).href)));
}

function getCollectionId({ path }: QuerySpec<unknown>): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Firestore sorts by `orderBy`, then by any other range field in the direction of the last order. */
function getSortFields({ filters = [], orderBy = [] }: QuerySpec<unknown>): IndexField[] {
  const directions = new Map(orderBy);
  const lastDirection = orderBy.at(-1)?.[1] ?? 'asc';
  const rangeFields = filters.filter(([, operator]) => /^[<>]/.test(operator)).map(([field]) => field);
  for (const field of rangeFields.sort()) directions.set(field, directions.get(field) ?? lastDirection);

  // Every index ends with the document id in the direction of its last field.
  const idDirection = directions.get(DOCUMENT_ID_FIELD);
  directions.delete(DOCUMENT_ID_FIELD);
  const impliedIdDirection = [...directions.values()].at(-1) ?? 'asc';
  if (idDirection && idDirection !== impliedIdDirection) directions.set(DOCUMENT_ID_FIELD, idDirection);

  return [...directions].map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
  }));
}

function getMatchFields({ filters = [] }: QuerySpec<unknown>): IndexField[] {
  return filters
    .filter(([, operator]) => !/^[<>]/.test(operator))
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([fieldPath, operator]) =>
      operator.startsWith('array') ? { fieldPath, arrayConfig: 'CONTAINS' } : { fieldPath, order: 'ASCENDING' },
    );
}

/** Returns `collectionId.fieldPath` for each field that the query filters or sorts by. */
export function getQueriedFields(query: QuerySpec<unknown>): string[] {
  return [...getMatchFields(query), ...getSortFields(query)].map(
    ({ fieldPath }) => `${getCollectionId(query)}.${fieldPath}`,
  );
}

function createFieldOverride(qualifiedField: string, settings: Pick<FieldOverride, 'indexes' | 'ttl'>): FieldOverride {
  const [collectionGroup = '', ...fieldSegments] = qualifiedField.split('.');
  return { collectionGroup, fieldPath: fieldSegments.join('.'), ...settings };
}

function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [JSON.stringify(item), item])).values()];
}

/**
 * Derives the indexes that the queries need. A query that sorts and involves several fields needs a composite
 * index. Any other is served by single-field indexes, which are automatic except for collection groups.
 */
export function createIndexFile(modules: QuerySampleModule[]): IndexFile {
  const indexes: CompositeIndex[] = [];
  const collectionGroupFields: string[] = [];

  for (const query of modules.flatMap(({ querySamples }) => Object.values(querySamples).flat())) {
    const sortFields = getSortFields(query);
    const fields = [...getMatchFields(query), ...sortFields];
    if (sortFields.length > 0 && fields.length > 1) {
      const queryScope = query.isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
      indexes.push({ collectionGroup: getCollectionId(query), queryScope, fields });
    } else if (query.isCollectionGroup) {
      collectionGroupFields.push(...getQueriedFields(query));
    }
  }

  const everyIndex = INDEX_MODES.flatMap((mode): FieldOverride['indexes'] => [
    { ...mode, queryScope: 'COLLECTION' },
    { ...mode, queryScope: 'COLLECTION_GROUP' },
  ]);
  const fieldOverrides = [
    ...collectionGroupFields.map((field) => createFieldOverride(field, { indexes: everyIndex })),
    ...modules
      .flatMap(({ unindexedFields = [] }) => unindexedFields)
      .map((field) => createFieldOverride(field, { indexes: [] })),
    ...modules
      .flatMap(({ ttlFields = [] }) => ttlFields)
      .map((field) => createFieldOverride(field, { ttl: true, indexes: [] })),
  ];
  return { indexes: removeDuplicates(indexes), fieldOverrides: removeDuplicates(fieldOverrides) };
}
