import { spawnSync } from 'node:child_process';

test.each([
  ['screens/Probe.js', '../db/content'],
  ['domain/probe.js', '../services/deadline.js'],
  ['hooks/probe.js', '../dev/emulator.js'],
  ['publisher/probe.js', '../db/content.js'],
])('ESLint stops %s from importing %s', (file, imported) => {
  const words = ['eslint', '--stdin', '--stdin-filename', file];
  const { stdout } = spawnSync('npx', words, { input: `import '${imported}';\n`, encoding: 'utf8' });
  expect(stdout).toContain('import/no-restricted-paths');
});
