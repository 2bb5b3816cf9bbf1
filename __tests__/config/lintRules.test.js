import { spawnSync } from 'node:child_process';

const lint = (file, input) =>
  spawnSync('npx', ['eslint', '--stdin', '--stdin-filename', file], { input, encoding: 'utf8' }).stdout;

test.each([
  ['screens/Probe.js', '../db/content'],
  ['domain/probe.js', '../services/deadline.js'],
  ['hooks/probe.js', '../dev/emulator.js'],
  ['publisher/probe.js', '../db/content.js'],
])('ESLint stops %s from importing %s', (file, imported) => {
  expect(lint(file, `import '${imported}';\n`)).toContain('import/no-restricted-paths');
});

test.each(['domain/probe.js', 'screens/Probe.js'])('ESLint keeps what Hermes lacks out of %s', (file) => {
  const missing = [
    'Object.groupBy(rows, String)',
    'Map.groupBy(rows, String)',
    'Array.fromAsync(rows)',
    'Iterator.from(rows)',
    'rows.values().map(String)',
    'rows.matchAll(/a/g).some(String)',
    'rows.toArray()',
  ];
  const present = ['Object.values(rows).map(String)', '[...rows.keys()].map(String)'];
  const lines = [...missing, ...present].map(
    (call, line) => `export const probe${line} = (rows) => ${call};`,
  );
  const refusedLines = lint(file, lines.join('\n')).match(/\d+(?=:\d+ .*no-restricted)/g);
  expect(refusedLines.map((line) => missing[line - 1])).toEqual(missing);
});
