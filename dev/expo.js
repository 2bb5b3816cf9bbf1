import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { DevError } from './failure.js';
import { LOCAL_KEYS } from './localKeys.js';

// No hosted services, and no tsconfig.json on account of the Edge Function's one-line entry.
const EXPO_SWITCHES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };

/** For an app that talks to the emulator and trusts the local key, whatever .env says. */
export const localAppSettings = (settings) => ({ ...LOCAL_KEYS, ...settings, EXPO_NO_DOTENV: '1' });

/** Runs an Expo command and gives its exit code. */
export async function runExpo(words, settings) {
  const env = { ...process.env, ...settings, ...EXPO_SWITCHES };
  const expo = spawn('npx', ['expo', ...words], {
    env,
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  const [code] = await once(expo, 'exit');
  return code;
}

export const TEST_BUILD_FOLDER = '.cache/build';

/** Exports release bundles that talk to the emulator. The secrets are set, so that a test can look for a leak. */
export async function exportTestBuild(platforms, settings) {
  // Metro caches code with the settings already inside, so these builds must not share a release's cache.
  const cache = path.resolve('.cache/metro', new URL(settings.EXPO_PUBLIC_SUPABASE_URL).port);
  mkdirSync(cache, { recursive: true });
  const words = ['export', '--source-maps', '--output-dir', TEST_BUILD_FOLDER];
  // Hermes's compiler is not built for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') words.push('--no-bytecode');
  const code = await runExpo([...words, ...platforms.flatMap((platform) => ['--platform', platform])], {
    ...localAppSettings(settings),
    CI: '1',
    TMPDIR: cache,
    TEMP: cache,
  });
  if (code !== 0) throw new DevError(`expo export ended with code ${code}.`);
}
