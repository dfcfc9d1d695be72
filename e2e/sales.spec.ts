import { expect, fillFields, getField, getText, signIn, tapButton, tapSheetButton, test } from './support/app';
import { addHoldings, createMember, firestore } from './support/server';

async function openSaleForm(page) {
  const member = await createMember();
  await addHoldings(member.uid, [{ name: 'Maple tube', quantity: 4, totalCost: '12000' }]);
  await signIn(page, member);
  await tapButton(page, /Maple tube/);
  await tapButton(page, /Record a sale/);
  return member;
}

async function loseResponse(route) {
  await route.fetch();
  await route.abort();
}

test('a partial sale shows its realized gain and can be undone', async ({ page }) => {
  await openSaleForm(page);
  await fillFields(page, { 'Pieces sold': '1', Proceeds: '4,200', Fees: '50' });
  await tapButton(page, 'Record sale');
  await expect(getText(page, 'Sale recorded')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getText(page, 'Cost $9,000.00')).toBeVisible();

  await tapButton(page, /Realized gain \+\$1,150\.00/);
  await tapButton(page, /Maple tube 1 sold/);
  await tapButton(page, 'Undo sale');
  await tapSheetButton(page, 'Undo sale');
  await expect(getText(page, 'No sales yet')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getText(page, 'Cost $12,000.00')).toBeVisible();
});

test('a whole sale whose response is lost keeps the input, and its retry makes one sale', async ({ page }) => {
  const { uid } = await openSaleForm(page);
  await page.route('**/recordSale', loseResponse, { times: 1 });
  await fillFields(page, { Proceeds: '17000' });
  await tapButton(page, 'Record sale');
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(getField(page, 'Proceeds')).toHaveValue('17000');

  await tapButton(page, 'Record sale');
  await expect(getText(page, 'Add your first holding')).toBeVisible();
  expect((await firestore.collection(`users/${uid}/sales`).get()).size).toBe(1);
});

test('a sale edited after a lost response says that the earlier figures were recorded', async ({ page }) => {
  await openSaleForm(page);
  await page.route('**/recordSale', loseResponse, { times: 1 });
  await fillFields(page, { 'Pieces sold': '1', Proceeds: '4200' });
  await tapButton(page, 'Record sale');
  await expect(page.getByRole('alert')).toBeVisible();

  await fillFields(page, { Proceeds: '4300' });
  await tapButton(page, 'Record sale');
  await expect(getText(page, 'Already recorded, with your earlier figures')).toBeVisible();
});
