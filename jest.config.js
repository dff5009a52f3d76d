// These packages publish ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@noble',
  '@scure',
  'jose',
  'd3-',
  'internmap',
  'cookie/',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

/** Screen tests (`.tsx`) and tests of `src/native` run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.tsx', '**/native/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-platform.ts'],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  // A worker's heap grows with each screen test file, past 2 GB unless the worker is restarted.
  workerIdleMemoryLimit: '700MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.m?[jt]s$': 'babel-jest' },
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts', '!**/native/**'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
