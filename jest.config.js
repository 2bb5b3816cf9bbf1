import expoPreset from 'jest-expo/jest-preset.js';

// Published only as ES modules, which Jest must compile.
const UNCOMPILED_PACKAGES = '@noble|@shopify/flash-list';

const babelFor = (caller) => ({ '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }] });
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES}|`),
);
const nodeOnly = {
  testEnvironment: 'node',
  transform: babelFor(),
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES})`],
};
const needsEmulator = { globalSetup: '<rootDir>/__tests__/support/emulatorSetup.js' };
const testsIn = (...folders) => folders.map((folder) => `<rootDir>/__tests__/${folder}/**/*.test.js`);

const onPhone = (platform, ...folders) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // The preset leaves out the React Compiler, which the app is built with.
  transform: babelFor({ name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true }),
  transformIgnorePatterns,
  ...needsEmulator,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/nativeEdge.js'],
  moduleNameMapper: { '^\\./ExpoSQLite$': '<rootDir>/__tests__/support/nativeSqlite.js' },
  testMatch: testsIn('services', 'screens', ...folders),
});

export default {
  testTimeout: 60_000,
  projects: [
    { displayName: 'pure', ...nodeOnly, testMatch: testsIn('domain', 'utils', 'theme', 'i18n') },
    {
      displayName: 'tools',
      ...nodeOnly,
      ...needsEmulator,
      testMatch: testsIn('publisher', 'supabase', 'config'),
    },
    onPhone('ios', 'db', 'hooks', 'components'),
    onPhone('android'),
  ],
};
