module.exports = require('../config/create-metro-config')(__dirname);
