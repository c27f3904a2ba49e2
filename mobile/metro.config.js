const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Hoisted packages lie above the project root, and a URL path cannot hold "..".
config.transformer.publicPath = '/assets/?unstable_path=.';
// A module is evaluated on first use, so start-up skips unopened screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
