import { z } from 'zod';

export const CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD'] as const;
export const currencySchema = z.enum(CURRENCIES, 'Choose a currency.');
export type Currency = z.infer<typeof currencySchema>;
