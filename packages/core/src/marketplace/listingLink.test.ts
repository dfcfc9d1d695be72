import { describe, expect, it } from 'vitest';

import { createId } from '../common/id';
import { createListingLink, parseListingLink } from './listingLink';

describe('parseListingLink', () => {
  it.each(['', '/', '?source=mail'])('reads the id of a link followed by "%s"', (suffix) => {
    const listingId = createId();
    expect(parseListingLink(createListingLink(listingId) + suffix)).toBe(listingId);
  });

  it.each(['fineweight://listing/', 'fineweight://listing/unknown', 'https://example.com'])('ignores %s', (url) => {
    expect(parseListingLink(url)).toBeNull();
  });
});
