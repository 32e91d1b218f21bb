const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'fast-check',
  'phosphor-react-native',
  'react-native',
  'standard-navigation',
  'tinybase',
];

/** The tests in these directories import nothing from React Native, so they run once, on Node. */
const CORE_DIRECTORIES = [
  'dev',
  'src/catalogue',
  'src/database',
  'src/domain',
  'src/state',
  'test/data',
].map((directory) => `<rootDir>/${directory}/`);

function createBaseProject(platform) {
  // The caller options make Babel compile the source as Metro does, React Compiler included.
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

function createPlatformProject(platform) {
  return {
    ...createBaseProject(platform),
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testPathIgnorePatterns: CORE_DIRECTORIES,
    setupFiles: ['@shopify/flash-list/jestSetup'],
  };
}

module.exports = {
  projects: [
    {
      ...createBaseProject('ios'),
      displayName: 'core',
      roots: CORE_DIRECTORIES,
      setupFiles: ['<rootDir>/test/property-setup.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
  // The first route test of a run compiles the whole app.
  testTimeout: 180_000,
};
