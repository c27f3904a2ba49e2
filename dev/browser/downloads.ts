import type { PngImage } from '@fullspin/mobile/src/device/types';

export const downloadUrl = (url: string, fileName: string): void => {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
};

export const downloadImage = ({ base64, fileName }: PngImage): void =>
  downloadUrl(`data:image/png;base64,${base64}`, fileName);
