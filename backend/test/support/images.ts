import sharp from 'sharp';

export const SMALL_PNG = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'teal' },
})
  .png()
  .toBuffer();
