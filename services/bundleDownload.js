import { randomUUID } from 'expo-crypto';

import { MANIFEST_OBJECT, MAX_BUNDLE_BYTES, MAX_MANIFEST_BYTES } from '../domain/bundle/format.js';
import { bundlePath } from '../domain/bundle/objectPath.js';
import { parseJson } from '../domain/bundle/release.js';
import { isCutOff, UpdateError } from './bundleFailure.js';
import { objectUrl, ReceivedBytes, requestObject } from './bundleStorage.js';

// About 4 kbit/s. A request that brings less has stalled, and waits for the next try.
const LEAST_PROGRESS_BYTES = 8000;

/** The part of a bundle that the last try left, as `{ sha256, received }`, or null. */
let unfinished = null;

/** The live manifest as it was published, not yet verified. */
export async function downloadManifest() {
  const received = new ReceivedBytes();
  await requestObject(objectUrl(MANIFEST_OBJECT, randomUUID()), received, { maxBytes: MAX_MANIFEST_BYTES });
  const published = received.length > MAX_MANIFEST_BYTES ? undefined : await parseJson(received.join());
  if (published === undefined) throw new UpdateError('damaged');
  return published;
}

/** Repeats `request` for as long as each one is cut short but brings the bundle well forward. */
async function requestUntilWhole(request, received, size) {
  let before;
  const hasAdvanced = () => !received.wasRestarted && received.length - before >= LEAST_PROGRESS_BYTES;
  // A request can also end early with no error: Android reports a cut body as complete.
  do {
    before = received.length;
    try {
      await request();
    } catch (error) {
      if (!isCutOff(error.failure) || (received.length < size && !hasAdvanced())) throw error;
    }
  } while (received.length < size && hasAdvanced());
}

/** The bytes of the manifest's bundle. Caches may serve them, unless `skipCaches` says that one is suspect. */
export async function downloadBundle({ url, etag, sha256, bytes: size }, { skipCaches }, onProgress) {
  const path = bundlePath(url);
  if (!path) throw new UpdateError('invalid');
  const received = unfinished?.sha256 === sha256 ? unfinished.received : new ReceivedBytes();
  unfinished = null;

  const address = objectUrl(path, skipCaches ? randomUUID() : etag);
  const onReceived = () => onProgress(size ? Math.min(received.length / size, 1) : null);
  const request = () => requestObject(address, received, { maxBytes: size ?? MAX_BUNDLE_BYTES, onReceived });
  // Only a hash can tell that the pieces belong together.
  const canContinue = Boolean(sha256 && size);
  onReceived();
  try {
    await (canContinue ? requestUntilWhole(request, received, size) : request());
  } catch (error) {
    const isWorthKeeping = canContinue && !received.wasRestarted && error.failure.code !== 'damaged';
    if (isWorthKeeping) unfinished = { sha256, received };
    throw error;
  }
  if (received.length > MAX_BUNDLE_BYTES) throw new UpdateError('tooLarge');
  return received.join();
}
