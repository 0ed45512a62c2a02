const { getSentryExpoConfig } = require('@sentry/react-native/metro');

module.exports = function createMetroConfig(projectDirectory) {
  const config = getSentryExpoConfig(projectDirectory, { includeWebReplay: false });
  config.resolver.assetExts.push('woff2');
  return config;
};
