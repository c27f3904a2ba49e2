import { strFromU8, unzipSync } from 'fflate';

/** Returns the member's export: the ZIP bytes, its files by name, and the parsed JSON file. */
export const downloadExport = async member => {
  const { status, body: zip } = await member.get('/account/export');
  if (status !== 200) {
    throw new Error(`GET /account/export returned ${status}`);
  }
  const files = unzipSync(zip);
  return { zip, files, json: JSON.parse(strFromU8(files['fullspin.json'])) };
};
