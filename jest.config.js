const ES_MODULE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'expo.*',
  '@expo.*',
  '@gorhom',
  '@sentry',
  '@shopify/flash-list',
  '@tamagui',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@tests/(.*)$': '<rootDir>/tests/$1',
  },
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
};

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/app/**/*.test.ts?(x)'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPhone.ts'],
  };
}

function createNodeProject(directory) {
  return {
    ...sharedConfig,
    displayName: directory,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/tests/${directory}/**/*.test.ts`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('contract'),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
