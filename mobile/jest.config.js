const SHIPPED_AS_MODULES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@notifee',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'gifted-charts-core',
  'p-queue',
  'p-timeout',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  // The native projects are generated once, for both platforms.
  testPathIgnorePatterns: platform === 'ios' ? ['<rootDir>/test/config/'] : [],
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.ts'],
  // The app's own code runs as it ships: through the React Compiler.
  transform: {
    '/mobile/(src/.*|App)\\.tsx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
