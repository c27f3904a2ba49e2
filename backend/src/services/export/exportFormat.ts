export const EXPORT_JSON_FILE_NAME = 'fullspin.json';
export const EXPORT_FORMAT = 'fullspin';
/** Incremented when a field is removed or changes meaning, not when one is added. */
export const EXPORT_VERSION = 1;
