const babelFor = (caller) => ({ '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }] });
const nodeOnly = { testEnvironment: 'node', transform: babelFor() };
const needsEmulator = { globalSetup: '<rootDir>/__tests__/support/emulatorSetup.js' };
const testsIn = (...folders) => folders.map((folder) => `<rootDir>/__tests__/${folder}/**/*.test.js`);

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
    {
      displayName: 'app',
      preset: 'jest-expo',
      // The preset leaves out the React Compiler, which the app is built with.
      transform: babelFor({ name: 'metro', bundler: 'metro', platform: 'ios', supportsReactCompiler: true }),
      ...needsEmulator,
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/nativeEdge.js'],
      moduleNameMapper: { '^\\./ExpoSQLite$': '<rootDir>/__tests__/support/nativeSqlite.js' },
      testMatch: testsIn('db', 'services', 'hooks', 'components', 'screens'),
    },
  ],
};
