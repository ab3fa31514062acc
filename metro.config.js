const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The web build's HEIC decoder is a file of its own, fetched when the first HEIC is picked.
config.resolver.assetExts.push("wasm");

module.exports = config;
