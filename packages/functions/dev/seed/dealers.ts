import type { DealerApplicationFields } from '@fineweight/core/dealers/dealerApplication';

import { getReputationPath } from '@fineweight/core/auth/profile';
import { DAY_MS } from '@fineweight/core/common/time';
import { getReference } from '../../src/common/firebase';
import { storeDealerApplication } from '../storeDealerApplication';
import { SAMPLE_MEMBERS, TEST_LOGINS } from '../testLogins';
import { getSampleId } from './sampleId';

interface SampleApplication extends DealerApplicationFields {
  uid: string;
  status: 'pending' | 'verified';
  ageDays: number;
  dealCount: number;
}

const SAMPLE_APPLICATIONS: SampleApplication[] = [
  {
    uid: TEST_LOGINS.dealer.uid,
    status: 'verified',
    ageDays: 380,
    dealCount: 42,
    businessName: 'Harbor Coin',
    registrationNo: 'SAMPLE-10482',
    website: 'https://harbor-coin.example.com',
    city: 'Portland, Maine',
    specialties: ['gold', 'bullionCoins', 'gradedCoins'],
    description:
      'A two-counter shop on the waterfront. We weigh and test every piece in front of you, and ship insured.',
  },
  {
    uid: SAMPLE_MEMBERS.northAssay.uid,
    status: 'verified',
    ageDays: 240,
    dealCount: 117,
    businessName: 'North Assay Metals',
    registrationNo: 'SAMPLE-77310',
    website: 'https://north-assay.example.com',
    city: 'Sudbury, Ontario',
    specialties: ['bars', 'platinumGroup', 'scrap'],
    description: 'Refiner and bar dealer. We assay scrap on the day it arrives and pay on the result.',
  },
  {
    uid: SAMPLE_MEMBERS.oldMill.uid,
    status: 'verified',
    ageDays: 95,
    dealCount: 18,
    businessName: 'Old Mill Bullion',
    registrationNo: 'SAMPLE-02956',
    website: null,
    city: 'York, England',
    specialties: ['silver', 'worldCoins', 'estates'],
    description: 'Sovereigns, Britannias and world silver. We value whole collections by appointment.',
  },
  {
    uid: SAMPLE_MEMBERS.sovereignFan.uid,
    status: 'pending',
    ageDays: 2,
    dealCount: 6,
    businessName: 'Crown and Anchor Coins',
    registrationNo: 'SAMPLE-55821',
    website: 'https://crown-and-anchor.example.com',
    city: 'Fremantle, Western Australia',
    specialties: ['gold', 'rareCoins'],
    description: 'Branch-mint Sovereigns by mail and at shows. Trading for six years, with a shop opening this spring.',
  },
];

export async function seedDealers(): Promise<void> {
  for (const { uid, status, ageDays, dealCount, ...fields } of SAMPLE_APPLICATIONS) {
    const submittedAt = Date.now() - ageDays * DAY_MS;
    const approval = { reviewerId: TEST_LOGINS.admin.uid, reviewedAt: submittedAt, reason: null };
    await storeDealerApplication({
      ...fields,
      id: uid,
      submissionId: getSampleId(`dealerApplication/${uid}`),
      status,
      review: status === 'verified' ? approval : null,
      submittedAt,
    });
    await getReference(getReputationPath(uid)).update({ dealCount });
  }
}
