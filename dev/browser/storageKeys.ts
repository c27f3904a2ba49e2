/** The localStorage keys of the browser stand-ins. A switch is on while its key is set. */
export const STORAGE_KEYS = {
  tokens: 'device.tokens',
  offlineSwitch: 'device.offline',
  photoDeniedSwitch: 'device.photoDenied',
  mediaDeniedSwitch: 'device.mediaDenied',
} as const;
