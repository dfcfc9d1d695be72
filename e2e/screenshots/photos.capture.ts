import { renderProductJpeg } from '../../packages/functions/dev/seed/samplePhotos';
import { expect, getButton, signIn, tapButton, tapSheetButton, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { addPhoto } from '../support/photos';
import { addHoldings, createMember } from '../support/server';

test("a holding's photos", async ({ page }) => {
  const member = await createMember();
  await addHoldings(member.uid, [{ quantity: 2, totalCost: '7900' }]);
  await signIn(page, member);
  await tapButton(page, /Gold Maple Leaf/);
  await tapButton(page, 'Edit');
  for (const variant of [1, 2]) {
    await addPhoto(page, await renderProductJpeg({ metal: 'gold', form: 'coin', label: 'Sample coin', variant }));
  }
  await tapButton(page, 'Add photo');
  await captureScreen(page, 'photos-source');
  await tapSheetButton(page, 'Take a photo');
  await captureScreen(page, 'photos-camera');
  await tapButton(page, 'Take photo');
  await expect(getButton(page, 'Photo 3 of 3')).toBeVisible();
  await captureScreen(page, 'photos-field');
  await tapButton(page, 'Photo 2 of 3');
  await captureScreen(page, 'photos-actions');
  await tapSheetButton(page, 'Make cover photo');
  await tapButton(page, 'Save');
  await expect(page.locator('img[src$="rendition=full"]').first()).toBeAttached();
  await captureScreen(page, 'photos-carousel');
  await tapButton(page, 'View photo 2 of 3');
  await expect(page.getByRole('img', { name: 'Photo 2' })).toBeInViewport();
  await captureScreen(page, 'photos-viewer');
  await page.getByRole('img', { name: 'Photo 2' }).dblclick();
  await captureScreen(page, 'photos-viewer-zoomed');
});
