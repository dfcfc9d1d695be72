import sharp from 'sharp';

import { renderProductJpeg } from '../../packages/functions/dev/seed/samplePhotos';
import { TEST_LOGINS } from '../../packages/functions/dev/testLogins';
import { fillThickEagle, openAiTool } from '../support/ai';
import { expect, fillFields, getText, openTab, signIn, tapButton, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { addPhoto } from '../support/photos';

test('past results', async ({ page }) => {
  await signIn(page, TEST_LOGINS.free);
  await openTab(page, 'More');
  await tapButton(page, /of 5 left/);
  await expect(page.getByText(/High risk/)).toBeVisible();
  await captureScreen(page, 'ai-history');
  for (const [rowName, tool] of [
    [/High risk/, 'counterfeit'],
    [/Maple Leaf.*Price guide/s, 'price'],
    [/Confidence/, 'identify'],
  ]) {
    await tapButton(page, rowName);
    await captureScreen(page, `ai-${tool}-result`);
    await tapButton(page, 'Back');
  }
});

test('identify', async ({ page }) => {
  await openAiTool(page, 'Identify');
  await captureScreen(page, 'ai-identify');
  await tapButton(page, 'Past results');
  await expect(getText(page, 'No results yet')).toBeVisible();
  await captureScreen(page, 'ai-history-empty');
  await tapButton(page, 'Back');
  const picture = await renderProductJpeg({ metal: 'silver', form: 'coin', label: 'Sample coin' });
  await addPhoto(page, await sharp(picture).resize(120).blur(1.5).toBuffer());
  await tapButton(page, 'Identify');
  await expect(getText(page, 'Unsure')).toBeVisible();
  await captureScreen(page, 'ai-identify-unsure');
});

test('price guide at the Premium limit', async ({ page }) => {
  await openAiTool(page, 'Price guide', { plan: 'premium', aiUsedThisMonth: 100 });
  await captureScreen(page, 'ai-price-limit');
});

test('price guide with an error', async ({ page }) => {
  await openAiTool(page, 'Price guide');
  await fillFields(page, { Description: 'zzz' });
  await tapButton(page, 'Get a price range');
  await expect(getText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'ai-price-error');
});

test('counterfeit check', async ({ page, context }) => {
  await openAiTool(page, 'Fake check');
  await captureScreen(page, 'ai-counterfeit');
  await fillThickEagle(page);
  await addPhoto(page);
  await captureScreen(page, 'ai-counterfeit-filled');
  await context.setOffline(true);
  await fillFields(page, { 'Sold as': 'peace' });
  await tapButton(page, /Peace Dollar/);
  await fillFields(page, { 'Weight (g)': '26.6', 'Diameter (mm)': '38.1', 'Thickness (mm)': '2.5' });
  await captureScreen(page, 'ai-counterfeit-offline');
  await tapButton(page, 'Check measurements');
  await captureScreen(page, 'ai-counterfeit-silver');
});
