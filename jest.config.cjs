process.env.TZ = 'America/New_York';

module.exports = {
  testTimeout: 120_000,
  // Jest would leave one core unused, which is half of a small machine.
  maxWorkers: Math.min(require('node:os').availableParallelism(), 6),
  projects: [
    {
      displayName: 'api',
      roots: ['<rootDir>/api', '<rootDir>/common'],
      transform: { '\\.js$': ['babel-jest', { plugins: ['@babel/plugin-transform-modules-commonjs'] }] },
    },
    {
      displayName: 'phone',
      rootDir: 'app',
      preset: '@react-native/jest-preset',
      setupFilesAfterEnv: ['<rootDir>/test/support/environment.cjs'],
      transform: { '\\.(js|cjs|tsx?)$': ['babel-jest', { configFile: require.resolve('./app/babel.config.js') }] },
      transformIgnorePatterns: ['node_modules/(?!(@react-native|react-native|@react-navigation|@shopify/flash-list|standard-navigation|uuid))'],
      // Node has no XMLHttpRequest, so axios and ws take their builds for Node.
      moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
    },
  ],
};
