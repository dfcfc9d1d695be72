import { readImportSample } from '@fineweight/core/test/previewText';
import { expect, getText, signIn, tapButton, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { chooseCsvFile, createRoundsCsv } from '../support/csv';
import { createMember } from '../support/server';

const OPEN_QUESTIONS_CSV = `Item,Metal,Qty,Weight,Purity,Total cost,Bought,Safe
American Gold Eagle,Gold,2,1 oz,,"$4,100.00",03/04/2024,A
Cast bar,Silver,3,10 oz,.999,$870.00,05/06/2024,B
Copper round,Copper,20,1 oz,.999,$40.00,05/06/2024,B
Maple Leaf,Silver,25,,.9999,$790.00,07/08/2024,B`;

test('an import', async ({ page }) => {
  await signIn(page, await createMember());
  await tapButton(page, 'Import a spreadsheet');
  await captureScreen(page, 'csv-start');

  await chooseCsvFile(page, OPEN_QUESTIONS_CSV, 'My stack 2026.csv');
  await page.getByRole('radio', { name: 'Day, month, year' }).click();
  await captureScreen(page, 'csv-questions');
  await chooseCsvFile(page, readImportSample('invalid-rows.csv'));
  await page.getByRole('radio', { name: 'Left out (4)' }).click();
  await captureScreen(page, 'csv-left-out');
  await page.getByRole('radio', { name: 'Columns' }).click();
  await captureScreen(page, 'csv-columns');
  await chooseCsvFile(page, createRoundsCsv(120));
  await expect(getText(page, 'More than the free plan holds')).toBeVisible();
  await captureScreen(page, 'csv-over-limit');
  await chooseCsvFile(page, readImportSample('purity-and-weight-spellings.csv'));
  await expect(getText(page, '6 holdings found')).toBeVisible();
  await captureScreen(page, 'csv-preview');

  await page.context().setOffline(true);
  await tapButton(page, 'Import 6 holdings');
  await expect(getText(page, 'Import paused')).toBeVisible();
  await captureScreen(page, 'csv-paused-offline');
  await page.context().setOffline(false);
  await expect(getText(page, '6 holdings added')).toBeVisible();
  await captureScreen(page, 'csv-done');

  await tapButton(page, 'Import another file');
  await chooseCsvFile(page, 'PK\u0003\u0004\u0000', 'Stack.xls');
  await expect(getText(page, 'Earlier imports')).toBeVisible();
  await captureScreen(page, 'csv-unreadable');
});
