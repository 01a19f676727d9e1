const rootConfig = require('../app.config');

// This directory is the project root, so each asset path is one level further away.
const config = JSON.parse(JSON.stringify(rootConfig).replaceAll('./assets/', '../assets/'));

module.exports = { ...config, platforms: [...config.platforms, 'web'], web: { favicon: config.icon } };
