const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push('woff2');
  return config;
};
