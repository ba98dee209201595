module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  // Worklets in the bottom sheet's CommonJS build capture all of react-native.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@gorhom|@reduxjs|react-redux|immer|uuid))',
  ],
  // With an empty cache, the first test of a file includes transforming React Native.
  testTimeout: 180_000,
};
