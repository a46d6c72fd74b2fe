function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/apps/mobile/src', '<rootDir>/dev/mobile', '<rootDir>/test/app'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@shopify|standard-navigation)',
    ],
    // The compiled build of gesture-handler lacks the worklet transform.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/jest-setup.ts'],
  };
}

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
