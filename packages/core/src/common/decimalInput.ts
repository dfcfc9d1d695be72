import { z } from 'zod';

export type DecimalSeparator = '.' | ',';

/** `money` never has three decimal places, so "19,000" is unambiguous. A `measure` such as "7,988" g can. */
export type DecimalInputKind = 'money' | 'measure';

const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DOT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

/**
 * Converts typed text to a decimal string, accepting either separator. Returns null when the text has two
 * readings. Text that is not a number is returned for the field's schema to refuse.
 */
export function normalizeDecimalInput(
  input: string,
  kind: DecimalInputKind,
  localeSeparator: DecimalSeparator,
): string | null {
  const text = input.replace(/\s/g, '');
  const singleSeparator = SINGLE_GROUP_PATTERN.exec(text)?.[1];
  if (singleSeparator === localeSeparator) return text.replace(',', '.');
  if (singleSeparator && kind === 'measure') return null;

  let digits = text;
  if (COMMA_GROUPED_PATTERN.test(text)) digits = text.replaceAll(',', '');
  else if (DOT_GROUPED_PATTERN.test(text)) digits = text.replaceAll('.', '');
  return digits.replace(',', '.').replace(/^\./, '0.').replace(/\.$/, '');
}

/** The first stage of a form field: pipe it into the stored field's schema. */
export function createDecimalInputSchema(
  kind: DecimalInputKind,
  localeSeparator: DecimalSeparator,
): z.ZodType<string, string> {
  return z.string().transform((input, context) => {
    const decimalString = normalizeDecimalInput(input, kind, localeSeparator);
    if (decimalString !== null) return decimalString;
    context.addIssue(`Write ${input.replace(/[.,]/, '')} or ${input.replace(/[.,]/, localeSeparator)}.`);
    return z.NEVER;
  });
}

/** The inverse of `normalizeDecimalInput`, for prefilling a field. */
export function toDecimalInput(decimalString: string, localeSeparator: DecimalSeparator): string {
  return decimalString.replace('.', localeSeparator);
}

/** Text that is not a whole number becomes NaN, which the next schema in the pipe refuses. */
export const integerInputSchema = z.string().transform((input) => (/^\d+$/.test(input.trim()) ? Number(input) : NaN));

/** Makes a form field optional: blank text becomes null. */
export function allowBlankInput<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((input) => input.trim() || null)
    .pipe(schema.nullable());
}
