// Here the date at `fakeTimers.now` differs from the test company's and from UTC's, so code that reads the device's
// date by mistake fails on every machine.
process.env.TZ = 'Pacific/Auckland';

// Prefixes of the packages that publish untranspiled source or ES modules only.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@reduxjs',
  'react-redux',
  'immer',
  'color',
  'supercluster',
  'kdbush',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    fakeTimers: {
      // 10:20 on TODAY (dev/testing/clock.ts) in the test company's time zone.
      now: Date.parse('2027-01-12T13:20:00Z'),
      // These do not depend on time. A fake immediate that reaches the real clearImmediate, as StatusBar's does after
      // jest.useRealTimers(), corrupts Node's immediate queue and hangs the run.
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    },
    modulePathIgnorePatterns: ['<rootDir>/backend/', '<rootDir>/output/'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    // Only rendering and the native adapters depend on the platform.
    createProject('android', ['<rootDir>/**/*.test.tsx', '<rootDir>/services/native/*.test.ts']),
  ],
  // The first screen test of a run also transforms every lazily imported React Native module.
  testTimeout: 120_000,
  // A worker with no open handle can need more than the default 500 ms to release its heap, which Jest reports as a leak.
  workerGracefulExitTimeout: 10_000,
};
