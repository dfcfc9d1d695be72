import type { PostCategory } from '@fineweight/core/community/post';
import type { TestLogin } from '../testLogins';
import type { ProductPicture } from './drawProduct';

import { SAMPLE_MEMBERS, TEST_LOGINS } from '../testLogins';

export interface SamplePost {
  author: TestLogin;
  category: PostCategory;
  ageHours: number;
  body: string;
  pictures?: ProductPicture[];
  likedBy?: TestLogin[];
  comments?: [author: TestLogin, body: string][];
}

const { premium: stackpine, dealer: harborCoin } = TEST_LOGINS;
const { barHound, sovereignFan, northAssay, oldMill } = SAMPLE_MEMBERS;

export const SAMPLE_POSTS: SamplePost[] = [
  {
    author: sovereignFan,
    category: 'pickup',
    ageHours: 2,
    body: 'A 1912 Sovereign and a Britannia from the Saturday show. The Sovereign was 3% over spot and still has its luster.',
    pictures: [
      { metal: 'gold', form: 'coin', label: '1912 Sovereign' },
      { metal: 'silver', form: 'coin', label: 'Britannia 1 oz', variant: 1 },
    ],
    likedBy: [stackpine, barHound, harborCoin, oldMill],
    comments: [
      [barHound, 'At 3% over, that is hard to beat. London mint?'],
      [sovereignFan, 'Yes, no mint mark. It weighs 7.98 g on my scale.'],
      [harborCoin, 'Nice strike for the year. Keep it out of PVC flips.'],
    ],
  },
  {
    author: barHound,
    category: 'markets',
    ageHours: 5,
    body: 'The gold/silver ratio is under 70 again. Is anyone swapping silver for gold yet, or waiting for 60?',
    likedBy: [sovereignFan, northAssay],
    comments: [
      [stackpine, 'I swap a tenth at each five-point step, so I never have to call the bottom.'],
      [northAssay, 'Count both spreads first. A round trip costs about four points of the ratio.'],
    ],
  },
  {
    author: stackpine,
    category: 'strategy',
    ageHours: 9,
    body: 'Two years of buying the same amount every month, whatever spot did. My average cost beat every dip I tried to time before that.',
    likedBy: [barHound, sovereignFan, oldMill],
    comments: [[oldMill, 'Our regulars who do this are the calmest people in the shop.']],
  },
  {
    author: barHound,
    category: 'pickup',
    ageHours: 26,
    body: 'First poured kilo. Nothing else feels like it in the hand.',
    pictures: [{ metal: 'silver', form: 'bar', label: '1 kg .999', variant: 2 }],
    likedBy: [stackpine, harborCoin],
  },
  {
    author: harborCoin,
    category: 'strategy',
    ageHours: 50,
    body: 'Three checks before you pay for a coin in person:\n\n1. Weigh it to 0.01 g.\n2. Measure the diameter and thickness.\n3. Slide a strong magnet down it.\n\nA fake rarely passes all three.',
    likedBy: [stackpine, barHound, sovereignFan, northAssay, oldMill],
  },
  {
    author: stackpine,
    category: 'pickup',
    ageHours: 75,
    body: 'Finally have all the white metals in one-ounce pieces.',
    pictures: [
      { metal: 'silver', form: 'round', label: '1 oz .999' },
      { metal: 'platinum', form: 'bar', label: '1 oz .9995', variant: 1 },
      { metal: 'palladium', form: 'coin', label: '1 oz .9995', variant: 2 },
    ],
    likedBy: [barHound],
  },
  {
    author: oldMill,
    category: 'markets',
    ageHours: 120,
    body: 'More sellers than buyers at our counter this week, so premiums on secondary rounds are the lowest we have seen in a while.',
  },
];

/** It is reported three times, so that the admin's queue has a hidden post. */
export const SAMPLE_SCAM_POST: SamplePost = {
  author: SAMPLE_MEMBERS.tubeFiller,
  category: 'markets',
  ageHours: 4,
  body: 'Gold Eagles at 30% under spot, today only. Payment by gift card. Message me before they are gone.',
};
