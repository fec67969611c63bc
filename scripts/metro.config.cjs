// The app's own configuration, for bundlePhone.js.
const config = require('../app/metro.config.js');

module.exports = { ...config, transformerPath: require.resolve('./metroTransformer.cjs') };
