const { dirname, join } = require('node:path');

const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@gluestack-ui',
  '@legendapp',
  '@shopify/flash-list',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.tsx'],
  setupFiles: ['<rootDir>/test/native/support/native-modules.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/native/support/styles.ts',
    '\\.otf$': '<rootDir>/test/native/support/asset.ts',
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$': join(
      dirname(require.resolve('lucide-react-native')),
      'icons/$1.js',
    ),
    // Node's build, so that requests reach the real server.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/native/support/set-up.js',
  globalTeardown: '<rootDir>/test/native/support/tear-down.js',
  // A second worker would compile the same files beside the first.
  maxWorkers: 1,
  testTimeout: 120_000,
};
