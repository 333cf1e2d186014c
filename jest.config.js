// Japan is east of UTC, so a date derived from UTC fields fails the tests.
process.env.TZ = 'Asia/Tokyo';

const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'expo.*',
  '@expo.*',
  '@gorhom',
  '@lobehub',
  '@shopify/flash-list',
  'lucide-react-native',
  'nanoid',
  'nativewind',
  'standard-navigation',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/scripts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/native/'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {configFile: false, presets: ['babel-preset-expo']},
        ],
      },
      setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx', '**/src/services/native/**/*.test.ts'],
      transform: {
        '\\.mjs$': 'babel-jest',
        '\\.css$': '<rootDir>/test/setup/stylesheetTransformer.js',
      },
      resolver: '<rootDir>/test/setup/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/test/setup/failOnConsole.ts',
        '<rootDir>/test/setup/nativeViews.ts',
      ],
    },
  ],
};
