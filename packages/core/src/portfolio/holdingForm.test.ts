import { describe, expect, it } from 'vitest';

import { createTestHoldingFields } from '../../test/fixtures';
import { createHoldingFormSchema, toHoldingFormValues } from './holdingForm';
import { getChangedFields } from './holdingMutation';

function submitForm(values) {
  return createHoldingFormSchema('.').safeParse({
    ...toHoldingFormValues(createTestHoldingFields(), 'USD', '.'),
    ...values,
  });
}

describe('the holding form', () => {
  it.each(['.', ','])('saves an opened holding unchanged with the decimal separator "%s"', (separator) => {
    const fields = createTestHoldingFields({
      purity: '0.9995',
      unitWeight: '0.1',
      totalCost: '33.333',
      purchasedAt: '2020-10-30',
    });
    expect(createHoldingFormSchema(separator).parse(toHoldingFormValues(fields, 'EUR', separator))).toEqual(fields);
  });

  it('totals 20 coins at 30 each as 600', () => {
    expect(submitForm({ quantity: '20', cost: '30', costBasis: 'perUnit' }).data.totalCost).toBe('600');
  });

  it.each([
    ['purity', '0.4', 'Purity must be between 0.5 and 1.'],
    ['purity', '1.01', 'Purity must be between 0.5 and 1.'],
    ['unitWeight', '0.0', 'Enter a number above zero.'],
    ['unitWeight', '7,988', 'Write 7988 or 7.988.'],
    ['quantity', '1.5', 'Enter a whole number.'],
    ['cost', '-5', 'Enter a number, such as 12.5.'],
    ['cost', '', 'Enter the cost, or 0 for a gift.'],
    ['name', '  ', 'Enter a name.'],
    ['purchasedAt', '2099-01-01', 'Choose today or earlier.'],
  ])('refuses %s "%s" beside the field', (fieldName, text, message) => {
    expect(submitForm({ [fieldName]: text }).error.issues).toMatchObject([{ path: [fieldName], message }]);
  });
});

describe('getChangedFields', () => {
  it('returns only the edited field', () => {
    expect(getChangedFields(createTestHoldingFields(), createTestHoldingFields({ notes: 'new' }))).toEqual({
      notes: 'new',
    });
  });

  it('sends the unit and purity with an edited weight', () => {
    const changes = getChangedFields(createTestHoldingFields(), createTestHoldingFields({ unitWeight: '2' }));
    expect(changes).toEqual({ unitWeight: '2', weightUnit: 'ozt', purity: '0.9999' });
  });
});
