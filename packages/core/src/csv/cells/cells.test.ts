import { describe, expect, it } from 'vitest';

import { parseDate } from './date';
import { parseMoney } from './money';
import { parseNumber } from './number';
import { findMetals } from './product';
import { parsePurity } from './purity';
import { parseWeight } from './weight';

describe('parseNumber', () => {
  it.each([
    ['1,234.56', '1234.56'],
    ['1.234,56', '1234.56'],
    ['1 234,50', '1234.5'],
    ['1\u202f234', '1234'],
    ["1'234.56", '1234.56'],
    ['1,234,567', '1234567'],
    ['1,23,456.00', '123456'],
    ['0,999', '0.999'],
    ['.5', '0.5'],
    ['3.393E+01', '33.93'],
  ])('reads %s as %s under either separator', (text, expected) => {
    expect(parseNumber(text)).toMatchObject({ '.': expected, ',': expected });
  });

  it('gives both readings of a single three-digit group', () => {
    expect(parseNumber('7,988')).toEqual({ '.': '7988', ',': '7.988', provenSeparator: null });
  });

  it.each(['', '.', '1,2,3', '1.234.56', '12 5', 'ten'])('refuses "%s"', (text) => {
    expect(parseNumber(text)).toBeNull();
  });
});

describe('parseMoney', () => {
  it.each([
    ['$30', 'dollar'],
    ['30 €', 'EUR'],
    ['30,- €', 'EUR'],
    ['£30', 'GBP'],
    ['C$30', 'CAD'],
    ['$30 CAD', 'CAD'],
    ['aud 30', 'AUD'],
    ['US$ 30.00', 'USD'],
    ['CHF 30', 'unsupported'],
  ])('reads the currency of %s', (text, currencyMark) => {
    expect(parseMoney(text)).toMatchObject({ amount: { '.': '30' }, currencyMark, isNegative: false });
  });

  it.each(['-5', '−5', '(5.00)', '-$5', '5-'])('reads %s as negative', (text) => {
    expect(parseMoney(text).isNegative).toBe(true);
  });

  it.each(['about 30', '30k', '30-40', '#REF!'])('refuses "%s"', (text) => {
    expect(parseMoney(text)).toBeNull();
  });
});

describe('parseWeight', () => {
  it.each([
    ['1/10 oz', '0.1', 'ozt'],
    ['1/10th oz', '0.1', 'ozt'],
    ['1 1/2 Troy Ounces', '1.5', 'ozt'],
    ['½oz', '0.5', 'ozt'],
    ['1 oz t', '1', 'ozt'],
    ['31,1 g', '31.1', 'g'],
    ['1 kilo', '1', 'kg'],
    ['20 dwt', '20', 'dwt'],
    ['10', '10', null],
  ])('reads %s', (text, amount, unit) => {
    expect(parseWeight(text)).toMatchObject({ amount: { '.': amount }, unit });
  });

  it.each(['10-Jan', '-1', '1/0', '2 tubes'])('refuses "%s"', (text) => {
    expect(parseWeight(text)).toBeNull();
  });
});

describe('parsePurity', () => {
  it.each([
    ['0.999', '0.999'],
    ['999', '0.999'],
    ['999,9', '0.9999'],
    ['9999', '0.9999'],
    ['99.9%', '0.999'],
    ['90', '0.9'],
    ['925/1000', '0.925'],
    ['.999 fine', '0.999'],
    ['9.99E-01', '0.999'],
    ['1.000', '1'],
    ['22K', '0.9167'],
    ['18 ct', '0.75'],
    ['24k', '0.999'],
    ['Sterling', '0.925'],
  ])('reads %s as %s', (text, expected) => {
    expect(parsePurity(text)).toBe(expected);
  });
});

describe('parseDate', () => {
  it.each([
    '2020-10-30',
    '2020/10/30',
    '20201030',
    '2020-10-30T23:30:00-08:00',
    'Oct 30, 2020',
    'Friday, October 30th, 2020',
    '30-Oct-20',
    '30. Oktober 2020',
    '44134',
  ])('reads %s', (text) => {
    expect(parseDate(text)).toEqual({ kind: 'exact', date: '2020-10-30' });
  });

  it.each(['2021', '03/2021', 'March 2021'])('reads %s as a partial date', (text) => {
    expect(parseDate(text)).toEqual({ kind: 'partial' });
  });

  it.each(['2023-02-29', '31/31/2020', 'last week'])('refuses "%s"', (text) => {
    expect(parseDate(text)).toBeNull();
  });
});

describe('findMetals', () => {
  it.each([
    ['Ag', ['silver']],
    ['Gold plated silver (.925)', ['silver']],
    ['Silver plated copper', []],
    ['Nickel silver', []],
    ['Nordic gold', []],
  ])('finds the precious metal of %s', (text, expected) => {
    expect(findMetals(text)).toEqual(expected);
  });
});
