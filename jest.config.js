const DEVICE_ADAPTER_TESTS = '<rootDir>/lib/services/device/';

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

/** Modules that import nothing from React Native run once, on Node. */
const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', DEVICE_ADAPTER_TESTS],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
  },
};

/** Screens, hooks and device adapters run on each platform's preset. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      // Metro uses this package's `react-native` field, which Jest ignores. The worklets of its
      // CommonJS build capture all of React Native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', `${DEVICE_ADAPTER_TESTS}**/*.test.ts`],
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|standard-navigation|@gorhom|@shopify/flash-list|lucide-react-native))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first screen test of a run compiles the whole app.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};
