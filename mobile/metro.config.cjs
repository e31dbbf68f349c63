const { getDefaultConfig } = require("expo/metro-config");

// Expo's switch for leaving out the 1 MB icon font of native tabs, which the app doesn't use.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = "1";

const config = getDefaultConfig(__dirname);
// The map's glyphs.
config.resolver.assetExts.push("pbf");

module.exports = config;
