import { getRelativeDate } from '@fineweight/core/test/eventFixtures';
import { TEST_LOGINS } from '../../packages/functions/dev/testLogins';
import { expect, fillFields, getButton, getText, openTab, signIn, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/events';

test('sample shows', async ({ page, addEvent }) => {
  await addEvent({
    name: 'The 41st International Winter Convention of Numismatists, Assayers and Bullion Traders',
    city: 'Saint-Rémy-de-Provence',
    venue: 'Sample Palais des Congrès et des Expositions, lower ground floor',
    startDate: getRelativeDate(-2),
    endDate: getRelativeDate(1),
  });
  await signIn(page, TEST_LOGINS.premium);
  await openTab(page, 'More');
  await tapButton(page, /^Coin shows/);
  await expect(getButton(page, /^Unsave Front Range/)).toBeVisible();
  await captureScreen(page, 'events-list');
  await tapButton(page, /^The 41st/);
  await expect(getButton(page, 'Save show')).toBeVisible();
  await captureScreen(page, 'events-detail-long');
  await tapButton(page, 'Back');
  await tapButton(page, /^Front Range/);
  await expect(getButton(page, 'Saved')).toBeVisible();
  await captureScreen(page, 'events-detail');
  await tapButton(page, 'Back');
  await page.getByRole('radio', { name: 'Saved' }).click();
  await expect(getButton(page, /^Unsave Front Range/)).toBeVisible();
  await captureScreen(page, 'events-saved');
  await fillFields(page, { 'Search by city': 'Atlantis' });
  await expect(getText(page, 'No saved shows in that city')).toBeVisible();
  await captureScreen(page, 'events-no-results');
});

test('the editor', async ({ page }) => {
  await signIn(page, TEST_LOGINS.admin);
  await openTab(page, 'More');
  await tapButton(page, /^Admin/);
  await tapButton(page, /^Coin shows/);
  await expect(getButton(page, /^Front Range/)).toBeVisible();
  await captureScreen(page, 'events-admin');
  await tapButton(page, /^Front Range/);
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'events-form');
  await tapButton(page, 'Back');
  await tapButton(page, 'Add show');
  await tapButton(page, 'Publish');
  await captureScreen(page, 'events-form-errors');
});
