import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';

import { z } from 'zod';

export const displayNameSchema = z
  .string()
  .trim()
  .min(2, 'Use at least 2 characters.')
  .max(40, 'Use at most 40 characters.');

export const profileSchema = z.object({ displayName: displayNameSchema, avatarUrl: z.string().nullable() });

/** The public fields that the user writes. */
export type Profile = z.infer<typeof profileSchema>;

/** The public fields that the server writes. */
export interface Reputation {
  joinedAt: EpochMs;
  dealCount: number;
  isVerifiedDealer: boolean;
}

export function getProfilePath(uid: string): DocumentPath<Profile> {
  return `profiles/${uid}`;
}

export function getReputationPath(uid: string): DocumentPath<Reputation> {
  return `reputations/${uid}`;
}
