import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import * as v from 'valibot';

import { SCHEMA_VERSION } from '../domain/bundle/format.js';
import { manifestSchema } from '../domain/bundle/manifest.js';
import { validationSteps } from '../domain/bundle/validate.js';
import { UpdateError } from './bundleFailure.js';

// On a phone each pause costs a frame, so pauses go by time worked and not by rows.
const WORK_BETWEEN_PAUSES_MS = 25;
// Expo's TextDecoder is written in JavaScript: a whole bundle in one call would hold the thread.
const BYTES_PER_DECODE = 65_536;

/** Gives a function to await between steps of long work. It lets the UI run when its turn is due. */
function createPacer() {
  let resumedAt = performance.now();
  return async () => {
    if (performance.now() - resumedAt < WORK_BETWEEN_PAUSES_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    resumedAt = performance.now();
  };
}

async function sha256Of(bytes) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function parseJson(bytes, pace) {
  try {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    let text = '';
    for (let start = 0; start < bytes.length; start += BYTES_PER_DECODE) {
      const end = start + BYTES_PER_DECODE;
      text += decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
      await pace();
    }
    return JSON.parse(text);
  } catch {
    throw new UpdateError('damaged');
  }
}

export async function readManifest(bytes) {
  const data = await parseJson(bytes, createPacer());
  // Before its shape, which a later schema may have changed.
  if (data?.schemaVersion > SCHEMA_VERSION) throw new UpdateError('appTooOld');
  const { success, output } = v.safeParse(manifestSchema, data);
  if (!success) throw new UpdateError('invalid');
  return output;
}

/** The validated bundle in `bytes`, if it is the one that the manifest announces. */
export async function readBundle(bytes, manifest, onProgress) {
  const pace = createPacer();
  if (manifest.bytes !== null && bytes.length !== manifest.bytes) throw new UpdateError('damaged');
  if (manifest.sha256 && (await sha256Of(bytes)) !== manifest.sha256) throw new UpdateError('damaged');

  const steps = validationSteps(await parseJson(bytes, pace));
  let step = steps.next();
  while (!step.done && step.value.problems.length === 0) {
    onProgress(step.value.progress);
    await pace();
    step = steps.next();
  }
  const { bundle, problems } = step.value;
  if (problems.length > 0 || bundle.version !== manifest.version) throw new UpdateError('invalid');
  return bundle;
}
