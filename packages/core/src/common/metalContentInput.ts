import type { z } from 'zod';
import type { DecimalSeparator } from './decimalInput';
import type { MetalContent, WeightUnit } from './weight';

import { createDecimalInputSchema, integerInputSchema, toDecimalInput } from './decimalInput';
import { metalContentSchema } from './weight';

/** `MetalContent` as typed in a form. */
export interface MetalContentInput {
  quantity: string;
  unitWeight: string;
  weightUnit: WeightUnit;
  purity: string;
}

type MetalContentInputShape = { [Name in keyof MetalContent]: z.ZodType<MetalContent[Name], MetalContentInput[Name]> };

export function createMetalContentInputShape(separator: DecimalSeparator): MetalContentInputShape {
  const { shape } = metalContentSchema;
  const measureSchema = createDecimalInputSchema('measure', separator);
  return {
    quantity: integerInputSchema.pipe(shape.quantity),
    unitWeight: measureSchema.pipe(shape.unitWeight),
    weightUnit: shape.weightUnit,
    purity: measureSchema.pipe(shape.purity),
  };
}

export function toMetalContentInput(content: Partial<MetalContent>, separator: DecimalSeparator): MetalContentInput {
  return {
    quantity: String(content.quantity ?? 1),
    unitWeight: toDecimalInput(content.unitWeight ?? '', separator),
    weightUnit: content.weightUnit ?? 'ozt',
    purity: toDecimalInput(content.purity ?? '', separator),
  };
}
