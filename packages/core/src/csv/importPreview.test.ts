import Papa from 'papaparse';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { previewText } from '../../test/previewText';
import { getFineOzt } from '../common/weight';

const BAR = { Name: 'Bar', Metal: 'gold', Qty: '1', Weight: '10 g', Purity: '999', 'Total cost': '800' };
const STAKTRAKR_HEADER =
  'Date,Metal,Type,Name,Qty,Weight(oz),Weight Unit,Constitutional Variant,Constitutional Entry Mode,Purity,Purchase Price';

/** Previews one row for each set of overrides of `BAR`. An undefined value removes the column. */
function previewRows(rowOverrides, options) {
  const rows = rowOverrides.map((overrides) => JSON.parse(JSON.stringify({ ...BAR, ...overrides })));
  return previewText(Papa.unparse(rows), options);
}

async function readRow(overrides, options) {
  return (await previewRows([overrides], options)).holdings[0];
}

describe('conventions', () => {
  it('reads an ambiguous number by the separator that another row proves', async () => {
    const { holdings } = await previewRows([{ Weight: '7,988 g' }, { Weight: '31,1 g' }]);
    expect(holdings[0].unitWeight).toBe('7.988');
  });

  it("prefers a column's own separator to another column's", async () => {
    const { holdings } = await previewRows([
      { Weight: '7.988 g', 'Total cost': '1.200' },
      { Weight: '31.1 g', 'Total cost': '2.400,50' },
    ]);
    expect(holdings[0]).toMatchObject({ unitWeight: '7.988', totalCost: '1200' });
  });

  it('asks about a round thousand that contradicts the separator of other columns', async () => {
    const { questions } = await previewRows([{ Weight: '20 g', Purity: '999,9' }, { Weight: '1,000 g' }]);
    expect(questions).toMatchObject([{ kind: 'decimalSeparator', rowNumbers: [3] }]);
  });

  it('reads an ambiguous date by the order that another row proves', async () => {
    const { holdings } = await previewRows([{ Date: '03/04/2024' }, { Date: '12/25/2023' }]);
    expect(holdings[0].purchasedAt).toBe('2024-03-04');
  });

  it('asks about an ambiguous date when the file mixes orders', async () => {
    const { questions } = await previewRows([{ Date: '03/04/2024' }, { Date: '12/25/2023' }, { Date: '25/12/2023' }]);
    expect(questions).toMatchObject([{ kind: 'dateOrder', rowNumbers: [2] }]);
  });

  it.each([
    ['CAD', 'CAD'],
    ['EUR', 'USD'],
  ])('reads $ for a %s user as %s', async (currency, costCurrency) => {
    expect(await readRow({ 'Total cost': '$800' }, { currency })).toMatchObject({ costCurrency });
  });

  it.each([{ 'Total cost': '£900' }, { Currency: 'GBP' }])(
    'gives an unmarked price the only currency, from %o',
    async (markedRow) => {
      const { holdings } = await previewRows([{ Currency: '' }, markedRow]);
      expect(holdings[0].costCurrency).toBe('GBP');
    },
  );
});

