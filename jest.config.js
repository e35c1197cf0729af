const expoPreset = require('jest-expo/jest-preset');

/** Packages that are published only as ES modules or as untranspiled React Native source. */
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@rnmapbox',
  'd3-',
  'internmap',
  'flatqueue',
  'memoize',
  'mimic-function',
  'p-timeout',
];

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [, babelOptions] = expoPreset.transform[SOURCE_PATTERN];
const caller = { ...babelOptions.caller, supportsReactCompiler: true };

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    ...expoPreset.transform,
    [SOURCE_PATTERN]: ['babel-jest', { ...babelOptions, caller }],
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/setUpPropertyTests.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/setUpPropertyTests.ts',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/setUpApp.ts'],
    },
  ],
};
