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

/** What has arrived of an object, in one request or several. */
export class ReceivedBytes {
  chunks = [];
  length = 0;
  /** Whether the server, asked for the rest, sent the object from its start. */
  wasRestarted = false;

  add(chunk) {
    this.chunks.push({ chunk, offset: this.length });
    this.length += chunk.length;
  }

  restart() {
    this.chunks = [];
    this.length = 0;
    this.wasRestarted = true;
  }

  join() {
    const bytes = new Uint8Array(this.length);
    for (const { chunk, offset } of this.chunks) bytes.set(chunk, offset);
    return bytes;
  }
}

async function readBody(response, received, { maxBytes, onReceived, signal }) {
  const reader = response.body.getReader();
  while (received.length <= maxBytes) {
    const { done, value } = await reader.read();
    // A native read can answer after the deadline, when the next request is already adding its own bytes.
    if (done || signal.aborted) return;
    received.add(value);
    onReceived?.();
  }
}

async function refusalOf(response, signal) {
  const { status } = response;
  if (status === 404) return new UpdateError('notPublished');
  // The object ends before the size that its manifest gives.
  if (status === 416) return new UpdateError('damaged');
  if (status === 400) {
    // Storage answers 400 for a missing object or bucket, with the real status in the body.
    const body = new ReceivedBytes();
    await readBody(response, body, { maxBytes: MAX_REFUSAL_BYTES, signal });
    if (SAYS_NOT_FOUND.test(new TextDecoder().decode(body.join()))) return new UpdateError('notPublished');
  }
  return new UpdateError('server', { status });
}

// A range of a compressed answer counts compressed bytes, and `fetch` only ever shows the plain ones. Browsers
// ask for no compression by themselves, and send this `Range` with no preflight; Expo's `fetch` must be told.
const restFrom = (offset) => ({ Range: `bytes=${offset}-`, 'Accept-Encoding': 'identity' });

/**
 * One request for what `received` still lacks of an object. It stops once there are more than `maxBytes`.
 * The SDK's `download` gives a Blob, which React Native cannot read, so this fetches the SDK's address.
 */
export async function requestObject(url, received, { maxBytes, onReceived }) {
  const request = new AbortController();
  const { signal } = request;
  const isContinued = received.length > 0;
  try {
    await withDeadline(REQUEST_DEADLINE_MS, async () => {
      const headers = isContinued ? restFrom(received.length) : {};
      const response = await fetch(url, { headers, signal, credentials: 'omit', redirect: 'error' });
      if (signal.aborted) return;
      const isTheRest = isContinued && response.status === 206;
      if (!isTheRest && response.status !== 200) throw await refusalOf(response, signal);
      if (isContinued && !isTheRest) received.restart();
      await readBody(response, received, { maxBytes, onReceived, signal });
    });
  } catch (error) {
    if (error instanceof UpdateError) throw error;
    throw new UpdateError(error instanceof DeadlineError ? 'timeout' : 'unreachable');
  } finally {
    // Hangs up on a body left unread. Cancelling the reader would not stop the transfer on iOS.
    request.abort();
  }
}
