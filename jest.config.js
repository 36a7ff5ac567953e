/** Packages that publish ES modules or JSX, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@rneui',
  '@shopify/flash-list',
  '@exodus/bytes',
  'react-native',
  'lucide-react-native',
  'd3-',
  'internmap',
];

const transformIgnorePatterns = [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.ts$': ['ts-jest', { tsconfig: '<rootDir>/test/tsconfig.json' }],
    '\\.m?js$': 'babel-jest',
  },
  transformIgnorePatterns,
};

module.exports = {
  testTimeout: 60_000,
  // Jest retains memory from each suite, so a worker that runs many is restarted.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,scripts,bench}/**/*.test.ts'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns,
    },
    { ...nodeProject, displayName: 'browser', testMatch: ['<rootDir>/test/e2e/*.test.ts'] },
    { ...nodeProject, displayName: 'chrony', testMatch: ['<rootDir>/test/chrony/*.test.ts'] },
    { ...nodeProject, displayName: 'phone', testMatch: ['<rootDir>/test/phone/*.test.ts'] },
  ],
};
