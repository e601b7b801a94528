module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/core', '<rootDir>/scripts'],
      testMatch: ['**/*.test.ts'],
    },
    {
      displayName: 'backend',
      testEnvironment: 'node',
      roots: ['<rootDir>/backend/src'],
      testMatch: ['**/*.test.ts'],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/(src|watch)/**/*.test.ts?(x)'],
      modulePathIgnorePatterns: ['<rootDir>/backend'],
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native.*|@reduxjs|immer|react-redux)/)',
      ],
    },
  ],
};
