import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import en from '../../i18n/en';

const FOLDERS = ['navigation', 'screens', 'components', 'hooks'];
// Any string or template that starts with a group's name, wherever it is then passed to `t`.
const KEY_IN_CODE = new RegExp(
  `['\`]((?:${Object.keys(en).join('|')})\\.(?:[\\w.]|\\$\\{[^}]+})+)['\`]`,
  'g',
);

const pathsOf = (strings) =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? key : pathsOf(value).map((inner) => `${key}.${inner}`),
  );

const keys = pathsOf(en).map((key) => key.replace(/_(zero|one|other)$/, ''));
const written = FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [...readFileSync(path.join(folder, file), 'utf8').matchAll(KEY_IN_CODE)])
    .map(([, key]) => key),
);

/** A `${…}` stands for any code, and a key may name a group whose member is chosen later. */
const patternOf = (key) =>
  new RegExp(`^${key.replace(/\$\{[^}]+}|\./g, (part) => (part === '.' ? '\\.' : '.+'))}(\\.|$)`);

// Which codes fill a template is tested beside each feature, and every screen test fails on a missing key.
test('every key that the code writes or builds exists', () => {
  expect(written.length).toBeGreaterThan(200);
  expect(written.filter((key) => !keys.some((known) => patternOf(key).test(known)))).toEqual([]);
});

test('every string is used', () => {
  const patterns = written.map(patternOf);
  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
