const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const ES_MODULE_PACKAGES = 'p-map';

/** Tests in `.test.ts` files render nothing, so they run on plain Node. */
function createNodeProject(displayName, testMatch, setupFiles) {
  return {
    displayName,
    testMatch,
    setupFiles,
    moduleNameMapper,
    transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['expo/internal/babel-preset'] }] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES}|expo/virtual)`],
  };
}

module.exports = {
  // The first run transforms all of React Native.
  testTimeout: 120_000,
  projects: [
    createNodeProject('node', ['<rootDir>/{src,dev,test}/**/*.test.ts'], ['<rootDir>/test/setup/hermes.ts']),
    createNodeProject('content', ['<rootDir>/scripts/**/*.test.ts'], []),
  ],
};
