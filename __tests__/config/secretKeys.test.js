import { existsSync, writeFileSync } from 'node:fs';

import { refusePublicSecrets } from '../../plugins/secretKeys.js';
import { makeKeyPair } from '../../publisher/signing.js';
import { copyProject } from './projectCopy.js';

const SECRET_KEY = 'sb_secret_madeUpForTests';
const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
const legacyKey = (role) => `${encode({ alg: 'HS256' })}.${encode({ iss: 'supabase', role })}.madeUp`;

test.each([
  ['a secret key', SECRET_KEY],
  ['a secret key pasted with quotes and spaces', ` "${SECRET_KEY}" `],
  ['a service-role key', legacyKey('service_role')],
])('refuses %s under any public name', (_kind, key) => {
  expect(() => refusePublicSecrets({ EXPO_PUBLIC_SUPABASE_KEY: key })).toThrow('EXPO_PUBLIC_SUPABASE_KEY');
  expect(() => refusePublicSecrets({ EXPO_PUBLIC_SUPABASE_URL: key })).toThrow('EXPO_PUBLIC_SUPABASE_URL');
});

test.each([
  ['a publishable key', 'sb_publishable_madeUpForTests'],
  ['an anon key', legacyKey('anon')],
  ['an empty setting', ''],
  ['a malformed key, which the app itself explains', 'eyJ.not.json'],
])("accepts %s beside the editor's secret", (_kind, key) => {
  const settings = { EXPO_PUBLIC_SUPABASE_KEY: key, SUPABASE_SECRET_KEY: SECRET_KEY };
  expect(() => refusePublicSecrets(settings)).not.toThrow();
});

describe('the signing keys', () => {
  const { privateKey, publicKey } = makeKeyPair();
  const build = (settings) => () => refusePublicSecrets({ CONTENT_SIGNING_KEY: privateKey, ...settings });

  test.each([
    ['in the list of public keys', { EXPO_PUBLIC_CONTENT_PUBLIC_KEYS: `${publicKey},${privateKey}` }],
    ['without its prefix', { EXPO_PUBLIC_CONTENT_PUBLIC_KEYS: privateKey.slice(-64) }],
    ['under a public name only', { CONTENT_SIGNING_KEY: '', EXPO_PUBLIC_SIGNING_KEY: privateKey }],
  ])('stop a build with the private one %s', (_name, settings) => {
    expect(build(settings)).toThrow('holds the private signing key');
  });

  test('stop a build with a cut public one', () => {
    expect(build({ EXPO_PUBLIC_CONTENT_PUBLIC_KEYS: publicKey.slice(1) })).toThrow('would accept no content');
    expect(build({ EXPO_PUBLIC_CONTENT_PUBLIC_KEYS: publicKey })).not.toThrow();
  });
});

describe('with a secret key in .env', () => {
  let project;
  beforeAll(() => {
    project = copyProject();
    writeFileSync(project.pathTo('.env'), `EXPO_PUBLIC_SUPABASE_KEY=${SECRET_KEY}\n`);
  });
  afterAll(() => project.remove());

  test.each([
    ['export', 'dist/_expo'],
    ['prebuild --no-install', 'android'],
    // What Gradle and Xcode run to bundle a release.
    [
      'export:embed --platform android --dev false --entry-file index.js --bundle-output app.bundle',
      'app.bundle',
    ],
  ])('expo %s stops without printing the key', (command, output) => {
    const { status, stdout, stderr } = project.expo(command.split(' '));
    expect(status).not.toBe(0);
    expect(stderr).toContain('EXPO_PUBLIC_SUPABASE_KEY holds a secret Supabase key');
    expect(stdout + stderr).not.toContain(SECRET_KEY);
    expect(existsSync(project.pathTo(output))).toBe(false);
  });
});
