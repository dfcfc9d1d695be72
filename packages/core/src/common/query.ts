export type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';
export type QueryFilter = [field: string, operator: FilterOperator, value: unknown];
export type QueryOrder = [field: string, direction: 'asc' | 'desc'];

/** The field path that orders by document id. */
export const DOCUMENT_ID_FIELD = '__name__';

/**
 * A Firestore query as data. The app and the server run only queries declared in a feature's `queries.ts`,
 * which lets a test prove that each one has an index.
 */
export interface QuerySpec<Document> {
  /** A collection path, or a collection id when `isCollectionGroup` is set. */
  path: string;
  isCollectionGroup?: boolean;
  filters?: QueryFilter[];
  orderBy?: QueryOrder[];
  /** One value for each `orderBy` entry. */
  startAfter?: unknown[];
  limit: number;
  /** Never set. It carries the document type. */
  document?: Document;
}

/** A document path that carries the document's type. */
export type DocumentPath<Document> = string & { readonly document?: Document };
