const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

execFileSync(process.execPath, [require.resolve('./unpackFont.js')]);

const config = getDefaultConfig(__dirname);
// expo-sqlite on the web.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
