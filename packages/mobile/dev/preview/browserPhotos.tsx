import type { ReactNode } from 'react';
import type { Camera, ViewfinderProps } from '../../src/services/camera/camera';
import type { ImageResizer } from '../../src/services/imageResizer/imageResizer';
import type { PhotoLibrary } from '../../src/services/photoLibrary/photoLibrary';

import { useImperativeHandle } from 'react';

const SAMPLE_SCENE_URI = `data:image/svg+xml,${encodeURIComponent(`
  <svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
    <linearGradient id="gold" x2="1" y2="1"><stop stop-color="#fdeeb0"/><stop offset="1" stop-color="#96660f"/></linearGradient>
    <rect width="900" height="1200" fill="#24443c"/>
    <circle cx="450" cy="600" r="300" fill="url(#gold)" stroke="#c8962c" stroke-width="28"/>
    <text x="450" y="630" font-family="serif" font-size="90" text-anchor="middle" fill="#754f06">SAMPLE</text>
  </svg>`)}`;

function SampleViewfinder({ ref }: ViewfinderProps): ReactNode {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => SAMPLE_SCENE_URI }));
  return (
    <img
      alt=""
      src={SAMPLE_SCENE_URI}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}

export const browserCamera: Camera = { requestAccess: async () => 'granted', Viewfinder: SampleViewfinder };

export const browserPhotoLibrary: PhotoLibrary = {
  pickPhotos: (maxCount) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1 });
      input.onchange = () =>
        resolve([...(input.files ?? [])].slice(0, maxCount).map((file) => URL.createObjectURL(file)));
      input.oncancel = () => resolve([]);
      input.click();
    }),
};

export const browserImageResizer: ImageResizer = {
  async resizeToJpeg(uri, longEdge) {
    const image = new Image();
    image.src = uri;
    await image.decode();
    const scale = Math.min(1, longEdge / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.88 });
    return { uri: URL.createObjectURL(blob), byteCount: blob.size };
  },
};
