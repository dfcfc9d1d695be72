import sharp from 'sharp';

export function createTestImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'goldenrod' } });
}

/** A 2000x1000 JPEG with a GPS position and an orientation tag that makes it a portrait. */
export function createGeotaggedJpeg() {
  return createTestImage(2000, 1000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}
