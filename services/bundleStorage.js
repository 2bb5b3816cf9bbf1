import { CONTENT_BUCKET } from '../domain/bundle/format.js';
import { UpdateError } from './bundleFailure.js';
import { DeadlineError, withDeadline } from './deadline.js';
import { supabaseClient } from './supabaseClient.js';

const REQUEST_DEADLINE_MS = 15_000;
const MAX_REFUSAL_BYTES = 2000;
const SAYS_NOT_FOUND = /"statusCode":\s*"404"/;

/** The public address of an object in the content bucket, or null while a setting is unusable. */
export const objectUrl = (path, cacheNonce) =>
  supabaseClient()?.storage.from(CONTENT_BUCKET).getPublicUrl(path, { cacheNonce }).data.publicUrl ?? null;

async function readBody(response, maxBytes, onReceived) {
  const reader = response.body.getReader();
  const chunks = [];
  let length = 0;
  for (let read = await reader.read(); !read.done; read = await reader.read()) {
    chunks.push({ chunk: read.value, offset: length });
    length += read.value.length;
    if (length > maxBytes) return null;
    onReceived?.(length);
  }
  const bytes = new Uint8Array(length);
  for (const { chunk, offset } of chunks) bytes.set(chunk, offset);
  return bytes;
}

/** Storage answers 400 for a missing object or bucket, with the real status in the body. */
async function isNotFound(response) {
  if (response.status !== 400) return response.status === 404;
  const body = await readBody(response, MAX_REFUSAL_BYTES);
  return body !== null && SAYS_NOT_FOUND.test(new TextDecoder().decode(body));
}

/**
 * An object's bytes, or null as soon as there are more than `maxBytes`. The SDK's `download` gives a Blob,
 * which React Native cannot read, so this fetches the SDK's address.
 */
export async function downloadObject(path, { cacheNonce, maxBytes, onReceived }) {
  const request = new AbortController();
  try {
    return await withDeadline(REQUEST_DEADLINE_MS, async () => {
      const response = await fetch(objectUrl(path, cacheNonce), {
        signal: request.signal,
        credentials: 'omit',
        redirect: 'error',
      });
      if (response.status === 200) return readBody(response, maxBytes, onReceived);
      if (await isNotFound(response)) throw new UpdateError('notPublished');
      throw new UpdateError('server', { status: response.status });
    });
  } catch (error) {
    if (error instanceof UpdateError) throw error;
    throw new UpdateError(error instanceof DeadlineError ? 'timeout' : 'unreachable');
  } finally {
    // Hangs up on a body left unread. Cancelling the reader would not stop the transfer on iOS.
    request.abort();
  }
}
