const { getDefaultConfig } = require('expo/metro-config');

const PHONE_PLATFORMS = ['android', 'ios'];
const HTTPS_BASE_URL_PATTERN = /^https:\/\/[^\s/?#]+(\/[^\s/?#]+)*$/;

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const config = getDefaultConfig(__dirname);

// Babel inlines the address, so a transform cached with another address is stale.
config.cacheVersion += apiUrl;

config.transformer.getTransformOptions = async (
  _entries,
  { dev, platform },
) => {
  const isPhoneRelease = !dev && PHONE_PLATFORMS.includes(platform);
  if (isPhoneRelease && !HTTPS_BASE_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `A release build needs EXPO_PUBLIC_API_URL to be an https:// URL with no trailing slash; got "${apiUrl}"`,
    );
  }
  // With inlineRequires a module is evaluated on first use, which shortens start-up.
  return {
    transform: { experimentalImportSupport: true, inlineRequires: true },
  };
};

module.exports = config;
