import type { HoldingFields } from '../portfolio/holding';
import type { PostFields } from './post';

/** Prefills a post from a holding. Cost, quantity and notes are private, so the parameter type omits them. */
export function createPickupFields({
  name,
  year,
  mint,
  photoUrls,
}: Pick<HoldingFields, 'name' | 'year' | 'mint' | 'photoUrls'>): PostFields {
  const title = year === null || name.includes(String(year)) ? name : `${year} ${name}`;
  const mintSuffix = mint && !name.includes(mint) ? ` (${mint})` : '';
  return { category: 'pickup', body: `New pickup: ${title}${mintSuffix}`, photoUrls };
}
