// Expo reads the entry from package.json, so the dev entry needs a workspace of its own.
module.exports = { ...require('../app.config') };
