// Expo transpiles only the config file that it loads, not the TypeScript files that it imports.
require('tsx/cjs');

const { createAppConfig } = require('../app.config.ts');

module.exports = () => createAppConfig('..', process.env);
