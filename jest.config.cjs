process.env.TZ = 'America/New_York';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'api',
      roots: ['<rootDir>/api', '<rootDir>/common'],
      transform: { '\\.js$': ['babel-jest', { plugins: ['@babel/plugin-transform-modules-commonjs'] }] },
    },
  ],
};
