import { LIMITS } from '@fullspin/contract/limits';
import sharp from 'sharp';

import { AppError } from './errors';

// Untrusted bytes reach only these decoders; the SVG and TIFF loaders stay blocked.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
    'VipsForeignLoadNsgifBuffer',
  ],
});
sharp.cache(false);

const throwInvalidImage = (cause?: unknown): never => {
  throw new AppError(
    'invalid_image',
    'The file must be a JPEG, PNG, WebP or GIF image',
    { cause },
  );
};

/** Returns `image` upright, cropped to a square of `size` pixels, as a JPEG without metadata. */
export const createSquareJpeg = async (
  image: Buffer,
  size: number,
): Promise<Buffer> => {
  if (image.length === 0) {
    throwInvalidImage();
  }
  const { width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (width * height > LIMITS.imageMaxPixels) {
    throw new AppError(
      'payload_too_large',
      `The image is ${width}x${height}; the limit is ${LIMITS.imageMaxPixels / 1e6} megapixels`,
    );
  }
  return sharp(image)
    .autoOrient()
    .resize(size, size)
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(throwInvalidImage);
};
