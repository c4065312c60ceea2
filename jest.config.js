const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
]

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  const sourcePattern = '\\.[jt]sx?$'
  const [, { caller }] = preset.transform[sourcePattern]

  return {
    ...preset,
    // The id names the cache directory; its default depends on the checkout's absolute path.
    id: `brushbook-${platform}`,
    displayName: platform,
    rootDir: __dirname,
    roots: ['<rootDir>/apps/mobile'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      ...preset.transform,
      [sourcePattern]: ['<rootDir>/apps/mobile/jest.transformer.js', { caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/apps/mobile/jest.stylesheet.js',
      '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
      '^@test/(.*)$': '<rootDir>/apps/mobile/test/$1',
      ...preset.moduleNameMapper,
    },
    setupFilesAfterEnv: [
      '<rootDir>/apps/mobile/jest.setup.ts',
      '<rootDir>/apps/mobile/test/setup.ts',
    ],
  }
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: '50%',
  // The first render in a test file transforms React Native's lazily imported modules.
  testTimeout: 120_000,
}
