import { createTestNotification } from '@fineweight/core/test/notificationFixtures';
import { sendNotification } from '../packages/functions/src/notifications/sendNotification';
import { expect, signIn, test } from './support/app';
import { createMember } from './support/server';

function readDisplayedTitles(page) {
  return page.evaluate(() => window.fakePush.displayedNotifications.map(({ title }) => title));
}

test('a notification is displayed with a badge, and a tap opens its screen and clears both', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member);
  await sendNotification(member.uid, createTestNotification({ title: 'Look here', link: { route: 'Holdings' } }));
  await expect.poll(() => readDisplayedTitles(page)).toEqual(['Look here']);
  await expect(page.getByRole('tab', { name: 'More' })).toContainText('1');

  await page.evaluate(() => window.fakePush.pressNotification(window.fakePush.displayedNotifications[0]));
  await expect(page.getByRole('heading', { name: 'Holdings', exact: true })).toBeVisible();
  await expect.poll(() => readDisplayedTitles(page)).toEqual([]);
  expect(await page.evaluate(() => window.fakePush.badgeCount)).toBe(0);
});
