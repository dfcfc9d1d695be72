import { renderProductJpeg } from '../../packages/functions/dev/seed/samplePhotos';
import { expect, tapButton, tapSheetButton } from './app';

/** Answers the open source sheet with one JPEG from the library. The default is a drawn gold coin. */
export async function choosePhoto(page, jpegBytes?) {
  const buffer = jpegBytes ?? (await renderProductJpeg({ metal: 'gold', form: 'coin', label: 'Sample coin' }));
  const fileChooser = page.waitForEvent('filechooser');
  await tapSheetButton(page, 'Choose from library');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Adds one photo to the visible `FormPhotoField`. */
export async function addPhoto(page, jpegBytes?) {
  const tiles = page.getByRole('button', { name: /^Photo \d+ of/ });
  const tileCount = await tiles.count();
  await tapButton(page, 'Add photo');
  await choosePhoto(page, jpegBytes);
  await expect(tiles).toHaveCount(tileCount + 1);
}
