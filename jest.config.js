// Gives screen tests Node's fetch classes in place of the phone's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const aliases = { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' };
const roots = ['<rootDir>/src', '<rootDir>/app'];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/__tests__/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/src/testing/setupScreenTests.tsx'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform } }] },
    moduleNameMapper: {
      ...aliases,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots,
      testMatch: ['**/__tests__/*.test.ts'],
      moduleNameMapper: aliases,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
