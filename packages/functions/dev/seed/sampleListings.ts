import type { Currency } from '@fineweight/core/common/currency';
import type { ListingType } from '@fineweight/core/marketplace/listing';
import type { TestLogin } from '../testLogins';

import { SAMPLE_MEMBERS, TEST_LOGINS } from '../testLogins';

/** A null premium makes a trade-only listing. The asking price is derived from the seeded spot price. */
export type SampleListing = [
  seller: TestLogin,
  productId: string,
  title: string,
  quantity: number,
  premiumPercent: number | null,
  options?: { type?: ListingType; currency?: Currency; isSold?: boolean },
];

const { free, premium, dealer } = TEST_LOGINS;
const { barHound, sovereignFan, tubeFiller, northAssay, oldMill } = SAMPLE_MEMBERS;

const BOTH = { type: 'both' } as const;
const IN_GBP = { currency: 'GBP' } as const;
const IN_CAD = { currency: 'CAD' } as const;
const IN_EUR = { currency: 'EUR' } as const;
const IN_AUD = { currency: 'AUD' } as const;

/** Newest first. Other seeds refer to a listing by its index, so append new ones. */
export const SAMPLE_LISTINGS: SampleListing[] = [
  [dealer, 'gold-maple-1oz', '2021 Gold Maple Leaf 1 oz', 1, 2.3, BOTH],
  [free, 'silver-bar-10oz', '10 oz cast silver bar', 1, 5.1],
  [premium, 'silver-eagle-1oz', 'Tube of 20 Silver Eagles', 20, null],
  [barHound, 'platinum-bar-1oz', '1 oz platinum bar in assay card', 1, 5.2],
  [sovereignFan, 'sovereign', '1912 George V Sovereign', 1, 3.4, IN_GBP],
  [northAssay, 'palladium-maple-1oz', '2015 Palladium Maple Leaf', 1, 7.8, IN_CAD],
  [tubeFiller, 'silver-round-1oz', '20 generic silver rounds', 20, 3.2, BOTH],
  [oldMill, 'gold-bar-10g', '10 g minted gold bar, sealed', 1, 4.6, IN_EUR],
  [dealer, 'gold-eagle-1oz', '2023 American Gold Eagle 1 oz', 1, 3.9],
  [barHound, 'silver-bar-1kg', 'Kilo poured silver bar', 1, 2.8, BOTH],
  [premium, 'morgan-dollar', 'Ten 1921 Morgan Dollars', 10, 12.5],
  [oldMill, 'swiss-20-francs', '1935 Vreneli 20 Francs', 1, 1.9, IN_EUR],
  [tubeFiller, 'gold-krugerrand-1oz', 'Krugerrand, quick sale', 1, -24],
  [northAssay, 'silver-maple-1oz', 'Tube of 25 Silver Maples', 25, 6.4, IN_CAD],
  [sovereignFan, 'half-sovereign', '1905 Half Sovereign', 1, 6.1, IN_GBP],
  [dealer, 'platinum-eagle-1oz', '2022 Platinum Eagle 1 oz', 1, 8.2],
  [barHound, 'gold-bar-1oz', '1 oz gold bar with assay', 1, 1.6],
  [premium, 'silver-kookaburra-1oz', 'Five 2022 Kookaburras in capsules', 5, 14, IN_AUD],
  [oldMill, 'gold-philharmonic-1oz', 'Wiener Philharmoniker 1 oz', 1, 2.6, IN_EUR],
  [dealer, 'us-90-half', '$10 face Walking Liberty halves', 20, 4.4],
  [free, 'gold-eagle-tenth', '1/10 oz Gold Eagle, 1999', 1, 9.5, BOTH],
  [northAssay, 'gold-maple-quarter', '1/4 oz Gold Maple in mint seal', 1, 6.3, IN_CAD],
  [sovereignFan, 'gold-britannia-1oz', '2024 Gold Britannia', 1, 2.9, IN_GBP],
  [barHound, 'silver-bar-100oz', '100 oz extruded silver bar', 1, 1.2],
  [dealer, 'gold-buffalo-1oz', '2020 Gold Buffalo in mint plastic', 1, 4.1],
  [premium, 'silver-libertad-1oz', '2018 México Libertad onza', 1, 38, BOTH],
  [oldMill, 'france-20-francs', 'Napoléon III 20 Francs, lot of 5', 5, 1.4, IN_EUR],
  [tubeFiller, 'us-90-dime', 'Roll of 50 Mercury dimes', 50, null],
  [northAssay, 'canada-80-dollar', 'Twenty Voyageur dollars', 20, 0.8, IN_CAD],
  [dealer, 'palladium-bar-1oz', '1 oz palladium bar, sealed', 1, 9.4],
  [sovereignFan, 'silver-britannia-1oz', 'Tube of 25 Silver Britannias', 25, 11.2, IN_GBP],
  [barHound, 'gold-bar-5g', '5 g gold bar', 1, 7.3, BOTH],
  [premium, 'gold-kangaroo-1oz', '2019 Gold Kangaroo 1 oz', 1, 2.2, IN_AUD],
  [oldMill, 'austria-4-ducats', '1915 Austrian 4 Ducats restrike', 1, 2.7, IN_EUR],
  [dealer, 'us-double-eagle', '1924 Saint-Gaudens $20', 1, 5.8],
  [northAssay, 'platinum-maple-1oz', '2023 Platinum Maple Leaf', 1, 6.9, IN_CAD],
  [sovereignFan, 'sovereign', 'Five Victoria Sovereigns', 5, null],
  [barHound, 'silver-bar-5oz', 'Four 5 oz hand-poured silver bars', 4, 8.6],
  [dealer, 'silver-eagle-1oz', '2024 ASE monster box', 500, 7.1],
  [premium, 'peace-dollar', '1922 Peace Dollars, roll of 20', 20, 6.6, BOTH],
  [oldMill, 'gold-bar-100g', '100 g cast gold bar', 1, 1.1, IN_EUR],
  [northAssay, 'silver-bar-10oz', 'Five sealed 10 oz silver bars', 5, 4.2, IN_CAD],
  [sovereignFan, 'gold-britannia-quarter', '1/4 oz Gold Britannia', 1, 5.5, IN_GBP],
  [dealer, 'gold-krugerrand-1oz', '1978 Gold Krugerrand', 1, 1.8],
  [barHound, 'platinum-bar-1oz', 'Two platinum bars for gold', 2, null],
  [premium, 'silver-panda-30g', '2017 Silver Panda 30 g', 1, 22],
  [oldMill, 'silver-philharmonic-1oz', 'Tube of 20 Silver Philharmonics', 20, 9.1, IN_EUR],
  [dealer, 'mexico-50-pesos', '1947 Centenario 50 Pesos', 1, 1.5],
  [northAssay, 'gold-bar-1oz', '1 oz gold wafer, sealed', 1, 2.1, IN_CAD],
  [sovereignFan, 'sovereign', '1925 Sovereign, South Africa mint', 1, 3.1, IN_GBP],
  [barHound, 'silver-round-1oz', 'Fifty mixed silver rounds', 50, 2.4],
  [dealer, 'palladium-eagle-1oz', '2021 Palladium Eagle', 1, 24],
  [premium, 'silver-kangaroo-1oz', 'Ten Silver Kangaroos', 10, 6.2, IN_AUD],
  [oldMill, 'germany-20-mark', '1905 Prussia 20 Mark', 1, 3.6, IN_EUR],
  [dealer, 'platinum-eagle-tenth', '1/10 oz Platinum Eagle', 1, 19],
  [barHound, 'gold-bar-1g', 'Ten 1 g gold bars on cards', 10, 13, BOTH],
  [northAssay, 'silver-round-1oz', '100 new silver rounds', 100, 3.8, IN_CAD],
  [oldMill, 'netherlands-10-guilders', '1917 Gouden Tientje', 1, 2.2, IN_EUR],
  [free, 'silver-britannia-1oz', 'Ten 2023 Silver Britannias', 10, 8, { isSold: true }],
  [premium, 'gold-eagle-quarter', '1/4 oz Gold Eagle, 2006', 1, 6, { isSold: true }],
];
