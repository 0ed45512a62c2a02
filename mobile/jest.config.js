function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Jest runs CommonJS, and the `react-native` export of this package is an ES module.
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: [createProject('android'), createProject('ios')],
  // The first test of a run also waits for Babel to compile React Native.
  testTimeout: 120_000,
};
