import { createClient } from '@supabase/supabase-js';
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { CLIENT_OPTIONS } from '../domain/backendSettings.js';
import { CONTENT_BUCKET } from '../domain/bundle/format.js';
import { PACKED_BOUNDARIES_FILE } from '../scripts/boundaries/packedFile.js';

const runSupabase = (...words) => execFileSync('supabase', words, { encoding: 'utf8' });

export const hasSupabaseCommand = () => !spawnSync('supabase', ['--help']).error;

function readEmulatorSettings() {
  const status = JSON.parse(runSupabase('status', '-o', 'json'));
  return {
    EXPO_PUBLIC_SUPABASE_URL: status.API_URL,
    EXPO_PUBLIC_SUPABASE_KEY: status.PUBLISHABLE_KEY,
    SUPABASE_SECRET_KEY: status.SECRET_KEY,
  };
}

/** Starts the local emulator on this checkout's migrations and function, and gives its settings. */
export function startEmulator() {
  // An existing pack is left alone: it may hold an editor's finer boundaries.
  if (!existsSync(PACKED_BOUNDARIES_FILE)) execFileSync(process.execPath, ['scripts/packBoundaries.js']);
  runSupabase('start');
  return readEmulatorSettings();
}

export function publishRealContent(settings) {
  const env = { ...process.env, ...settings };
  execFileSync(process.execPath, ['publisher/cli.js', 'publish', '--yes'], { env, stdio: 'inherit' });
}

export const editorClient = (settings) =>
  createClient(settings.EXPO_PUBLIC_SUPABASE_URL, settings.SUPABASE_SECRET_KEY, {
    ...CLIENT_OPTIONS,
    // A test worker that is busy compiling would not notice the emulator closing an idle connection.
    global: { headers: { Connection: 'close' } },
  });

/** The settings of the running emulator, which is started first if it does not answer. */
export async function ensureEmulator() {
  if (spawnSync('supabase', ['status']).status !== 0) return startEmulator();
  const settings = readEmulatorSettings();
  const { error } = await editorClient(settings).storage.getBucket(CONTENT_BUCKET);
  return error ? startEmulator() : settings;
}
