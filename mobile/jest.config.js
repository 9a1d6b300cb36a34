module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/src/testing/unmountAfterEach.ts',
    '<rootDir>/src/testing/setup.ts',
  ],
  testTimeout: 120_000,
};
