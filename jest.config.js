const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'phosphor-react-native',
  'react-native',
  'standard-navigation',
  'tinybase',
];

function createProject(platform) {
  // The caller options make Babel compile the source as Metro does, React Compiler included.
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first route test of a run compiles the whole app.
  testTimeout: 180_000,
};
