import { createClient } from '@supabase/supabase-js';
import { randomUUID } from 'node:crypto';

import { CLIENT_OPTIONS } from '../domain/backendSettings.js';
import { CONTENT_BUCKET } from '../domain/bundle/format.js';
import { EditorError } from './terminal.js';

const REQUEST_TIMEOUT_MS = 60_000;
const NAMES_PER_PAGE = 100;
const CACHE_FOR_A_YEAR = '31536000';

function adviceFor({ message, statusCode }) {
  if (/bucket not found/i.test(message)) return 'Apply the migrations in supabase/ to the project first.';
  if (['401', '403'].includes(statusCode)) return 'Check that SUPABASE_SECRET_KEY belongs to this project.';
  return 'It is safe to run the command again.';
}

/** A project's content bucket. */
export function openBucket({ url, secretKey }) {
  let clockErrorMs = 0;
  async function fetchInTime(input, init) {
    const response = await fetch(input, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    // No cache answers a POST, so its date is the server's own.
    if (init.method === 'POST') clockErrorMs = Date.now() - Date.parse(response.headers.get('date')) || 0;
    return response;
  }
  const client = createClient(url, secretKey, { ...CLIENT_OPTIONS, global: { fetch: fetchInTime } });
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
    /** How far this computer's clock was ahead of the server's, when the bucket was last listed. */
    clockErrorMs: () => clockErrorMs,
    /** The names at the bucket's top level. */
    async list() {
      const names = [];
      let page;
      do {
        page = await settle(
          'list the bucket',
          objects.list('', { limit: NAMES_PER_PAGE, offset: names.length }),
        );
        names.push(...page.map(({ name }) => name));
      } while (page.length === NAMES_PER_PAGE);
      return names;
    },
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
