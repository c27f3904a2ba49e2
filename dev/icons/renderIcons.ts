import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { resolveRepositoryPath } from '../paths';
import {
  ADAPTIVE_FOREGROUND,
  ADAPTIVE_MONOCHROME,
  ROUNDED_ICON,
  SQUARE_ICON,
} from './artwork';

const ANDROID_RESOURCES = 'mobile/android/app/src/main/res';
const IOS_ASSETS = 'mobile/ios/Fullspin/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const LAUNCH_LOGO_POINTS = 128;

const writePng = async (
  svg: string,
  sizePixels: number,
  relativePath: string,
): Promise<void> => {
  const outputPath = resolveRepositoryPath(relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  const image = sharp(Buffer.from(svg)).resize(sizePixels);
  // The App Store rejects an icon that has an alpha channel.
  await (svg === SQUARE_ICON ? image.removeAlpha() : image).toFile(outputPath);
};

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const prefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
  await writePng(ROUNDED_ICON, 48 * scale, `${prefix}.png`);
  await writePng(ADAPTIVE_FOREGROUND, 108 * scale, `${prefix}_foreground.png`);
  await writePng(ADAPTIVE_MONOCHROME, 108 * scale, `${prefix}_monochrome.png`);
  await writePng(
    ROUNDED_ICON,
    LAUNCH_LOGO_POINTS * scale,
    `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
  );
}

await writePng(
  SQUARE_ICON,
  1024,
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
);
for (const scale of IOS_SCALES) {
  await writePng(
    ROUNDED_ICON,
    LAUNCH_LOGO_POINTS * scale,
    `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
  );
}

await writeFile(
  resolveRepositoryPath('dev/browser/public/icon.svg'),
  ROUNDED_ICON,
);
