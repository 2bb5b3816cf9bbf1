import { parseProjectEnv } from '@expo/env';

import { publishRealContent, startEmulator } from './emulator.js';
import { localAppSettings, runExpo } from './expo.js';
import { withPlainFailures } from './failure.js';

const WITHOUT_EMULATOR =
  'To use a hosted project instead, set EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_KEY (see .env.example).';

function startOrExplain() {
  try {
    return startEmulator();
  } catch (error) {
    error.message += `\n${WITHOUT_EMULATOR}`;
    throw error;
  }
}

function prepareEmulator() {
  console.log('No Supabase settings: starting the local emulator and publishing the content there.');
  const settings = startOrExplain();
  publishRealContent(settings);
  const { SUPABASE_SECRET_KEY, CONTENT_SIGNING_KEY, ...appSettings } = localAppSettings(settings);
  return appSettings;
}

await withPlainFailures(async () => {
  const configured = { ...parseProjectEnv('.', { mode: 'development', silent: true }).env, ...process.env };
  const hasSettings = configured.EXPO_PUBLIC_SUPABASE_URL || configured.EXPO_PUBLIC_SUPABASE_KEY;
  process.exitCode = await runExpo(['start', ...process.argv.slice(2)], hasSettings ? {} : prepareEmulator());
});
