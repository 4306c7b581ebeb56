const { transform: expoTransform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const NATIVE_TESTS = ['<rootDir>/frontend/**/*.native.test.ts?(x)'];
const APP_DIRECTORIES = ['frontend', 'dev/fakes', 'dev/phone', 'dev/preview'];

const common = {
  modulePathIgnorePatterns: ['<rootDir>/backend/', '<rootDir>/dev/.state/', '/dist/'],
};

function createAppProject(displayName, platform, overrides) {
  const [babelJest, babelOptions] = expoTransform[SCRIPT_PATTERN];
  return {
    ...common,
    displayName,
    preset: `jest-expo/${platform}`,
    // The platform presets drop the Babel options that the base preset resolves.
    transform: {
      [SCRIPT_PATTERN]: [
        babelJest,
        { ...babelOptions, caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/frontend/testing/setup.ts'],
    ...overrides,
  };
}

function createNodeProject(directory, ignoredDirectories = []) {
  return {
    ...common,
    displayName: directory,
    testEnvironment: 'node',
    // digest-fetch is published only as an ES module.
    transformIgnorePatterns: ['/node_modules/(?!digest-fetch/)'],
    testMatch: [`<rootDir>/${directory}/**/*.test.ts?(x)`],
    testPathIgnorePatterns: ['/node_modules/', ...ignoredDirectories.map((d) => `<rootDir>/${d}/`)],
    transform: {
      [SCRIPT_PATTERN]: [
        '@swc/jest',
        { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
      ],
    },
  };
}

module.exports = {
  testTimeout: 20_000,
  // Jest's default is one worker on a machine with two cores.
  maxWorkers: 2,
  projects: [
    createAppProject('app', 'ios', {
      testMatch: APP_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts?(x)`),
      testPathIgnorePatterns: ['/node_modules/', '\\.native\\.test\\.tsx?$'],
    }),
    createAppProject('ios', 'ios', { testMatch: NATIVE_TESTS }),
    createAppProject('android', 'android', { testMatch: NATIVE_TESTS }),
    createNodeProject('api-client'),
    createNodeProject('gateway'),
    createNodeProject('panel'),
    createNodeProject('dev', APP_DIRECTORIES),
    createNodeProject('e2e'),
  ],
};
