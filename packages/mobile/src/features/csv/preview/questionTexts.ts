import type { Answer, QuestionKind } from '@fineweight/core/csv/questions';

interface QuestionText<Labels> {
  title: string;
  /** `example` is the first cell or name that raised the question. */
  describe: (example: string) => string;
  labels: Labels;
}

const SKIP_LABEL = 'Leave these rows out';

const QUESTION_TEXTS: { [Kind in QuestionKind]: QuestionText<Record<Answer<Kind>, string>> } = {
  decimalSeparator: {
    title: 'How does this file write decimals?',
    describe: (example) => `${example} can be read two ways.`,
    labels: { '.': 'With a point, as in 1,234.56', ',': 'With a comma, as in 1.234,56' },
  },
  dateOrder: {
    title: 'What order are the dates in?',
    describe: (example) => `${example} can be read more than one way.`,
    labels: { dayFirst: 'Day, month, year', monthFirst: 'Month, day, year', yearFirst: 'Year, month, day' },
  },
  partialDate: {
    title: 'Some dates have no day',
    describe: (example) => `${example} isn't a full date.`,
    labels: { omit: 'Import them without a date', skip: SKIP_LABEL },
  },
  missingQuantity: {
    title: 'How many pieces?',
    describe: (example) => `${example} has no quantity. If a column holds it, set that under Columns.`,
    labels: { one: 'Each row is one piece', skip: SKIP_LABEL },
  },
  weightUnit: {
    title: 'What unit are the weights in?',
    describe: (example) => `The weight ${example} has no unit.`,
    labels: { ozt: 'Troy ounces', g: 'Grams', kg: 'Kilograms' },
  },
  abbreviatedUnit: {
    title: 'What does "gr" stand for?',
    describe: (example) => `${example} could be grams or grains.`,
    labels: { g: 'Grams', grain: 'Grains' },
  },
  weightBasis: {
    title: 'Is the weight for one piece?',
    describe: (example) => `${example} is on a row with several pieces.`,
    labels: { perUnit: 'For one piece', total: 'For the whole row' },
  },
  missingPurity: {
    title: 'What does the weight measure?',
    describe: (example) => `${example} has no purity.`,
    labels: {
      fine: 'Its pure metal, as in a "1 oz" Gold Eagle',
      gross: "The whole piece. Use the catalog's purity, or .999",
      skip: SKIP_LABEL,
    },
  },
  alloyWeight: {
    title: 'Is that the fine weight?',
    describe: (example) => `The weight of ${example} matches its pure metal, so its purity would be counted twice.`,
    labels: { fine: "Yes, use the coin's full weight", gross: 'No, keep the weight as written' },
  },
  costBasis: {
    title: 'Is the price for one piece?',
    describe: (example) => `${example} is on a row with several pieces.`,
    labels: { perUnit: 'For one piece', total: 'For the whole row' },
  },
  missingCost: {
    title: 'Some holdings have no cost',
    describe: (example) => `${example} has none. At a cost of 0, its whole value counts as gain.`,
    labels: { zero: 'Import them at a cost of 0', skip: SKIP_LABEL },
  },
};

export function getQuestionText(kind: QuestionKind): QuestionText<Partial<Record<Answer, string>>> {
  return QUESTION_TEXTS[kind];
}
