/** The screens, under each system's preset. Everything else runs in Node's own test runner, where the zone can change. */
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/screens/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/screens/setup.tsx'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

process.env.TZ = 'Europe/Berlin';

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
