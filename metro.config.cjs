const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// A module is evaluated when first used, so launching does not wait for the camera, Markdown or the forms.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
