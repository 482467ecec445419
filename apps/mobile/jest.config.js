const path = require('node:path')

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..')
/** Packages that ship only ES modules, besides those that the Expo preset transforms. */
const ES_MODULE_PACKAGES = ['uuid', 'lucide-react-native', '@exodus/bytes', 'jose', 'iso-639-2']

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  const [transformer, transformerOptions] = preset.transform['\\.[jt]sx?$']
  const babel = [
    transformer,
    { ...transformerOptions, configFile: path.join(__dirname, 'babel.config.js') },
  ]
  return {
    ...preset,
    displayName: platform,
    rootDir: REPOSITORY_DIRECTORY,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/test/routes'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/assets/(.*)$': '<rootDir>/apps/mobile/assets/$1',
      '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
      // Metro bundles these two from source.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { ...preset.transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/routes/support/setup.ts'],
  }
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '../../test/routes/support/global-setup.js',
  // Route tests run real FFmpeg, and the first one in a worker also transforms the whole app.
  testTimeout: 120_000,
}
