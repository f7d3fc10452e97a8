const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The engine's worker and PDFium ship as files, for its WebView to load.
config.resolver.assetExts.push("script", "wasm");

module.exports = config;
