const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The address is compiled into the bundle, so cached code could name an earlier build's server.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
