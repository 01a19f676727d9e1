const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const ES_MODULE_PACKAGES = 'p-map|react-error-boundary';

/** Tests in `.test.ts` files render nothing, so they run on plain Node. */
function createNodeProject(displayName, testMatch, setupFiles) {
  return {
    displayName,
    testMatch,
    setupFiles,
    moduleNameMapper,
    transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES}|expo/virtual)`],
  };
}

/** Tests in `.test.tsx` files render the whole app. */
function createAppProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/hermes.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES}|@?react-native|@react-navigation|@?expo|standard-navigation)`,
    ],
  };
}

module.exports = {
  // The first run transforms all of React Native.
  testTimeout: 120_000,
  projects: [
    createNodeProject('node', ['<rootDir>/{src,dev,test}/**/*.test.ts'], ['<rootDir>/test/setup/hermes.ts']),
    createAppProject('ios', ['<rootDir>/test/**/*.test.tsx']),
    createAppProject('android', ['<rootDir>/test/acceptance/*.test.tsx']),
    createNodeProject('content', ['<rootDir>/scripts/**/*.test.ts'], []),
  ],
};
