import Resizer from '@bam.tech/react-native-image-resizer';

import { nativeImageResizer } from './nativeImageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

it('scales down to a JPEG without metadata', async () => {
  Resizer.createResizedImage.mockResolvedValueOnce({ uri: 'file:///resized.jpg', size: 900 });
  expect(await nativeImageResizer.resizeToJpeg('source', 1600)).toEqual({ uri: 'file:///resized.jpg', byteCount: 900 });
  expect(Resizer.createResizedImage).toHaveBeenCalledWith('source', 1600, 1600, 'JPEG', 88, 0, null, false, {
    mode: 'contain',
    onlyScaleDown: true,
  });
});

it('rejects a file that the library cannot decode', async () => {
  Resizer.createResizedImage.mockRejectedValueOnce(new Error('Unable to load source image'));
  await expect(nativeImageResizer.resizeToJpeg('source', 1600)).rejects.toThrow();
});
