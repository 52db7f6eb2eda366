const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  configPath: './tailwind.config.ts',
  // Phones would otherwise get 14, and smaller text than the web build.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
