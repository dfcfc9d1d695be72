import { readFile } from 'node:fs/promises';

import { previewText, readImportSample } from '@fineweight/core/test/previewText';
import { expect, getButton, getText, openTab, signIn, tapButton, tapSheetButton, test } from './support/app';
import { chooseCsvFile, createRoundsCsv } from './support/csv';
import { addHoldings, createMember, firestore } from './support/server';

async function openImport(page, memberOptions) {
  const member = await createMember(memberOptions);
  await signIn(page, member);
  await tapButton(page, 'Import a spreadsheet');
  return member;
}

async function readHoldingCount({ uid }) {
  return (await firestore.doc(`users/${uid}`).get()).get('holdingCount');
}

test('a file is imported after a question, adds nothing twice, and can be imported again after an undo', async ({
  page,
}) => {
  async function chooseSample() {
    await chooseCsvFile(page, readImportSample('ambiguous-dates.csv'));
    await page.getByRole('radio', { name: 'Day, month, year' }).click();
  }

  await openImport(page);
  await chooseSample();
  await expect(getText(page, '3 Apr 2024')).toBeVisible();
  await tapButton(page, 'Import 2 holdings');
  await expect(getText(page, '2 holdings added')).toBeVisible();

  await tapButton(page, 'Import another file');
  await chooseSample();
  await expect(getText(page, 'Nothing new to add')).toBeVisible();

  await page.reload();
  await expect(getText(page, 'Cost $320.00')).toBeVisible();
  await tapButton(page, 'All holdings');
  await tapButton(page, /^Import/);
  await tapButton(page, 'Undo stack.csv');
  await tapSheetButton(page, 'Undo import');
  await expect(getText(page, 'Undone')).toBeVisible();
  await chooseSample();
  await expect(getButton(page, 'Import 2 holdings')).toBeVisible();
});

test('an import whose response is lost resumes after a restart and doubles nothing', async ({ page }) => {
  const member = await openImport(page, { plan: 'premium' });
  await chooseCsvFile(page, createRoundsCsv(410));
  await page.route('**/importHoldings', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await tapButton(page, 'Import 410 holdings');
  await expect.poll(() => readHoldingCount(member)).toBe(400);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(getText(page, 'Cost $12,300.00')).toBeVisible();
});

test('a free member sees the limit before anything is written', async ({ page }) => {
  const member = await openImport(page);
  await chooseCsvFile(page, createRoundsCsv(51));
  await expect(getText(page, 'More than the free plan holds')).toBeVisible();
  expect(await readHoldingCount(member)).toBe(0);
  await tapButton(page, 'Import first 50');
  await expect(getText(page, '50 holdings added')).toBeVisible();
});

test('a Premium member exports holdings that import as they were', async ({ page }) => {
  const member = await createMember({ plan: 'premium' });
  await addHoldings(member.uid, [{ name: '=SUM(A1)', mint: 'Münze Österreich' }]);
  await signIn(page, member);
  await openTab(page, 'More');
  await tapButton(page, /^Settings/);
  const download = page.waitForEvent('download');
  await tapButton(page, /Export holdings/);

  const { holdings } = await previewText(await readFile(await (await download).path(), 'utf8'));
  expect(holdings).toMatchObject([{ name: '=SUM(A1)', mint: 'Münze Österreich' }]);
});
