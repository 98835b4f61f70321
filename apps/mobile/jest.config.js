const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setupTests.js'],
    moduleNameMapper: { '^joi$': 'joi/dist/joi-browser.min.js' },
    transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['<rootDir>/{src,test}/**/*.test.{js,jsx}']),
    // Only the device adapters and `*.platform.test` files depend on the platform.
    createProject('android', [
      '<rootDir>/src/device/**/*.test.{js,jsx}',
      '<rootDir>/src/**/*.platform.test.{js,jsx}',
    ]),
  ],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
