import { describe, expect, it } from 'vitest';

import { createTestApplicationFields } from '../../test/dealerFixtures';
import { dealerApplicationFormSchema } from './dealerApplication';

function parseWebsite(website) {
  return dealerApplicationFormSchema.safeParse(createTestApplicationFields({ website }));
}

describe('the website of a dealer application', () => {
  it('is optional', () => {
    expect(parseWebsite(' ').data.website).toBeNull();
  });

  it('gets https when it has no scheme', () => {
    expect(parseWebsite('example.com/shop').data.website).toBe('https://example.com/shop');
  });

  it.each(['shop', 'javascript:alert(1)', 'ftp://example.com', 'https://user@example.com'])(
    'cannot be %s',
    (website) => {
      expect(parseWebsite(website).success).toBe(false);
    },
  );
});
