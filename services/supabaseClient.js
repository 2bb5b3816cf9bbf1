import { createClient } from '@supabase/supabase-js';

import { CLIENT_OPTIONS, findSettingsProblems } from '../domain/backendSettings.js';

const readSettings = () => ({
  url: process.env.EXPO_PUBLIC_SUPABASE_URL?.trim(),
  key: process.env.EXPO_PUBLIC_SUPABASE_KEY?.trim(),
});

let connection = null;

/** Names of the settings that are unset or malformed. */
export const settingsProblems = () => findSettingsProblems(readSettings());

/** The client for the configured project, or null while a setting is unusable. */
export function supabaseClient() {
  if (settingsProblems().length > 0) return null;
  const { url, key } = readSettings();
  if (connection?.url !== url) connection = { url, client: createClient(url, key, CLIENT_OPTIONS) };
  return connection.client;
}
