import { z } from 'zod';

export const METALS = ['gold', 'silver', 'platinum', 'palladium'] as const;
export const metalSchema = z.enum(METALS, 'Choose a metal.');
export type Metal = z.infer<typeof metalSchema>;

export const PRODUCT_FORMS = ['coin', 'bar', 'round', 'other'] as const;
export const productFormSchema = z.enum(PRODUCT_FORMS, 'Choose a form.');
export type ProductForm = z.infer<typeof productFormSchema>;

export const METAL_LABELS: Record<Metal, string> = {
  gold: 'Gold',
  silver: 'Silver',
  platinum: 'Platinum',
  palladium: 'Palladium',
};

export const PRODUCT_FORM_LABELS: Record<ProductForm, string> = {
  coin: 'Coin',
  bar: 'Bar',
  round: 'Round',
  other: 'Other',
};
