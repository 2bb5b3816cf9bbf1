import { createClient } from '@supabase/supabase-js';
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import path from 'node:path';

import { CLIENT_OPTIONS } from '../domain/backendSettings.js';
import { PACKED_BOUNDARIES_FILE } from '../scripts/boundaries/packedFile.js';
import { DevError } from './failure.js';
import { LOCAL_KEYS } from './localKeys.js';

const NO_COMMAND =
  'To run the local emulator, install the Supabase CLI, so that `supabase` is on PATH ' +
  '(https://supabase.com/docs/guides/local-development).';
const NOT_STARTED =
  'The local Supabase emulator did not start. It needs Docker or Podman, installed and running.';

function runSupabase(...words) {
  const result = spawnSync('supabase', words, { encoding: 'utf8', maxBuffer: Infinity });
  if (result.error) throw new DevError(NO_COMMAND);
  return result;
}

/** Null if the command knows of no emulator. One that it knows of may still be stopped. */
function readEmulatorSettings() {
  const { status, stdout } = runSupabase('status', '-o', 'json');
  if (status !== 0) return null;
  const { API_URL, PUBLISHABLE_KEY, SECRET_KEY } = JSON.parse(stdout);
  return {
    EXPO_PUBLIC_SUPABASE_URL: API_URL,
    EXPO_PUBLIC_SUPABASE_KEY: PUBLISHABLE_KEY,
    SUPABASE_SECRET_KEY: SECRET_KEY,
  };
}

// An existing pack is left alone: it may hold an editor's finer boundaries.
function ensureBoundaries() {
  if (!existsSync(PACKED_BOUNDARIES_FILE)) execFileSync(process.execPath, ['scripts/packBoundaries.js']);
}

/** Starts the local emulator on this checkout's migrations and function, and gives its settings. */
export function startEmulator() {
  ensureBoundaries();
  const { status, stderr } = runSupabase('start');
  const settings = status === 0 && readEmulatorSettings();
  if (!settings) throw new DevError(`${stderr}\n${NOT_STARTED}`.trim());
  return settings;
}

export const editorClient = (settings) =>
  createClient(settings.EXPO_PUBLIC_SUPABASE_URL, settings.SUPABASE_SECRET_KEY, {
    ...CLIENT_OPTIONS,
    // A test worker that is busy compiling would not notice the emulator closing an idle connection.
    global: { headers: { Connection: 'close' } },
  });

async function runningEmulator() {
  const settings = readEmulatorSettings();
  return settings && !(await editorClient(settings).storage.listBuckets()).error ? settings : null;
}

/** The settings of the running emulator, which is started first if it does not answer. */
export const ensureEmulator = async () => (await runningEmulator()) ?? startEmulator();

/** As `ensureEmulator`, but one that it starts is stopped when this process ends, however it ends. */
export async function borrowEmulator() {
  const running = await runningEmulator();
  ensureBoundaries();
  if (running) return running;
  process.once('exit', () => runSupabase('stop'));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  return startEmulator();
}

/** Signs with the local key. It publishes a copy, so that the tool's receipt stays out of the checkout. */
export function publishRealContent(settings) {
  const desk = mkdtempSync(path.join(tmpdir(), 'rodavia-content-'));
  cpSync('content', path.join(desk, 'content'), { recursive: true });
  const { status } = spawnSync(
    process.execPath,
    [path.resolve('publisher/cli.js'), 'publish', '--yes', '--overwrite'],
    { cwd: desk, env: { ...process.env, ...LOCAL_KEYS, ...settings }, stdio: 'inherit' },
  );
  rmSync(desk, { recursive: true });
  if (status !== 0) throw new DevError('The content could not be published to the emulator.');
}
