import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { MAX_PHOTO_BYTES } from '@fineweight/core/photos/photo';
import { createGeotaggedJpeg, createTestImage } from '../../test/images';
import { encodeRenditions, MAX_RENDITION_BYTES } from './encodeRenditions';

it('rotates the pixels as the orientation tag says, within 1,600 px', async () => {
  const { full } = await encodeRenditions(await createGeotaggedJpeg());
  expect(await sharp(full).metadata()).toMatchObject({ format: 'jpeg', width: 800, height: 1600 });
});

it.each(['full', 'thumbnail'])('removes all metadata from the %s rendition', async (rendition) => {
  const original = await createGeotaggedJpeg();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const { exif, xmp, iptc, icc } = await sharp((await encodeRenditions(original))[rendition]).metadata();
  expect([exif, xmp, iptc, icc].filter(Boolean)).toEqual([]);
});

it('makes a 640 px thumbnail', async () => {
  const { thumbnail } = await encodeRenditions(await createGeotaggedJpeg());
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 320, height: 640 });
});

it('lowers the quality until noise fits a document', async () => {
  const pixels = createHash('shake128', { outputLength: 1600 * 1600 * 3 }).digest();
  const noise = await sharp(pixels, { raw: { width: 1600, height: 1600, channels: 3 } })
    .jpeg({ quality: 95 })
    .toBuffer();
  expect(noise.length).toBeGreaterThan(2 * MAX_RENDITION_BYTES);
  expect((await encodeRenditions(noise)).full.length).toBeLessThanOrEqual(MAX_RENDITION_BYTES);
});

it.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['text', async () => Buffer.from('not an image')],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', async () => (await createGeotaggedJpeg()).subarray(0, 3000)],
])('refuses %s', async (_name, createFile) => {
  await expect(encodeRenditions(await createFile())).rejects.toMatchObject({ code: 'photoUnreadable' });
});

it('refuses a file over 5 MB', async () => {
  await expect(encodeRenditions(Buffer.alloc(MAX_PHOTO_BYTES + 1))).rejects.toMatchObject({ code: 'photoTooLarge' });
});

it('refuses a small file with an excessive pixel count', async () => {
  const file = await createTestImage(5100, 5100).jpeg({ quality: 1 }).toBuffer();
  await expect(encodeRenditions(file)).rejects.toMatchObject({ code: 'photoTooLarge' });
});
