import { TEST_LOGINS } from '../../packages/functions/dev/testLogins';
import { expect, getButton, openTab, signIn, tapButton, test } from '../support/app';
import { captureScreen } from '../support/capture';

test('sample news', async ({ page }) => {
  await signIn(page, TEST_LOGINS.free);
  await openTab(page, 'More');
  await tapButton(page, /^News/);
  await expect(getButton(page, /^Silver extends/)).toBeVisible();
  await captureScreen(page, 'news-list');
  await tapButton(page, /^Silver extends/);
  await captureScreen(page, 'news-reader');

  const pendingRoute = new Promise((resolve) => page.route('**/getSampleArticle*', resolve, { times: 1 }));
  await tapButton(page, 'Open full article');
  await captureScreen(page, 'news-browser-loading');
  await (await pendingRoute).abort();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'news-browser-failed');
  await tapButton(page, 'Retry');
  await expect(page.frameLocator('iframe').getByRole('heading')).toBeVisible();
  await captureScreen(page, 'news-browser');
});
