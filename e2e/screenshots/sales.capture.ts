import { TEST_LOGINS } from '../../packages/functions/dev/testLogins';
import { expect, fillFields, getText, signIn, tapButton, tapSheetButton, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { addHoldings, createMember } from '../support/server';

test('sample sales', async ({ page }) => {
  await signIn(page, TEST_LOGINS.premium);
  await expect(getText(page, 'Realized gain')).toBeVisible();
  await captureScreen(page, 'sales-dashboard');
  await tapButton(page, /Realized gain/);
  await captureScreen(page, 'sales-list');
  await tapButton(page, /Gold Maple Leaf 1\/4 oz/);
  await captureScreen(page, 'sales-detail');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapButton(page, /American Gold Eagle/);
  await tapButton(page, /Record a sale/);
  await fillFields(page, { 'Pieces sold': '5' });
  await tapButton(page, 'Record sale');
  await captureScreen(page, 'sales-form-errors');
  await fillFields(page, { 'Pieces sold': '1', Proceeds: '4310', Fees: '25' });
  await captureScreen(page, 'sales-form');
});

test('a long name and a nine-digit gain, then no sales', async ({ page }) => {
  const member = await createMember();
  await addHoldings(member.uid, [{ name: 'Commemorative high-relief proof from the estate collection' }]);
  await signIn(page, member);
  await tapButton(page, /Commemorative/);
  await tapButton(page, /Record a sale/);
  await fillFields(page, { Proceeds: '123456789.12' });
  await tapButton(page, 'Record sale');
  await tapButton(page, /Realized gain/);
  await captureScreen(page, 'sales-list-long');
  await tapButton(page, /Commemorative/);
  await tapButton(page, 'Undo sale');
  await tapSheetButton(page, 'Undo sale');
  await expect(getText(page, 'No sales yet')).toBeVisible();
  await captureScreen(page, 'sales-empty');
});
