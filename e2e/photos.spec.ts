import sharp from 'sharp';

import { getEmulatorFunctionsUrl } from '@fineweight/core/dev/emulators';
import { getRenditionUrl } from '@fineweight/core/photos/photoUrl';
import { createGeotaggedJpeg } from '../packages/functions/test/images';
import { expect, getText, openTab, signIn, tapButton, tapSheetButton, test } from './support/app';
import { addPhoto } from './support/photos';
import { addHoldings, createMember, firestore } from './support/server';

async function openHoldingForm(page) {
  const member = await createMember();
  const [{ id }] = await addHoldings(member.uid, [{ name: 'Safe coin' }]);
  await signIn(page, member);
  await tapButton(page, /Safe coin/);
  await tapButton(page, 'Edit');
  const readPhotoUrls = async () => (await firestore.doc(`users/${member.uid}/holdings/${id}`).get()).get('photoUrls');
  return { member, readPhotoUrls };
}

function getLoadedUrls(page) {
  return page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
}

test('a photo with GPS data reaches a second device upright and without it, and lists load only its thumbnail', async ({
  page,
  openDevice,
}) => {
  const { member, readPhotoUrls } = await openHoldingForm(page);
  await addPhoto(page, await createGeotaggedJpeg());
  await tapButton(page, 'Save');
  await expect.poll(readPhotoUrls).toHaveLength(1);

  const secondDevice = await openDevice(member);
  await tapButton(secondDevice, 'All holdings');
  await expect(secondDevice.locator('img[src$="rendition=thumbnail"]').last()).toBeAttached();
  expect(await getLoadedUrls(secondDevice)).not.toContainEqual(expect.stringContaining('rendition=full'));

  const fullResponse = secondDevice.waitForResponse(/rendition=full/);
  await tapButton(secondDevice, /Safe coin/);
  const response = await fullResponse;
  const { width, height, exif } = await sharp(await response.body()).metadata();
  expect({ width, height, exif }).toEqual({ width: 800, height: 1600, exif: undefined });
  expect(response.headers()['cache-control']).toBe('private, max-age=31536000, immutable');
});

test('a photo added offline survives a restart and uploads on reconnect', async ({ page, context }) => {
  const { readPhotoUrls } = await openHoldingForm(page);
  await context.setOffline(true);
  await addPhoto(page);
  await tapButton(page, 'Save');
  await expect(getText(page, "Saved on this phone. It syncs when you're online.")).toBeVisible();

  // The preview itself needs the network to reload, so only the functions stay unreachable.
  await context.route(`${getEmulatorFunctionsUrl()}/**`, (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await expect(page.locator('img[src^="data:image/jpeg"]')).toBeAttached();

  await context.unrouteAll();
  await expect.poll(readPhotoUrls).toHaveLength(1);
});

test('a member takes an avatar, and removing it deletes the photo', async ({ page, request }) => {
  const member = await createMember();
  await signIn(page, member);
  await openTab(page, 'More');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Add photo');
  await tapSheetButton(page, 'Take a photo');
  await tapButton(page, 'Take photo');
  await expect(getText(page, 'Remove photo')).toBeVisible();

  const avatarUrl = (await firestore.doc(`profiles/${member.uid}`).get()).get('avatarUrl');
  const getStatus = async () =>
    (await request.get(getRenditionUrl(getEmulatorFunctionsUrl(), avatarUrl, 'thumbnail'))).status();
  expect(await getStatus()).toBe(200);
  await tapButton(page, 'Remove photo');
  await expect.poll(getStatus).toBe(404);
});
