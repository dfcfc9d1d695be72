import { DOCUMENT_ID_FIELD } from '../src/common/query';

// As in Firestore, a range filter never matches null.
const OPERATORS = {
  '==': (value, operand) => value === operand,
  '<=': (value, operand) => value !== null && value <= operand,
  '>=': (value, operand) => value !== null && value >= operand,
  in: (value, operand) => operand.includes(value),
  'array-contains': (value, operand) => value.includes(operand),
};

function comparePositions(a, b, orderBy) {
  const index = a.findIndex((value, valueIndex) => value !== b[valueIndex]);
  if (index < 0) return 0;
  return (a[index] < b[index] ? -1 : 1) * (orderBy[index][1] === 'asc' ? 1 : -1);
}

/** Evaluates a `QuerySpec` over documents in memory, with Firestore's semantics. */
export function runMemoryQuery(documents, { filters = [], orderBy = [], startAfter, limit }) {
  const getPosition = (document) => orderBy.map(([field]) => document[field === DOCUMENT_ID_FIELD ? 'id' : field]);
  return documents
    .filter((document) => filters.every(([field, operator, operand]) => OPERATORS[operator](document[field], operand)))
    .filter((document) => !startAfter || comparePositions(getPosition(document), startAfter, orderBy) > 0)
    .sort((a, b) => comparePositions(getPosition(a), getPosition(b), orderBy))
    .slice(0, limit);
}
