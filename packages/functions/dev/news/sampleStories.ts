export interface SampleStory {
  source: string;
  title: string;
  paragraphs: string[];
}

export const SAMPLE_SOURCES = { rss: 'Sample Bullion Wire', atom: 'Sample Coin Ledger' };

/** Invented stories, newest first. */
export const SAMPLE_STORIES: SampleStory[] = [
  {
    source: SAMPLE_SOURCES.rss,
    title: 'Silver extends its run as industrial demand outpaces mine supply',
    paragraphs: [
      'Silver rose for a fifth straight session as solar and electronics makers kept buying, and vault stocks fell to their lowest level of the year.',
      'Most silver is mined as a by-product of copper, lead and zinc, so supply responds slowly to a higher price. Refiners say that scrap is arriving faster, but not fast enough to close the gap.',
      'Retail premiums have barely moved. Dealers report steady two-way trade in tubes and kilo bars, with some long-time stackers selling into the rally.',
    ],
  },
  {
    source: SAMPLE_SOURCES.atom,
    title: "Harbor Mint reveals this year's lighthouse bullion design",
    paragraphs: [
      'The one-ounce silver coin gains a micro-engraved privy mark and radial lines that are hard to copy.',
      'Distributors can order from next month. Fractional gold versions follow in the spring.',
    ],
  },
  {
    source: SAMPLE_SOURCES.rss,
    title: 'Gold holds its range ahead of the rate decision',
    paragraphs: [
      'Traders cut their positions before the announcement, leaving spot gold in its narrowest weekly range since autumn.',
    ],
  },
  {
    source: SAMPLE_SOURCES.rss,
    title: 'Platinum trades above palladium for a third month',
    paragraphs: [
      'Carmakers keep substituting platinum in catalytic converters, and jewelers are stocking more of it as gold gets dearer.',
    ],
  },
  {
    source: SAMPLE_SOURCES.atom,
    title: 'Five checks to make before you buy a coin from a stranger',
    paragraphs: [
      'A scale, calipers and a magnet catch most counterfeits in under a minute.',
      'Compare weight, diameter and thickness with the specification, listen to the ring, and meet somewhere with a verifier.',
    ],
  },
  {
    source: SAMPLE_SOURCES.rss,
    title: 'Premiums on fractional gold ease as supply returns',
    paragraphs: [
      'Tenth-ounce coins are selling closer to melt than at any time in two years, according to a survey of shops.',
    ],
  },
  {
    source: SAMPLE_SOURCES.atom,
    title: 'A cellar hoard of sovereigns heads to auction',
    paragraphs: [
      'Builders found 212 coins in a biscuit tin. Most are common dates, but three could bring many times their melt value.',
    ],
  },
  {
    source: SAMPLE_SOURCES.rss,
    title: 'What the gold/silver ratio does and does not tell you',
    paragraphs: [
      'Swapping between the metals at the extremes can add ounces, but spreads and tax take a share of every trade.',
    ],
  },
  {
    source: SAMPLE_SOURCES.atom,
    title: 'Milk spots, toning and tarnish: which ones affect resale?',
    paragraphs: [
      'Dealers pay the same for spotted bullion as for bright, but a cleaned collector coin can lose half of its value.',
    ],
  },
];
