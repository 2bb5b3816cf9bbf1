import { execFile } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { LOCAL_KEYS } from '../../dev/localKeys.js';
import { verifyManifest } from '../../domain/bundle/release.js';
import { openDesk } from '../support/editorDesk.js';
import { startTestProject } from '../support/testProject.js';

const RECEIPT = 'content/published.json';
const NO_DOCKER = 'echo "Cannot connect to the Docker daemon" >&2; exit 1';

let project;
beforeEach(async () => {
  project = await startTestProject();
});
afterEach(() => project.stop());

/** Runs a dev command with only the given shell scripts on PATH. They can append to the file `$CALLS`. */
function runDev(script, programs, settings = {}) {
  const { pathTo, read, write } = openDesk();
  write('calls', '');
  for (const [name, body] of Object.entries({ chromium: '', ...programs })) {
    writeFileSync(pathTo(name), `#!/bin/sh\n${body}`, { mode: 0o755 });
  }
  const env = { PATH: pathTo(''), CALLS: pathTo('calls'), EXPO_NO_DOTENV: '1', ...settings };
  return new Promise((resolve) => {
    execFile(process.execPath, [path.resolve('dev', script)], { env }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr, calls: read('calls').split('\n').filter(Boolean) }),
    );
  });
}

/** A `supabase` command whose emulator is the test's own project. */
function supabaseCommand({ isRunning }) {
  const status = JSON.stringify({
    API_URL: project.url,
    PUBLISHABLE_KEY: project.settings.EXPO_PUBLIC_SUPABASE_KEY,
    SECRET_KEY: project.settings.SUPABASE_SECRET_KEY,
  });
  return `if [ $1 != status ]; then echo $1 >> "$CALLS"; else (${isRunning} || [ -s "$CALLS" ]) && echo '${status}'; fi`;
}

describe.each(['start.js', 'test.js'])('%s', (script) => {
  test.each([
    ['install the Supabase CLI', {}],
    ['It needs Docker or Podman', { supabase: NO_DOCKER }],
  ])('ends with "%s" and no stack trace', async (words, programs) => {
    const { status, stderr } = await runDev(script, programs);
    expect(status).toBe(1);
    expect(stderr).toContain(words);
    expect(stderr).not.toMatch(/^\s+at /m);
  });
});

describe('npm run dev', () => {
  test('publishes signed content, gives the app only the public key, and leaves the checkout as it was', async () => {
    const receipt = () => existsSync(RECEIPT) && readFileSync(RECEIPT, 'utf8');
    const before = receipt();
    const { stdout } = await runDev('start.js', {
      supabase: supabaseCommand({ isRunning: false }),
      npx: 'export -p',
    });

    const [, publicKey] = /EXPO_PUBLIC_CONTENT_PUBLIC_KEYS=.(\w+)/.exec(stdout);
    const { data } = await project.bucket.download('manifest.json');
    expect(verifyManifest(JSON.parse(await data.text()), [publicKey])).toMatchObject({
      manifest: { version: 1 },
    });
    expect(stdout).not.toContain(LOCAL_KEYS.CONTENT_SIGNING_KEY);
    expect(stdout).not.toContain(project.settings.SUPABASE_SECRET_KEY);
    expect(receipt()).toBe(before);
  });

  test('sends nothing to a project that the settings name, even with its secret key', async () => {
    const { stdout } = await runDev('start.js', { npx: 'echo "$@"' }, project.settings);
    expect(stdout).toContain('expo start');
    expect(project.requests).toEqual([]);
  });
});

test.each([
  ['stops its emulator after passing', false, 'exit 0', { status: 0, calls: ['start', 'stop'] }],
  ['stops its emulator after failing', false, 'exit 1', { status: 1, calls: ['start', 'stop'] }],
  ['stops its emulator when interrupted', false, 'kill -INT $TEST_PID', { calls: ['start', 'stop'] }],
  ['leaves a running emulator alone', true, 'exit 1', { status: 1, calls: [] }],
])('npm test %s', async (_name, isRunning, lint, outcome) => {
  const programs = {
    supabase: `echo TEST_PID=$PPID > "$CALLS.pid"; ${supabaseCommand({ isRunning })}`,
    npm: `. "$CALLS.pid"; ${lint}`,
    npx: '',
  };
  expect(await runDev('test.js', programs)).toMatchObject(outcome);
});
