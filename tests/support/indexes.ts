import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

function isExempt(collection, field) {
  return fieldOverrides.some(
    (override) =>
      override.collectionGroup === collection &&
      `${field}.`.startsWith(`${override.fieldPath}.`) &&
      override.indexes.length === 0,
  );
}

function serves({ fieldPath, arrayConfig }, [field, operator]) {
  const operators = arrayConfig ? ['array-contains'] : ['==', 'in'];
  return fieldPath === field && operators.includes(operator);
}

/** Whether Firestore could answer the list. It merges indexes that end in the same order. */
export function isIndexed({ collection, where = [], orderBy: [sortField, direction] }) {
  const filters = where.filter(([field]) => field !== sortField);
  if (filters.length === 0) return !isExempt(collection, sortField);

  const ending = { fieldPath: sortField, order: ORDERS[direction] };
  const usableFields = indexes
    .filter((index) => index.collectionGroup === collection && index.queryScope === 'COLLECTION')
    .filter(({ fields }) => isDeepStrictEqual(fields.at(-1), ending))
    .map(({ fields }) => fields.slice(0, -1))
    .filter((fields) => fields.every((field) => filters.some((filter) => serves(field, filter))))
    .flat();
  return filters.every((filter) => usableFields.some((field) => serves(field, filter)));
}
