import type { Currency } from '../common/currency';
import type { DocumentPath } from '../common/query';

import { z } from 'zod';

import { currencySchema } from '../common/currency';

export const NOTIFICATION_CATEGORIES = [
  'messages',
  'priceAlerts',
  'wishMatches',
  'community',
  'eventReminders',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const preferencesSchema = z.object({
  currency: currencySchema,
  notifications: z.record(z.enum(NOTIFICATION_CATEGORIES), z.boolean()),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferences(currency: Currency): Preferences {
  return {
    currency,
    notifications: { messages: true, priceAlerts: true, wishMatches: true, community: true, eventReminders: true },
  };
}

export function getPreferencesPath(uid: string): DocumentPath<Preferences> {
  return `users/${uid}/settings/preferences`;
}
