import { TIMEOUT_PHOTO_WIDTH } from '../packages/functions/test/fakeAiModel';
import { createTestImage } from '../packages/functions/test/images';
import { fillThickEagle, openAiTool } from './support/ai';
import { expect, fillFields, getButton, getField, getText, tapButton, test } from './support/app';
import { addPhoto } from './support/photos';
import { firestore } from './support/server';

async function readUsedCount({ uid }) {
  return (await firestore.doc(`users/${uid}`).get()).get('aiUsedThisMonth');
}

test('acceptance 9: an identify request that times out shows an error and is not counted', async ({ page }) => {
  const member = await openAiTool(page, 'Identify', { aiUsedThisMonth: 2 });
  await addPhoto(
    page,
    await createTestImage(TIMEOUT_PHOTO_WIDTH - 1)
      .jpeg()
      .toBuffer(),
  );
  await tapButton(page, 'Identify');

  await expect(getText(page, "That took too long, and it wasn't counted. Try again.")).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getText(page, '3 of 5 AI requests left')).toBeVisible();
  expect(await readUsedCount(member)).toBe(2);
});

test('an identified coin prefills a holding', async ({ page }) => {
  await openAiTool(page, 'Identify');
  await addPhoto(page);
  await tapButton(page, 'Identify');
  await tapButton(page, 'Add to holdings');

  await expect(getField(page, 'Name')).toHaveValue('American Gold Eagle 1 oz');
  await expect(getField(page, 'Unit weight')).toHaveValue('33.93');
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
});

test('the last free request gives a price range, and the next opens the Paywall', async ({ page }) => {
  await openAiTool(page, 'Price guide', { aiUsedThisMonth: 4 });
  await fillFields(page, { Description: 'Gold Maple Leaf' });
  await tapButton(page, 'Get a price range');
  await expect(getText(page, '$4,302.03 – $4,428.56')).toBeVisible();

  await tapButton(page, 'Price another');
  await expect(getText(page, '0 of 5 AI requests left')).toBeVisible();
  await fillFields(page, { Description: 'Gold Sovereign' });
  await tapButton(page, 'Get a price range');
  await expect(getText(page, "You've used all 5 of your free AI requests.")).toBeVisible();
});

test('measurements flag a copy offline with no requests left', async ({ page, context }) => {
  await openAiTool(page, 'Fake check', { aiUsedThisMonth: 5 });
  await context.setOffline(true);
  await fillThickEagle(page);
  await tapButton(page, 'Check measurements');
  await expect(getText(page, 'High risk')).toBeVisible();
});

test('a retry after a lost response counts once', async ({ page }) => {
  const member = await openAiTool(page, 'Price guide');
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route('**/getPriceGuidance', dropResponse, { times: 1 });
  await fillFields(page, { Description: 'Gold Sovereign' });
  await tapButton(page, 'Get a price range');
  await tapButton(page, 'Retry');

  await expect(getText(page, 'Comparable listings')).toBeVisible();
  expect(await readUsedCount(member)).toBe(1);
});
