import { SAMPLE_STORIES } from '../packages/functions/dev/news/sampleStories';
import { expect, getText, openTab, signIn, tapButton, test } from './support/app';
import { createMember, runJob } from './support/server';

test('a fetched story opens in the reader, and in the web view after a failed load', async ({ page }) => {
  const [{ title, paragraphs }] = SAMPLE_STORIES;
  await runJob('refreshNewsJob');
  await signIn(page, await createMember());
  await openTab(page, 'More');
  await tapButton(page, /^News.*new stories/);
  await tapButton(page, new RegExp(`^${title}`));
  await expect(getText(page, paragraphs[1])).toBeVisible();

  await page.route('**/getSampleArticle*', (route) => route.abort(), { times: 1 });
  await tapButton(page, 'Open full article');
  await tapButton(page, 'Retry');
  await expect(page.frameLocator('iframe').getByRole('heading', { name: title })).toBeVisible();
});
