import { TEST_LOGINS } from '../../packages/functions/dev/testLogins';
import { expect, fillFields, getText, signIn, tapButton, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { addHoldings, createMember } from '../support/server';

test('a sample stack', async ({ page }) => {
  await signIn(page, TEST_LOGINS.free);
  await expect(getText(page, 'Recently added')).toBeVisible();
  await expect(getText(page, 'Waiting for prices')).toBeHidden();
  await captureScreen(page, 'portfolio-dashboard');
  await tapButton(page, 'All holdings');
  await captureScreen(page, 'portfolio-holdings');
  await tapButton(page, /American Gold Eagle/);
  await captureScreen(page, 'portfolio-detail');
  await tapButton(page, 'Delete holding');
  await captureScreen(page, 'portfolio-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');
  await page.context().setOffline(true);
  await tapButton(page, 'Search');
  await fillFields(page, { 'Search holdings': 'rhodium' });
  await captureScreen(page, 'portfolio-holdings-no-results-offline');
});

test('a first holding', async ({ page }) => {
  await signIn(page, await createMember());
  await captureScreen(page, 'portfolio-empty');
  await tapButton(page, 'Add your first holding');
  await fillFields(page, { Name: 'krug' });
  await captureScreen(page, 'portfolio-form-catalog');
  await fillFields(page, { Name: '1984 Krugerrand', 'Unit weight': '1', Purity: '0.9167' });
  await tapButton(page, 'Save');
  await captureScreen(page, 'portfolio-form-errors');
});

test('long names and a nine-digit total', async ({ page }) => {
  const member = await createMember();
  const name = 'Commemorative high-relief proof from the estate collection, second strike';
  await addHoldings(member.uid, [{ name, quantity: 1500, weightUnit: 'kg', form: 'bar', totalCost: '123456789.12' }]);
  await signIn(page, member);
  await expect(getText(page, name)).toBeVisible();
  await captureScreen(page, 'portfolio-dashboard-long');
  await tapButton(page, /Commemorative/);
  await captureScreen(page, 'portfolio-detail-long');
});
