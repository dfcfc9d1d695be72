import type { EpochMs } from '../common/time';
import type { HoldingFieldName, HoldingFields, HoldingRecord } from './holding';

import { z } from 'zod';

import { idSchema } from '../common/id';
import { HOLDING_FIELD_NAMES, holdingFieldsSchema } from './holding';

const mutationBaseSchema = z.object({ id: idSchema, holdingId: idSchema, updatedAt: z.int().positive() });

export const holdingMutationSchema = z.discriminatedUnion('type', [
  mutationBaseSchema.extend({ type: z.literal('create'), fields: holdingFieldsSchema }),
  mutationBaseSchema.extend({ type: z.literal('update'), fields: holdingFieldsSchema.partial() }),
  mutationBaseSchema.extend({ type: z.literal('delete') }),
]);
export type HoldingMutation = z.infer<typeof holdingMutationSchema>;

export type MutationRejection = 'limitReached' | 'invalid';
export type MutationStatus = 'applied' | 'superseded' | MutationRejection;

export interface MutationOutcome {
  status: MutationStatus;
  /** The record to write, or null when nothing changes. The writer assigns its `revision`. */
  record: HoldingRecord | null;
}

/** Fields that only make sense together. Merging one device's weight with another's unit would be wrong. */
const COUPLED_FIELD_NAMES: HoldingFieldName[][] = [
  ['unitWeight', 'weightUnit', 'purity'],
  ['quantity', 'totalCost', 'costCurrency'],
];

function pickFields(fields: Partial<HoldingFields>, fieldNames: HoldingFieldName[]): Partial<HoldingFields> {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, fields[fieldName]]));
}

/** Returns the fields of `edited` that differ from `original`, together with the fields coupled to them. */
export function getChangedFields(original: HoldingFields, edited: HoldingFields): Partial<HoldingFields> {
  const changedNames = HOLDING_FIELD_NAMES.filter(
    (name) => JSON.stringify(original[name]) !== JSON.stringify(edited[name]),
  );
  const coupledNames = COUPLED_FIELD_NAMES.filter((group) => group.some((name) => changedNames.includes(name)));
  return pickFields(edited, [...changedNames, ...coupledNames.flat()]);
}

export function createHoldingRecord(id: string, fields: HoldingFields, createdAt: EpochMs): HoldingRecord {
  return { ...fields, id, createdAt, updatedAt: createdAt, isDeleted: false, fieldUpdatedAt: {}, revision: 0 };
}

/** Writes each of `fields` that has no newer edit. The status is `superseded` when any field has one. */
export function mergeHoldingFields(
  record: HoldingRecord,
  fields: Partial<HoldingFields>,
  updatedAt: EpochMs,
): MutationOutcome {
  // An edit older than the deletion is merged into the tombstone, in case a newer edit restores the holding.
  const isDeleted = record.isDeleted && (record.isSoldOut === true || updatedAt < record.updatedAt);
  const editedNames = HOLDING_FIELD_NAMES.filter((name) => fields[name] !== undefined);
  const newestNames = editedNames.filter((name) => updatedAt >= (record.fieldUpdatedAt[name] ?? record.createdAt));
  const status = newestNames.length === editedNames.length && !isDeleted ? 'applied' : 'superseded';
  if (newestNames.length === 0) return { status, record: null };

  return {
    status,
    record: {
      ...record,
      ...pickFields(fields, newestNames),
      isDeleted,
      updatedAt: Math.max(record.updatedAt, updatedAt),
      fieldUpdatedAt: { ...record.fieldUpdatedAt, ...Object.fromEntries(newestNames.map((name) => [name, updatedAt])) },
    },
  };
}

/** Resolves one mutation against the stored record by last write wins. Plan limits are the caller's concern. */
export function applyHoldingMutation(record: HoldingRecord | undefined, mutation: HoldingMutation): MutationOutcome {
  const { updatedAt } = mutation;
  switch (mutation.type) {
    case 'create':
      if (record) return { status: 'superseded', record: null };
      return { status: 'applied', record: createHoldingRecord(mutation.holdingId, mutation.fields, updatedAt) };
    case 'update':
      return record ? mergeHoldingFields(record, mutation.fields, updatedAt) : { status: 'invalid', record: null };
    case 'delete':
      if (!record) return { status: 'applied', record: null };
      if (updatedAt < record.updatedAt) return { status: record.isDeleted ? 'applied' : 'superseded', record: null };
      return { status: 'applied', record: { ...record, isDeleted: true, updatedAt } };
  }
}