describe.each([
  ['decimalSeparator', { Weight: '7,988 g' }, ',', { unitWeight: '7.988' }],
  ['dateOrder', { Date: '03/04/2024' }, 'dayFirst', { purchasedAt: '2024-04-03' }],
  ['partialDate', { Date: '2021' }, 'omit', { purchasedAt: null }],
  ['missingQuantity', { Qty: undefined, 'How many': '5' }, 'one', { quantity: 1 }],
  ['weightUnit', { Weight: '10' }, 'g', { weightUnit: 'g' }],
  ['abbreviatedUnit', { Weight: '100 gr' }, 'grain', { unitWeight: '6.479891', weightUnit: 'g' }],
  ['weightBasis', { Qty: '4', Weight: undefined, 'Fine oz': '2' }, 'total', { unitWeight: '0.5', purity: '1' }],
  ['weightBasis', { Name: 'Gold Maple', Qty: '20', Weight: '20 oz' }, 'total', { unitWeight: '1' }],
  ['weightBasis', { Name: '10 g bar', Qty: '3', Weight: '30 g' }, 'total', { unitWeight: '10' }],
  ['missingPurity', { Name: 'Gold Eagle', Weight: '1 oz', Purity: '' }, 'fine', { unitWeight: '1', purity: '1' }],
  ['missingPurity', { Name: 'Gold Eagle', Weight: '33.93 g', Purity: '' }, 'gross', { purity: '0.9167' }],
  ['alloyWeight', { Name: 'Krugerrand', Weight: '1 oz', Purity: '22k' }, 'fine', { unitWeight: '33.93' }],
  ['alloyWeight', { Name: 'Krügerrand', Weight: '1 oz', Purity: '916,7' }, 'fine', { unitWeight: '33.93' }],
  ['costBasis', { Qty: '3', 'Total cost': undefined, Price: '800' }, 'perUnit', { totalCost: '2400' }],
  ['missingCost', { 'Total cost': ' $ -   ' }, 'zero', { totalCost: '0' }],
  ['missingCost', { 'Total cost': '—' }, 'zero', { totalCost: '0' }],
])('the question %s', (kind, overrides, answer, expectedFields) => {
  it('is asked once and holds back its rows', async () => {
    const { questions, holdings } = await previewRows([overrides, overrides]);
    expect(questions).toMatchObject([{ kind, rowNumbers: [2, 3], answer: null }]);
    expect(holdings).toEqual([]);
  });

  it(`applies the answer ${answer}`, async () => {
    expect(await readRow(overrides, { answers: { [kind]: answer } })).toMatchObject(expectedFields);
  });
});

