const SCRIPT_PATTERN = '\\.[jt]sx?$';
const APP_SOURCE_PATTERN = '^(?!.*node_modules).*(?<!\\.test)\\.tsx?$';

const commonOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

/** babel-preset-expo selects its plugins from the caller that Metro would pass. */
function createBabelTransform(caller) {
  return ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', ...caller } }];
}

function createPhoneProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/jest/phone-environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...commonOptions.moduleNameMapper,
      // Metro bundles these from source. In the CommonJS build, Babel does not recognise the swipeable's worklets.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/phone-setup.js', '<rootDir>/test/jest/worklet-setup.js'],
    // The first match applies. As in Metro, React Compiler runs on the app's source and not on its libraries.
    transform: {
      [APP_SOURCE_PATTERN]: createBabelTransform({ platform, supportsReactCompiler: true }),
      [SCRIPT_PATTERN]: createBabelTransform({ platform }),
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify))',
      '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
  };
}

const nodeProject = {
  ...commonOptions,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { [SCRIPT_PATTERN]: createBabelTransform({ platform: 'ios' }) },
  // Each read of a global crosses the sandbox's interceptor, which dominates the engine's per-tick cost.
  sandboxInjectedGlobals: ['Math', 'Number', 'Infinity'],
};

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  // React Native requires its components lazily, so a cold transform cache is filled during the first render.
  testTimeout: 120_000,
};
