import { tapButton } from './app';

const SAMPLE_HEADER = 'Name,Metal,Quantity,Weight (ozt),Purity,Total cost (USD)';

/** A sheet of `rowCount` silver rounds that cost 30 each. */
export function createRoundsCsv(rowCount) {
  return [SAMPLE_HEADER, ...Array.from({ length: rowCount }, (_, index) => `Round ${index},silver,1,1,0.999,30`)].join(
    '\n',
  );
}

/** Chooses a file with this content on the import screen. */
export async function chooseCsvFile(page, content, name = 'stack.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^(Choose (a CSV|another)|Change) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
