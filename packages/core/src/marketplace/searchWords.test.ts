import { describe, expect, it } from 'vitest';

import { createTestListing } from '../../test/listingFixtures';
import { getQueryWords, hasAllWords, selectIndexWord } from './searchWords';

function isFound(text, listingFields) {
  return hasAllWords(createTestListing(listingFields), getQueryWords(text));
}

describe('listing words', () => {
  it.each([
    ['prefixes in any order', 'lea map', { title: 'Gold Maple Leaf' }],
    ['a word without its accent', 'NAPOLEON', { title: 'Napoléon III' }],
    ['the singular by its plural', 'sovereigns', { title: '1912 Sovereign' }],
    ['the metal and form', 'silver bar', { title: 'Hand poured', metal: 'silver', form: 'bar' }],
    ['a product by its alias', 'ASE', { title: 'Tube of 20 Silver Eagles', metal: 'silver' }],
    ['an alias by its product name', 'silver eagle', { title: '2024 ASE monster box', metal: 'silver' }],
    ['a product whose title omits the metal', 'ASE', { title: '1996 Eagle', metal: 'silver' }],
    ['a kilo bar by its weight', 'kilo', { title: 'Poured bar', metal: 'silver', form: 'bar', weightUnit: 'kg' }],
  ])('finds %s', (_description, text, listingFields) => {
    expect(isFound(text, listingFields)).toBe(true);
  });

  it.each([
    ['the middle of a word', 'aple', { title: 'Gold Maple Leaf' }],
    ['a listing that lacks one word', 'maple proof', { title: 'Gold Maple Leaf' }],
    ["another metal's alias", 'ASE', { title: 'Gold Eagle' }],
    ['a Double Eagle as a Gold Eagle', 'AGE', { title: 'Gold Double Eagle', unitWeight: '1.075', purity: '0.9' }],
    ['a small bar as a kilo', 'kilo', { title: 'Silver bar', metal: 'silver', form: 'bar' }],
    ["another size's fraction", '1/10', { title: 'Gold Eagle 1 oz' }],
  ])('does not find %s', (_description, text, listingFields) => {
    expect(isFound(text, listingFields)).toBe(false);
  });
});

describe('selectIndexWord', () => {
  it('prefers a short specific word to a metal', () => {
    expect(selectIndexWord(['silver', 'eagle'])).toBe('eagle');
  });
});
