const { availableParallelism } = require('node:os');

// With Expo's own fetch in place, axios gets no data back in Node.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// The test clinics' zone, so that the times on screen are the same on every machine.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@exodus',
  '@formatjs',
  '@notifee',
  'marked',
  'uuid',
];

function projectFor(platform, folders) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: folders.map((folder) => `<rootDir>/${folder}`),
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})(?!.*\\.mjs$)`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    // React Native's mocks would otherwise hold on to every screen that a file has drawn.
    clearMocks: true,
  };
}

module.exports = {
  // Android repeats the acceptance checks, and the tests of code that differs between the phones.
  projects: [
    projectFor('ios', ['src', 'dev/testing']),
    projectFor('android', ['src/acceptance', 'src/services']),
  ],
  globalSetup: '<rootDir>/dev/testing/startServers.ts',
  globalTeardown: '<rootDir>/dev/testing/stopServers.ts',
  testTimeout: 90_000,
  // Each worker has a server of its own, and PostgreSQL's connections are limited.
  maxWorkers: Math.min(3, availableParallelism()),
};
