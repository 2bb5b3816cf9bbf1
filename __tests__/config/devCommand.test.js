import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { startTestProject } from '../support/testProject.js';

// With --help, Expo prints its usage in place of serving the app.
const runDev = (options) =>
  promisify(execFile)(process.execPath, [path.resolve('dev/start.js'), '--help'], options);

test('with no settings and no emulator, it says what to install or set', async () => {
  await expect(runDev({ cwd: tmpdir(), env: { PATH: tmpdir() } })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/install the Supabase CLI.*set EXPO_PUBLIC_SUPABASE_URL/s),
  });
});

test('it sends nothing to a project that the settings name, even with its secret key', async () => {
  const project = await startTestProject();
  const { stdout } = await runDev({ env: { ...process.env, ...project.settings } }).finally(project.stop);
  expect(stdout).toContain('expo start');
  expect(project.requests).toEqual([]);
});
