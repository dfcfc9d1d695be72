import { readFileSync } from 'node:fs';

import { previewImport } from '../src/csv/importPreview';
import { readSheet } from '../src/csv/sheet';

export function readImportSample(fileName) {
  return readFileSync(new URL(`importSamples/${fileName}`, import.meta.url), 'utf8');
}

/** Previews a file's text for a USD user, unless `options` name another currency. */
export async function previewText(text, options = {}) {
  const preview = await previewImport(await readSheet(text), { currency: 'USD', ...options });
  return {
    ...preview,
    holdings: preview.rows.map(({ fields }) => fields),
    questionKinds: preview.questions.map(({ kind }) => kind),
  };
}
