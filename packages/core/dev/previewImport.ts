// Prints what the app would import from a file for a USD user: `npm run -s import:preview -- FILE`.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { previewImport } from '../src/csv/importPreview';
import { assertFileSize, readSheet } from '../src/csv/sheet';

async function printPreview(fileArgument: string | undefined): Promise<void> {
  if (!fileArgument) throw new Error('Usage: npm run -s import:preview -- FILE');
  // npm runs scripts from the repository root, and INIT_CWD is the directory of the caller.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  assertFileSize((await stat(filePath)).size);
  const sheet = await readSheet(await readFile(filePath, 'utf8'));
  const { rows, rowErrors, questions } = await previewImport(sheet, { currency: 'USD' });
  const ambiguities = questions.map(({ kind, example, options, rowNumbers }) => ({
    kind,
    example,
    options,
    rowNumbers,
  }));
  console.log(JSON.stringify({ holdings: rows.map(({ fields }) => fields), rowErrors, ambiguities }, null, 2));
}

printPreview(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
