import { parseProjectEnv } from '@expo/env';

import { hasSupabaseCommand, publishRealContent, startEmulator } from './emulator.js';
import { runExpo } from './expo.js';

const NOTHING_TO_TALK_TO = `Rodavía needs a Supabase project to download its content from. Either:
  - install the Supabase CLI, so that \`supabase\` is on PATH (https://supabase.com/docs/guides/local-development), or
  - set EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_KEY (see .env.example).`;

function prepareEmulator() {
  if (!hasSupabaseCommand()) {
    console.error(NOTHING_TO_TALK_TO);
    process.exit(1);
  }
  console.log('No Supabase settings: starting the local emulator and publishing the content there.');
  const settings = startEmulator();
  publishRealContent(settings);
  const { SUPABASE_SECRET_KEY, ...appSettings } = settings;
  // A .env with blank settings would otherwise override these.
  return { ...appSettings, EXPO_NO_DOTENV: '1' };
}

const configured = { ...parseProjectEnv('.', { mode: 'development', silent: true }).env, ...process.env };
const hasSettings = configured.EXPO_PUBLIC_SUPABASE_URL || configured.EXPO_PUBLIC_SUPABASE_KEY;

process.exitCode = await runExpo(['start', ...process.argv.slice(2)], hasSettings ? {} : prepareEmulator());
