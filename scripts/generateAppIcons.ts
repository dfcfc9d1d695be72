// Draws the app icons and launch images of both native projects. The coin matches src/ui/MetalArt.tsx.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const IOS_ASSETS_DIRECTORY = 'packages/mobile/ios/Fineweight/Images.xcassets';
const ANDROID_RESOURCES_DIRECTORY = 'packages/mobile/android/app/src/main/res';
const FONT_FILE = 'node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';

const MASTER_SIZE = 2000;
const LAUNCH_COIN_POINTS = 96;
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const COLORS = { highlight: '#FBE79C', gold: '#E3B341', shade: '#A87718', ink: '#7d5609', background: '#16171a' };
const BEAD_COUNT = 76;

function createSvg(content: string): Buffer {
  const size = `width="${MASTER_SIZE}" height="${MASTER_SIZE}"`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 100 100">${content}</svg>`);
}

/** `fontSize` is in hundredths of the image's width. */
function drawSymbol(fontSize: number): Promise<Buffer> {
  const font = `Inter SemiBold ${(fontSize * MASTER_SIZE) / 100}`;
  const text = `<span foreground="${COLORS.ink}">Au</span>`;
  return sharp({ text: { text, font, fontfile: FONT_FILE, rgba: true } })
    .png()
    .toBuffer();
}

async function drawCoin(): Promise<Buffer> {
  const beads = Array.from(
    { length: BEAD_COUNT },
    (_, index) => `<circle cx="87.5" cy="50" r="0.55" transform="rotate(${(index * 360) / BEAD_COUNT} 50 50)"/>`,
  );
  const disc = createSvg(`
    <linearGradient id="face" x2="1" y2="1">
      <stop stop-color="${COLORS.highlight}"/>
      <stop offset="0.45" stop-color="${COLORS.gold}"/>
      <stop offset="1" stop-color="${COLORS.shade}"/>
    </linearGradient>
    <linearGradient id="rim" x2="1" y2="1">
      <stop stop-color="${COLORS.shade}"/>
      <stop offset="0.55" stop-color="${COLORS.gold}"/>
      <stop offset="1" stop-color="${COLORS.highlight}"/>
    </linearGradient>
    <circle cx="50" cy="50" r="48" fill="url(#rim)"/>
    <circle cx="50" cy="50" r="43" fill="url(#face)"/>
    <g fill="${COLORS.ink}" opacity="0.5">${beads.join('')}</g>`);
  return sharp(disc)
    .composite([{ input: await drawSymbol(29) }])
    .png()
    .toBuffer();
}

/** Android tints notification icons and themed icons, and uses only their alpha channel. */
async function drawSilhouette(): Promise<Buffer> {
  return sharp(createSvg('<circle cx="50" cy="50" r="48" fill="#fff"/>'))
    .composite([{ input: await drawSymbol(48), blend: 'dest-out' }])
    .png()
    .toBuffer();
}

/** Centers `image`, scaled to `imageSize`, on a canvas that is transparent unless `background` is given. */
async function writeIcon(file: string, image: Buffer, imageSize: number, canvasSize: number, background?: string) {
  const margin = (canvasSize - imageSize) / 2;
  const icon = sharp(image)
    .resize(imageSize)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: background ?? '#0000' });
  mkdirSync(path.dirname(file), { recursive: true });
  // The App Store refuses an icon that has an alpha channel.
  await (background ? icon.flatten({ background }) : icon).png({ compressionLevel: 9 }).toFile(file);
}

const coin = await drawCoin();
const silhouette = await drawSilhouette();

await writeIcon(`${IOS_ASSETS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, coin, 820, 1024, COLORS.background);
for (const scale of [2, 3]) {
  const size = LAUNCH_COIN_POINTS * scale;
  await writeIcon(`${IOS_ASSETS_DIRECTORY}/LaunchCoin.imageset/LaunchCoin@${scale}x.png`, coin, size, size);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const drawableDirectory = `${ANDROID_RESOURCES_DIRECTORY}/drawable-${density}`;
  await writeIcon(`${ANDROID_RESOURCES_DIRECTORY}/mipmap-${density}/ic_launcher.png`, coin, 44 * scale, 48 * scale);
  await writeIcon(`${drawableDirectory}/ic_launcher_foreground.png`, coin, 60 * scale, 108 * scale);
  await writeIcon(`${drawableDirectory}/ic_launcher_monochrome.png`, silhouette, 48 * scale, 108 * scale);
  await writeIcon(`${drawableDirectory}/ic_notification.png`, silhouette, 24 * scale, 24 * scale);
  await writeIcon(`${drawableDirectory}/splash_icon.png`, coin, LAUNCH_COIN_POINTS * scale, 288 * scale);
}
