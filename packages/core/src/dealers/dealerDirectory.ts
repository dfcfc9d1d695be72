import type { EpochMs } from '../common/time';
import type { Dealer, DealerFields, Specialty } from './dealer';

import { getSearchWords, matchesWordPrefixes } from '../common/searchText';
import { formatSpecialties } from './dealer';

const MAX_SEARCH_TERM_LENGTH = 12;

export interface DealerFilter {
  searchText: string;
  specialty: Specialty | null;
}

function getDealerWords({ businessName, city, specialties }: DealerFields): string[] {
  return getSearchWords(`${businessName} ${city} ${formatSpecialties(specialties)}`);
}

function getPrefixes(word: string): string[] {
  const characters = [...word].slice(0, MAX_SEARCH_TERM_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Copies the public fields by name, so that no private field of an application can reach the directory. */
export function createDealer(uid: string, fields: DealerFields, verifiedAt: EpochMs): Dealer {
  const { businessName, website, city, specialties, description } = fields;
  return {
    id: uid,
    businessName,
    website,
    city,
    specialties,
    description,
    verifiedAt,
    sortName: getSearchWords(businessName).join(' '),
    searchTerms: [...new Set(getDealerWords(fields).flatMap(getPrefixes))],
  };
}

/** A query can match one array element, so it uses the longest word. Returns null when there is no word. */
export function getDealerSearchTerm(searchText: string): string | null {
  const [longestWord = ''] = getSearchWords(searchText).sort((a, b) => b.length - a.length);
  return getPrefixes(longestWord).at(-1) ?? null;
}

/** Applies the whole filter, of which a query covers only one condition. */
export function matchesDealerFilter(dealer: Dealer, { searchText, specialty }: DealerFilter): boolean {
  if (specialty && !dealer.specialties.includes(specialty)) return false;
  return matchesWordPrefixes(getDealerWords(dealer), getSearchWords(searchText));
}
