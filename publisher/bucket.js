import { loadProjectEnv } from '@expo/env';
import { createClient } from '@supabase/supabase-js';
import { randomUUID } from 'node:crypto';

import { CLIENT_OPTIONS, findSettingsProblems } from '../domain/backendSettings.js';
import { CONTENT_BUCKET } from '../domain/bundle/format.js';
import { EditorError } from './terminal.js';

const REQUEST_TIMEOUT_MS = 60_000;
const CACHE_FOR_A_YEAR = '31536000';

function readSettings() {
  loadProjectEnv(process.cwd(), { silent: true });
  const url = process.env.EXPO_PUBLIC_SUPABASE_URL?.trim();
  const key = process.env.SUPABASE_SECRET_KEY?.trim();
  if (findSettingsProblems({ url }).includes('EXPO_PUBLIC_SUPABASE_URL')) {
    throw new EditorError("Set EXPO_PUBLIC_SUPABASE_URL to the project's URL, in .env or the environment.");
  }
  if (!/^(?!sb_publishable_)[\w.-]+$/.test(key ?? '')) {
    throw new EditorError("Set SUPABASE_SECRET_KEY to the project's secret key, in .env or the environment.");
  }
  return { url, key };
}

const fetchInTime = (input, init) =>
  fetch(input, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });

function adviceFor({ message, statusCode }) {
  if (/bucket not found/i.test(message)) return 'Apply the migrations in supabase/ to the project first.';
  if (['401', '403'].includes(statusCode)) return 'Check that SUPABASE_SECRET_KEY belongs to this project.';
  return 'It is safe to run the command again.';
}

/** The content bucket of the project that the settings name. */
export function openBucket() {
  const { url, key } = readSettings();
  const client = createClient(url, key, { ...CLIENT_OPTIONS, global: { fetch: fetchInTime } });
  const objects = client.storage.from(CONTENT_BUCKET);

  /** The call's data, or null when it ends in the status that the caller expects. */
  async function settle(action, call, expectedStatus) {
    // The SDK returns most failures, but throws when a body is cut.
    const { data, error } = await call.catch((thrown) => ({ error: thrown }));
    if (!error) return data;
    if (expectedStatus && error.statusCode === expectedStatus) return null;
    throw new EditorError(`Could not ${action} at ${url}: ${error.message}. ${adviceFor(error)}`);
  }

  return {
    url,
    /** The object's bytes, past any cache, or null if there is none. */
    async read(name) {
      const blob = await settle(`read ${name}`, objects.download(name, { cacheNonce: randomUUID() }), '404');
      return blob && Buffer.from(await blob.arrayBuffer());
    },
    /** Stores an object that never changes. False if its name is taken. */
    async create(name, body, contentType) {
      const upload = objects.upload(name, body, { contentType, cacheControl: CACHE_FOR_A_YEAR });
      return Boolean(await settle(`upload ${name}`, upload, '409'));
    },
    async replace(name, body, contentType) {
      await settle(
        `write ${name}`,
        objects.upload(name, body, { contentType, cacheControl: '0', upsert: true }),
      );
    },
  };
}
