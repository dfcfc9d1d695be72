import type { Currency } from '@fineweight/core/common/currency';
import type { Metal, ProductForm } from '@fineweight/core/common/metal';

import { CURRENCIES } from '@fineweight/core/common/currency';
import { METAL_LABELS, PRODUCT_FORM_LABELS } from '@fineweight/core/common/metal';

export interface Option<Value> {
  value: Value;
  label: string;
}

export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export const METAL_OPTIONS: Option<Metal>[] = toOptions(METAL_LABELS);

export const PRODUCT_FORM_OPTIONS: Option<ProductForm>[] = toOptions(PRODUCT_FORM_LABELS);

export const CURRENCY_OPTIONS = toOptions<Currency>({
  USD: 'US dollar (USD)',
  EUR: 'Euro (EUR)',
  GBP: 'British pound (GBP)',
  CAD: 'Canadian dollar (CAD)',
  AUD: 'Australian dollar (AUD)',
});

/** For a narrow field beside an amount. */
export const CURRENCY_CODE_OPTIONS: Option<Currency>[] = CURRENCIES.map((currency) => ({
  value: currency,
  label: currency,
}));

/** The props of a control that selects one of `options`. `label` is its accessible name. */
export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
