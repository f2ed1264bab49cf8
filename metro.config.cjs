const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite's web build loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

config.resolver.sourceExts.push('po');
config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');

// Metro would otherwise keep the server address of an earlier build in its cache.
config.cacheVersion = `api:${process.env.EXPO_PUBLIC_API_URL ?? ''}`;

module.exports = config;
