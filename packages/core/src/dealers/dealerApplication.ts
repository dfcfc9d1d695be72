import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';

import { z } from 'zod';

import { dealerFieldsSchema } from './dealer';

export const dealerApplicationFieldsSchema = dealerFieldsSchema.extend({
  registrationNo: z.string().trim().min(3, 'Enter your registration number.').max(60, 'Use at most 60 characters.'),
});
export type DealerApplicationFields = z.infer<typeof dealerApplicationFieldsSchema>;

export const reviewReasonSchema = z
  .string()
  .trim()
  .min(5, 'Give a reason in a few words.')
  .max(500, 'Use at most 500 characters.');

export type DealerStatus = 'pending' | 'verified' | 'rejected' | 'revoked';

export interface DealerReview {
  reviewerId: string;
  reviewedAt: EpochMs;
  /** Shown to the applicant. It is null for an approval. */
  reason: string | null;
}

/** Only the applicant and admins can read it, because it holds `registrationNo`. `id` is the applicant's uid. */
export interface DealerApplication extends DealerApplicationFields {
  id: string;
  /** Identifies one submission, so that a retry changes nothing and a review applies to what the admin saw. */
  submissionId: string;
  status: DealerStatus;
  review: DealerReview | null;
  submittedAt: EpochMs;
}

export const DEALER_APPLICATIONS_PATH = 'dealerApplications';

export function getDealerApplicationPath(uid: string): DocumentPath<DealerApplication> {
  return `${DEALER_APPLICATIONS_PATH}/${uid}`;
}

export function canReapply({ status }: Pick<DealerApplication, 'status'>): boolean {
  return status === 'rejected' || status === 'revoked';
}

export type DealerApplicationFormValues = Omit<DealerApplicationFields, 'website'> & { website: string };

function normalizeWebsiteInput(input: string): string | null {
  const address = input.trim();
  if (!address) return null;
  return /^[a-z]+:\/\//i.test(address) ? address : `https://${address}`;
}

export const dealerApplicationFormSchema: z.ZodType<DealerApplicationFields, DealerApplicationFormValues> =
  dealerApplicationFieldsSchema.extend({
    website: z.string().transform(normalizeWebsiteInput).pipe(dealerFieldsSchema.shape.website),
  });

export function toDealerApplicationFormValues(fields: DealerApplicationFields | null): DealerApplicationFormValues {
  return {
    businessName: fields?.businessName ?? '',
    registrationNo: fields?.registrationNo ?? '',
    website: fields?.website ?? '',
    city: fields?.city ?? '',
    specialties: fields?.specialties ?? [],
    description: fields?.description ?? '',
  };
}
