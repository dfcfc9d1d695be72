import {
  expect,
  fillFields,
  getButton,
  getText,
  openTab,
  signIn,
  tapButton,
  tapSheetButton,
  test,
} from './support/app';
import { createUniqueWord } from './support/listings';
import { createMember } from './support/server';

async function openDealers(page) {
  await openTab(page, 'More');
  await tapButton(page, /^Dealers/);
}

test('acceptance 7: an approved dealer is listed with a badge and answers a quote', async ({ page, openDevice }) => {
  const businessName = `${createUniqueWord()} Bullion`;
  const businessPattern = new RegExp(businessName);
  const dealerPage = await openDevice(await createMember({ displayName: 'Dana Dealer' }));
  await signIn(page, await createMember({ displayName: 'Ada Admin', role: 'admin' }));

  await test.step('the member applies', async () => {
    await openDealers(dealerPage);
    await tapButton(dealerPage, 'Apply as dealer');
    await fillFields(dealerPage, {
      'Business name': businessName,
      'Registration number': 'REG-20417',
      City: 'Tucson',
      'About your business': 'A family shop that buys and sells coins.',
    });
    await dealerPage.getByRole('checkbox', { name: 'Silver' }).click();
    await tapButton(dealerPage, 'Send application');
    await expect(getText(dealerPage, 'In review')).toBeVisible();
  });

  await test.step('the admin approves', async () => {
    await openTab(page, 'More');
    await tapButton(page, /^Admin/);
    await tapButton(page, /^Dealers/);
    await tapButton(page, businessPattern);
    await tapButton(page, 'Approve');
    await tapSheetButton(page, 'Approve dealer');
    await expect(getText(page, 'Dealer approved')).toBeVisible();
    await expect(getText(dealerPage, "You're a verified dealer")).toBeVisible();
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
  });

  await test.step('the directory lists the dealer, who receives a request', async () => {
    await openDealers(page);
    await fillFields(page, { 'Search dealers': businessName });
    await expect(getButton(page, businessPattern).getByRole('img', { name: 'Verified dealer' })).toBeVisible();
    await tapButton(page, businessPattern);
    await tapButton(page, 'Request quote');
    await fillFields(page, { Items: 'Silver Maple Leafs', Quantity: '25' });
    await tapButton(page, 'Send request');
    await expect(getText(page, 'Quote · Open')).toBeVisible();
  });

  await test.step('the dealer answers and the member closes the request', async () => {
    await tapButton(dealerPage, 'Back');
    await tapButton(dealerPage, 'Quotes');
    await tapButton(dealerPage, /Ada Admin/);
    await tapButton(dealerPage, 'Send price');
    await fillFields(dealerPage, { 'Total price': '1,665' });
    await tapButton(dealerPage, 'Send quote');
    await expect(getText(page, '$1,665.00')).toBeVisible();
    await tapButton(page, 'Close quote request');
    await tapSheetButton(page, 'Close request');
    await expect(getText(dealerPage, 'Quote · Closed')).toBeVisible();
  });

  await test.step('the admin revokes the verification', async () => {
    await page.reload();
    await openTab(page, 'More');
    await tapButton(page, /^Admin/);
    await tapButton(page, /^Dealers/);
    await page.getByRole('radio', { name: 'Verified' }).click();
    await tapButton(page, businessPattern);
    await tapButton(page, 'Revoke verification');
    await fillFields(page, { Reason: 'The registration has lapsed.' });
    await tapButton(page, 'Revoke verification');
    await expect(getText(page, 'Verification revoked')).toBeVisible();
    await expect(getButton(page, businessPattern)).toBeHidden();
  });
});
