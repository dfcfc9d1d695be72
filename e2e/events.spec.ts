import { getRelativeDate } from '@fineweight/core/test/eventFixtures';
import { expect, fillFields, getButton, getText, openTab, signIn, tapButton, tapSheetButton } from './support/app';
import { test } from './support/events';
import { createMember } from './support/server';

async function openCoinShows(page, member, city) {
  await signIn(page, member);
  await openTab(page, 'More');
  await tapButton(page, /^Coin shows/);
  await fillFields(page, { 'Search by city': city });
}

async function chooseDate(page, label, date) {
  await tapButton(page, new RegExp(`^${label}:`));
  await fillFields(page, { Date: date });
  await tapSheetButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
}

function readSchedule(page) {
  return page.evaluate(() => window.fakePush.scheduledNotifications);
}

test('acceptance 8: the Saved filter lists only saved events', async ({ page, addEvent }) => {
  await addEvent({ name: 'Chosen Expo', city: 'Quillford' });
  await addEvent({ name: 'Skipped Expo', city: 'Quillford' });
  await openCoinShows(page, await createMember(), 'quill');
  await tapButton(page, 'Save Chosen Expo');
  await expect(getText(page, 'Skipped Expo')).toBeVisible();

  await page.getByRole('radio', { name: 'Saved' }).click();
  await expect(getText(page, 'Skipped Expo')).toBeHidden();
  await expect(getButton(page, 'Unsave Chosen Expo')).toBeVisible();
});

test('a reminder opens the Paywall for a free member, and is scheduled after the purchase', async ({
  page,
  addEvent,
}) => {
  await addEvent({ name: 'Reminded Expo', city: 'Zephyr Bay', startDate: '2040-03-10', endDate: '2040-03-11' });
  await openCoinShows(page, await createMember(), 'zephyr');
  await tapButton(page, /^Reminded Expo/);
  await page.getByRole('switch', { name: 'Remind me the day before' }).click();
  await tapButton(page, /^Continue with/);

  await expect
    .poll(() => readSchedule(page))
    .toMatchObject([{ title: 'Reminded Expo starts tomorrow', displayAt: Date.parse('2040-03-09T09:00:00-07:00') }]);
});

test('an admin adds, edits and deletes a show', async ({ page }) => {
  await signIn(page, await createMember({ role: 'admin' }));
  await openTab(page, 'More');
  await tapButton(page, /^Admin/);
  await tapButton(page, /^Coin shows/);
  await tapButton(page, 'Add show');
  await fillFields(page, { Name: 'Draft Bourse', City: 'Yarrow', Venue: 'Town hall' });
  await chooseDate(page, 'First day', getRelativeDate(1));
  await chooseDate(page, 'Last day', getRelativeDate(2));
  await tapButton(page, 'Publish');

  await tapButton(page, /^Draft Bourse/);
  await fillFields(page, { Name: 'Final Bourse' });
  await tapButton(page, 'Save');

  await tapButton(page, 'Delete Final Bourse');
  await tapSheetButton(page, 'Delete show');
  await expect(getText(page, 'Final Bourse')).toBeHidden();
});
