import {
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  signIn,
  tapButton,
  tapSheetButton,
  test,
} from './support/app';
import { addListings, createUniqueWord, searchMarketplace } from './support/listings';
import { addPhoto } from './support/photos';
import { addHoldings, createMember } from './support/server';

test('acceptance 4: a free member with 3 active listings gets the Paywall', async ({ page }) => {
  const member = await createMember();
  await addListings(member.uid, [{}, {}, {}]);
  await signIn(page, member);
  await openTab(page, 'Marketplace');
  await tapButton(page, 'New listing');
  await expect(getButton(page, 'Restore purchases')).toBeVisible();
  await expect(getButton(page, 'Publish')).toBeHidden();
});

test('acceptance 10: a listing marked sold disappears from search', async ({ page }) => {
  const member = await createMember();
  const word = createUniqueWord();
  await addListings(member.uid, [{ title: `Maple ${word}` }]);
  await signIn(page, member);
  await searchMarketplace(page, word);
  await expect(getButton(page, /over spot/)).toHaveCount(1);
  await tapButton(page, new RegExp(word));
  await tapButton(page, 'Mark sold');
  await tapSheetButton(page, 'Mark sold');
  await expect(getText(page, 'No longer available')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getText(page, 'No matching listings')).toBeVisible();
});

test('a draft made from a holding survives a failed upload and a restart', async ({ page }) => {
  const member = await createMember();
  await addHoldings(member.uid, [{ name: 'Estate Maple', notes: 'Second tray of the safe' }]);
  await signIn(page, member);
  await tapButton(page, /Estate Maple/);
  await tapButton(page, 'List for sale');
  await addPhoto(page);
  await fillFields(page, { 'Asking price': '4,315' });
  await page.route('**/uploadPhoto', (route) => route.abort(), { times: 1 });
  await tapButton(page, 'Publish');
  await expect(getText(page, "A photo didn't upload.")).toBeVisible();

  await page.reload();
  await tapButton(page, /Estate Maple/);
  await tapButton(page, 'List for sale');
  await expect(getField(page, 'Asking price')).toHaveValue('4,315');
  await tapButton(page, 'Publish');

  await expect(getButton(page, 'View photo 1 of 1')).toBeVisible();
  await expect(getText(page, '$4,315.00')).toBeVisible();
  await expect(getText(page, 'Second tray of the safe')).toBeHidden();
  await tapButton(page, 'Mark sold');
  await tapSheetButton(page, 'Mark sold');
  await expect(getButton(page, 'Record the sale in your stack')).toBeVisible();
});

test('a publish refused at the limit resumes after an upgrade, and the listing is edited and deleted', async ({
  page,
}) => {
  const member = await createMember();
  await addHoldings(member.uid, [{ name: 'Estate Maple' }]);
  await signIn(page, member);
  await tapButton(page, /Estate Maple/);
  await tapButton(page, 'List for sale');
  await addPhoto(page);
  await fillFields(page, { 'Asking price': '4315' });

  await test.step('the limit is reached while the form is open', async () => {
    await addListings(member.uid, [{}, {}, {}]);
    await tapButton(page, 'Publish');
    await tapButton(page, 'Continue with Yearly');
    await expect(getText(page, '$4,315.00')).toBeVisible();
  });

  await test.step('an edit is retried after a lost connection', async () => {
    await tapButton(page, 'Edit');
    await fillFields(page, { 'Asking price': '4290' });
    await page.route('**/updateListing', (route) => route.abort(), { times: 1 });
    await tapButton(page, 'Save');
    await expect(getText(page, 'Something went wrong. Check your connection and try again.')).toBeVisible();
    await getButton(page, 'Save').dblclick();
    await expect(getText(page, '$4,290.00')).toBeVisible();
  });

  await test.step('a deleted listing moves to the ended ones', async () => {
    await tapButton(page, 'Delete listing');
    await tapSheetButton(page, 'Delete');
    await expect(getButton(page, 'List for sale')).toBeVisible();
    await tapButton(page, 'Back');
    await openTab(page, 'Marketplace');
    await tapButton(page, 'My listings');
    await page.getByRole('radio', { name: 'Ended' }).click();
    await expect(getButton(page, /Estate Maple.*Deleted/)).toBeVisible();
  });
});

test("search, a price range and a sort combine in the member's currency", async ({ page }) => {
  const word = createUniqueWord();
  const eagle = { title: `Silver Eagle ${word}`, metal: 'silver' };
  await addListings((await createMember()).uid, [
    { ...eagle, askPrice: '85', currency: 'GBP' },
    { ...eagle, askPrice: '132', currency: 'AUD' },
    { ...eagle, askPrice: '90', currency: 'EUR' },
    { ...eagle, askPrice: '90', currency: 'GBP' },
    { ...eagle, type: 'trade' },
  ]);
  await signIn(page, await createMember({ currency: 'EUR' }));
  await searchMarketplace(page, `${word} ASE`);
  await tapButton(page, 'Filters');
  await fillFields(page, { 'Max price (EUR)': '100' });
  await tapSheetButton(page, 'Show listings');
  await tapButton(page, 'Sort by: Newest');
  await tapSheetButton(page, 'Lowest price');
  await expect(getButton(page, new RegExp(word))).toHaveText([/≈€80\.00/, /€90\.00/, /≈€100\.00/]);
});
