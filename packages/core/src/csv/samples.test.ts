import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import expectedResults from '../../test/importSamples/expected.json';
import { previewText, readImportSample } from '../../test/previewText';
import { getFineOzt } from '../common/weight';

const READABLE_SAMPLES = Object.keys(expectedResults).filter((fileName) => expectedResults[fileName].holdings);

function rewriteRows(text, transformRows, options = {}) {
  const { data } = Papa.parse(text.replace(/^#.*\n/, '').trim());
  return Papa.unparse(transformRows(data), options);
}

const SAVE_VARIANTS = {
  'a byte-order mark': (text) => `\ufeff${text}`,
  'CRLF line breaks': (text) => text.replace(/\r?\n/g, '\r\n'),
  'CR line breaks': (text) => text.replace(/\r?\n/g, '\r'),
  semicolons: (text) => rewriteRows(text, (rows) => rows, { delimiter: ';' }),
  tabs: (text) => rewriteRows(text, (rows) => rows, { delimiter: '\t' }),
  'every cell quoted': (text) => rewriteRows(text, (rows) => rows, { quotes: true }),
  'reversed columns': (text) => rewriteRows(text, (rows) => rows.map((cells) => cells.toReversed())),
  'padded cells': (text) => rewriteRows(text, (rows) => rows.map((cells) => cells.map((cell) => ` ${cell} `))),
  'title rows': (text) => rewriteRows(text, (rows) => [['Vault inventory'], ['Owner', 'Kate'], [''], ...rows]),
  'a totals row': (text) => rewriteRows(text, (rows) => [...rows, ['Total', '', '', '42']]),
  'uppercase headers': (text) =>
    rewriteRows(text, ([first, ...rows]) => [first.map((cell) => cell.toUpperCase()), ...rows]),
};

describe('the sample files', () => {
  it.each(READABLE_SAMPLES)('reads %s as expected', async (fileName) => {
    const { holdings, rowErrors, questions } = await previewText(readImportSample(fileName));
    expect({
      holdings: holdings.map((holding) => ({ ...holding, fineOzt: getFineOzt(holding).toFixed(3) })),
      errorRowNumbers: rowErrors.map(({ rowNumber }) => rowNumber),
      hasAmbiguities: questions.length > 0,
    }).toMatchObject(expectedResults[fileName]);
  });

  it('asks about the date order of ambiguous-dates.csv', async () => {
    const { questions } = await previewText(readImportSample('ambiguous-dates.csv'));
    expect(questions).toMatchObject([{ kind: 'dateOrder', rowNumbers: [2, 3] }]);
  });
});

describe.each(Object.entries(SAVE_VARIANTS))('a sample saved with %s', (_, saveVariant) => {
  it.each(READABLE_SAMPLES)('gives the same holdings for %s', async (fileName) => {
    const text = readImportSample(fileName);
    const [variant, original] = await Promise.all([previewText(saveVariant(text)), previewText(text)]);
    expect(variant.holdings).toEqual(original.holdings);
    expect(variant.rowErrors).toHaveLength(original.rowErrors.length);
  });
});
