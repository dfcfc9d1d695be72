import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';

import { z } from 'zod';

export const MAX_SPECIALTIES = 5;

export const SPECIALTIES = [
  'gold',
  'silver',
  'platinumGroup',
  'bars',
  'bullionCoins',
  'rareCoins',
  'gradedCoins',
  'worldCoins',
  'scrap',
  'estates',
] as const;
export type Specialty = (typeof SPECIALTIES)[number];

export const SPECIALTY_LABELS: Record<Specialty, string> = {
  gold: 'Gold',
  silver: 'Silver',
  platinumGroup: 'Platinum and palladium',
  bars: 'Bars',
  bullionCoins: 'Bullion coins',
  rareCoins: 'Rare coins',
  gradedCoins: 'Graded coins',
  worldCoins: 'World coins',
  scrap: 'Scrap and jewelry',
  estates: 'Estates',
};

const WEBSITE_ERROR = 'Enter a web address, such as example.com.';

// A pattern, because React Native's URL class does not validate its input.
const WEBSITE_PATTERN = /^https?:\/\/([a-z\d-]+\.)+[a-z][a-z\d-]+(:\d+)?([/?#]\S*)?$/i;

/** The fields that an applicant enters and that become public on approval. */
export const dealerFieldsSchema = z.object({
  businessName: z.string().trim().min(2, 'Enter your business name.').max(80, 'Use at most 80 characters.'),
  website: z.string().max(200, 'Use at most 200 characters.').regex(WEBSITE_PATTERN, WEBSITE_ERROR).nullable(),
  city: z.string().trim().min(2, 'Enter your city.').max(80, 'Use at most 80 characters.'),
  specialties: z
    .array(z.enum(SPECIALTIES))
    .min(1, 'Choose at least one.')
    .max(MAX_SPECIALTIES, `Choose at most ${MAX_SPECIALTIES}.`)
    .refine((specialties) => new Set(specialties).size === specialties.length, 'Choose each one only once.'),
  description: z
    .string()
    .trim()
    .min(20, 'Describe your business in at least 20 characters.')
    .max(2000, 'Use at most 2,000 characters.'),
});
export type DealerFields = z.infer<typeof dealerFieldsSchema>;

/** A directory entry. It exists only while the dealer is verified, and `id` is the dealer's uid. */
export interface Dealer extends DealerFields {
  id: string;
  verifiedAt: EpochMs;
  /** The directory's sort key: `businessName` in lowercase without accents. */
  sortName: string;
  /** The word prefixes of the name, city and specialties. */
  searchTerms: string[];
}

export const DEALERS_PATH = 'dealers';

export function getDealerPath(dealerId: string): DocumentPath<Dealer> {
  return `${DEALERS_PATH}/${dealerId}`;
}

export function formatSpecialties(specialties: readonly Specialty[]): string {
  return specialties.map((specialty) => SPECIALTY_LABELS[specialty]).join(', ');
}
