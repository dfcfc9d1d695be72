import { TEST_LOGINS } from '../../packages/functions/dev/testLogins';
import { expect, getButton, getText, openTab, signIn, tapButton, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { createMember } from '../support/server';

test('sample favorites and wishes', async ({ page }) => {
  await signIn(page, TEST_LOGINS.free);
  await openTab(page, 'More');
  await tapButton(page, /Favorites/);
  await expect(getText(page, 'No longer available')).toBeVisible();
  await captureScreen(page, 'favorites-listings');
  await page.getByRole('radio', { name: 'Dealers' }).click();
  await expect(getButton(page, /Harbor Coin/)).toBeVisible();
  await captureScreen(page, 'favorites-dealers');
  await page.getByRole('radio', { name: 'Items' }).click();
  await captureScreen(page, 'favorites-items');
  await tapButton(page, /Wish list/);
  await expect(getText(page, 'Carson City Morgans')).toBeVisible();
  await captureScreen(page, 'favorites-wish-list');
  await tapButton(page, /Libertad/);
  await captureScreen(page, 'favorites-wish-form');
});

test('no favorites or wishes', async ({ page }) => {
  await signIn(page, await createMember());
  await openTab(page, 'More');
  await tapButton(page, /Favorites/);
  await expect(getText(page, 'No favorite listings')).toBeVisible();
  await captureScreen(page, 'favorites-empty');
  await tapButton(page, /Wish list/);
  await expect(getText(page, 'What are you hunting for?')).toBeVisible();
  await captureScreen(page, 'favorites-wish-list-empty');
});
