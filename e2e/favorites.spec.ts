import { expect, fillFields, getButton, getText, openTab, signIn, tapButton, test } from './support/app';
import { addListings, createUniqueWord, searchMarketplace } from './support/listings';
import { createMember, firestore } from './support/server';

test('acceptance 11: a wish is shown to another member on the profile', async ({ page, openDevice }) => {
  const seller = await createMember({ displayName: 'Wishful seller' });
  const word = createUniqueWord();
  await addListings(seller.uid, [{ title: `Maple ${word}` }]);
  await signIn(page, seller);
  await openTab(page, 'More');
  await tapButton(page, /Favorites/);
  await tapButton(page, /Wish list/);
  await tapButton(page, 'Add a wish');
  await fillFields(page, { 'Looking for': 'Shield back Sovereigns', 'Max price (USD)': '1,200' });
  await tapButton(page, 'Save');
  await expect(getText(page, 'Shield back Sovereigns')).toBeVisible();

  const visitorPage = await openDevice(await createMember());
  await searchMarketplace(visitorPage, word);
  await tapButton(visitorPage, new RegExp(word));
  await tapButton(visitorPage, /Wishful seller/);
  await expect(getText(visitorPage, 'Gold · Coin · Up to $1,200.00')).toBeVisible();
  await expect(getText(visitorPage, 'Shield back Sovereigns')).toBeVisible();
});

test('a favorite listing keeps its title after it is removed', async ({ page }) => {
  const word = createUniqueWord();
  const [listing] = await addListings((await createMember()).uid, [{ title: `Maple ${word}` }]);
  await signIn(page, await createMember());
  await searchMarketplace(page, word);
  await expect(getButton(page, /over spot/)).toHaveCount(1);
  await tapButton(page, 'Add to favorites');
  await openTab(page, 'More');
  await tapButton(page, /Favorites/);
  await expect(getButton(page, new RegExp(word))).toContainText('$4,315.00');

  await firestore.doc(`listings/${listing.id}`).update({ status: 'removed', statusReason: 'seller' });
  await expect(getButton(page, new RegExp(word))).toContainText('No longer available');
});