describe('rows', () => {
  it('lists a skipped row with its cause', async () => {
    const { rowErrors } = await previewRows([{ 'Total cost': '' }], { answers: { missingCost: 'skip' } });
    expect(rowErrors).toEqual([{ rowNumber: 2, message: 'No cost.' }]);
  });

  it.each(['TOTAL', 'Grand total:', 'Gold subtotal'])('ignores a row labelled %s', async (name) => {
    const { holdings, rowErrors } = await previewRows([{ Name: name, Metal: '', Purity: '' }]);
    expect([...holdings, ...rowErrors]).toEqual([]);
  });

  it('still asks about a date whose first reading is in the future', async () => {
    vi.setSystemTime('2024-03-15T12:00:00');
    onTestFinished(() => vi.useRealTimers());
    expect(await previewRows([{ Date: '03/04/2024' }])).toMatchObject({ questionKinds: ['dateOrder'], rowErrors: [] });
  });

  it('asks nothing about a row that is rejected anyway', async () => {
    const { questions } = await previewRows([{ Weight: '10', Purity: '40%' }]);
    expect(questions).toEqual([]);
  });

  it.each([
    [{ Qty: '1.5' }, /quantity "1.5"/],
    [{ Weight: '10-Jan' }, /weight "10-Jan"/],
    [{ Purity: '9k' }, /between 0.5 and 1/],
    [{ 'Total cost': 'CHF 800' }, /USD, EUR/],
    [{ 'Total cost': '€800', Currency: 'USD' }, /two different currencies/],
    [{ Date: '2023-02-29' }, /date "2023-02-29"/],
    [{ Date: '2999-01-01' }, /in the future/],
    [{ Sold: 'yes' }, /No longer held/],
    [{ Name: 'x'.repeat(121) }, /Name: .*120/],
  ])('rejects %o with its cause', async (overrides, expectedMessage) => {
    const { rowErrors } = await previewRows([overrides]);
    expect(rowErrors).toEqual([{ rowNumber: 2, message: expect.stringMatching(expectedMessage) }]);
  });

  it('rejects a row that an unquoted comma has shifted', async () => {
    const { rowErrors } = await previewText('Name,Metal,Weight (g),Purity,Cost\nBar,gold,10,999,$1,200');
    expect(rowErrors[0].message).toMatch(/more cells/);
  });

  it.each([
    ['Buffalo round', 'round'],
    ['2021 Maple', 'coin'],
    ['Wedding band', 'other'],
  ])('takes the form of %s from the name or the catalog', async (name, form) => {
    expect(await readRow({ Name: name })).toMatchObject({ form });
  });

  it('takes the metal, weight and purity from the name when they have no column', async () => {
    const { holdings } = await previewText('Item,Qty,Total cost\n1/2 oz .999 Silver round,4,70');
    expect(holdings).toMatchObject([{ metal: 'silver', unitWeight: '0.5', weightUnit: 'ozt', purity: '0.999' }]);
  });

  it('divides a total weight by the quantity', async () => {
    expect(await readRow({ Qty: '4', Weight: undefined, 'Total weight': '2 oz' })).toMatchObject({ unitWeight: '0.5' });
  });

  it('asks nothing about a weight that fits one piece of the named coin', async () => {
    const { questions } = await previewRows([{ Name: 'Gold Maple', Qty: '2', Weight: '1 oz' }]);
    expect(questions).toEqual([]);
  });

  it.each([
    ['the price times the quantity, with shipping', '2410', '2410'],
    ['the total weight', '30', '2400'],
  ])('reads the cost when a bare Total is %s', async (_, total, totalCost) => {
    const overrides = { Qty: '3', 'Total cost': undefined, 'Price each': '800', Total: total };
    expect(await readRow(overrides)).toMatchObject({ totalCost });
  });

  it.each(['Received 01/05/24', 'Safe #12', 'To be sold'])('imports a row with the status %s', async (status) => {
    expect(await readRow({ Status: status })).toMatchObject({ name: 'Bar' });
  });

  it('takes a missing metal from the section heading above the row', async () => {
    const text = 'Item,Purity,Cost\nSILVER,,\n10 oz bar,999,260\nGold bars:,,\n1 g Valcambi,999,70';
    expect(await previewText(text)).toMatchObject({
      holdings: [{ metal: 'silver' }, { metal: 'gold' }],
      rowErrors: [],
    });
  });

  it.each([
    ['a base metal', 'SILVER,,\n1 oz copper round,999,2'],
    ['a later section', 'SILVER,,\nOther,,\n1 oz round,999,2'],
  ])('does not apply a section heading to %s', async (_, rows) => {
    expect((await previewText(`Item,Purity,Cost\n${rows}`)).holdings).toEqual([]);
  });

  it.each([
    ['2021 ASE', 'silver'],
    ['1/10 AGE', 'gold'],
    ['Ice Age round', undefined],
    ['Krugerrand', undefined],
  ])('infers the metal of %s as %s', async (name, expectedMetal) => {
    expect((await readRow({ Name: name, Metal: undefined }))?.metal).toBe(expectedMetal);
  });

  it('uses a corrected mapping', async () => {
    const mapping = { name: 0, metal: 1, unitWeight: 2, purity: 3, totalCost: 4 };
    const { holdings } = await previewText('What,Made of,Heft,Grade,Outlay\nBar,gold,10 g,999,800', { mapping });
    expect(holdings).toMatchObject([{ name: 'Bar', unitWeight: '10', totalCost: '800' }]);
  });
});

describe('StakTrakr and Numista', () => {
  it.each([
    ['Goldbacks', ',Gold,Goldback,5 Goldback,10,5,gb,,,1,$20.00', '0.050'],
    ['junk silver by coin', ',Silver,Constitutional,Dimes,50,0.1,cu,con-90-dime,denom,0.9,$2.00', '3.617'],
    ['junk silver by face value', ',Silver,Constitutional,Bag,1,50,cu,con-90-subsidiary,face,0.9,$900.00', '36.170'],
  ])('reads %s', async (_, row, expectedFineOzt) => {
    const { holdings } = await previewText(`${STAKTRAKR_HEADER}\n${row}`);
    expect(getFineOzt(holdings[0]).toFixed(3)).toBe(expectedFineOzt);
  });

  it('reads the weight of an older StakTrakr export as fine ounces', async () => {
    const text = 'Date,Metal,Type,Name,Qty,Weight(oz),Purchase Price\n2020-01-05,Gold,Coin,Gold Eagle,1,1,$1600.00';
    const { holdings } = await previewText(text);
    expect(getFineOzt(holdings[0]).toString()).toBe('1');
  });

  it("asks whether Numista's price is per piece when the quantity is above 1", async () => {
    const text = 'Title,Composition,Weight,Quantity,Buying price (EUR)\n5 Francs,Silver (.900),25,3,60';
    expect((await previewText(text)).questionKinds).toEqual(['costBasis']);
  });
});
