const config = require('./config/create-metro-config')(__dirname);

// Babel inlines these settings, so a cached module is stale once one of them changes.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort()
  .join();

module.exports = config;
