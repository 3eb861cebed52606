const { execFileSync } = require('node:child_process');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

execFileSync(process.execPath, [require.resolve('./unpackFont.js')]);

const config = getDefaultConfig(__dirname);
// expo-sqlite on the web.
config.resolver.assetExts.push('wasm');

// The worker gets our mended file layer, which wraps the package's own.
const STAND_INS = new Map([
  ['./wa-sqlite/AccessHandlePoolVFS', join(__dirname, 'services/sqliteFiles.web.ts')],
  [
    'expo-sqlite-file-layer',
    join(require.resolve('expo-sqlite/package.json'), '../web/wa-sqlite/AccessHandlePoolVFS.js'),
  ],
]);
config.resolver.resolveRequest = (context, name, platform) =>
  STAND_INS.has(name)
    ? { type: 'sourceFile', filePath: STAND_INS.get(name) }
    : context.resolveRequest(context, name, platform);

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
