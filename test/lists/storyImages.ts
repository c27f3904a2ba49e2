import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { COVER_SIZES, getCoverStorageKey } from '@fullspin/contract/media';
import sharp from 'sharp';

/** Gives `album` a cover of the solid colour `[r, g, b]`. */
export const addSolidCover = async (api, album, [r, g, b]) => {
  const coverKey = randomUUID();
  for (const [sizeName, size] of Object.entries(COVER_SIZES)) {
    const create = {
      width: size,
      height: size,
      channels: 3,
      background: { r, g, b },
    };
    await api.context.mediaStorage.writeFile(
      getCoverStorageKey(coverKey, sizeName),
      await sharp({ create }).jpeg().toBuffer(),
    );
  }
  await api.db
    .updateTable('albums')
    .set({ cover_key: coverKey })
    .where('id', '=', album.id)
    .execute();
};

/** Taps the composer's button `name` and returns the file that it produced. */
export const exportStory = async (page, name) => {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name, exact: true }).tap();
  return sharp(await readFile(await (await download).path()));
};

const COLOR_TOLERANCE = 6;

/** Returns the `{ x, y }` of every pixel of `image` that has the colour `[r, g, b]`. */
export const findPixels = async (image, color) => {
  const { data, info } = await image
    .clone()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = [];
  for (let index = 0; index < info.width * info.height; index++) {
    const offset = index * info.channels;
    if (
      color.every(
        (value, channel) =>
          Math.abs(data[offset + channel] - value) <= COLOR_TOLERANCE,
      )
    ) {
      pixels.push({ x: index % info.width, y: Math.floor(index / info.width) });
    }
  }
  return pixels;
};

/** Counts the groups of `pixels` that have a gap between them along `axis`. */
export const countGroups = (pixels, axis) => {
  const positions = new Set(pixels.map(pixel => pixel[axis]));
  return [...positions].filter(position => !positions.has(position - 1)).length;
};

/** Returns the first and last rows that differ from the background, which has one colour a row. */
export const getContentBounds = async image => {
  const { data, info } = await image
    .clone()
    .greyscale()
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const hasContent = Array.from({ length: info.height }, (_, y) => {
    const row = data.subarray(y * info.width, (y + 1) * info.width);
    return row.some(value => Math.abs(value - row[0]) > COLOR_TOLERANCE);
  });
  return {
    top: hasContent.indexOf(true),
    bottom: hasContent.lastIndexOf(true),
  };
};
