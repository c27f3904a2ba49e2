import { strToU8, zipSync } from 'fflate';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const UNCOMPRESSED_SIZE_OFFSET = 24;

export const zipFile = (text, fileName = 'fullspin.json') =>
  Buffer.from(zipSync({ [fileName]: strToU8(text) }));

export const zipWithDeclaredSize = (text, declaredSize) => {
  const zip = zipFile(text);
  const headerOffset = zip.lastIndexOf(CENTRAL_HEADER_SIGNATURE);
  zip.writeUInt32LE(declaredSize, headerOffset + UNCOMPRESSED_SIZE_OFFSET);
  return zip;
};
