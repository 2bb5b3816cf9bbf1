import * as v from 'valibot';

import { MAX_BUNDLE_BYTES, SCHEMA_VERSION } from './format.js';
import { manifestSchema } from './manifest.js';
import { isSignedBy } from './signature.js';
import { validationSteps } from './validate.js';

// Expo's TextDecoder is written in JavaScript: a whole bundle in one call would hold the thread.
const BYTES_PER_DECODE = 65_536;

/** @typedef {'unsigned' | 'forged' | 'appTooOld' | 'tooLarge' | 'damaged' | 'invalid'} ReleaseFault */

function signatureFault(data, publicKeys) {
  if (publicKeys.length === 0) return null;
  // Without a hash, a signature would vouch for any bundle.
  if (!data?.signature || !data.sha256) return 'unsigned';
  return isSignedBy(data, publicKeys) ? null : 'forged';
}

/**
 * The part of `verifyRelease` that needs no bundle. With no keys it asks for no signature.
 * @returns {{ manifest: object } | { fault: ReleaseFault }}
 */
export function verifyManifest(data, publicKeys) {
  const fault = signatureFault(data, publicKeys);
  if (fault) return { fault };
  // Checked first, because a later schema may have changed the manifest's shape.
  if (data?.schemaVersion > SCHEMA_VERSION) return { fault: 'appTooOld' };
  const { success, output: manifest } = v.safeParse(manifestSchema, data);
  if (!success) return { fault: 'invalid' };
  return manifest.bytes > MAX_BUNDLE_BYTES ? { fault: 'tooLarge' } : { manifest };
}

/** The JSON in the bytes, or undefined if they hold none. */
export async function parseJson(bytes, onStep) {
  try {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    let text = '';
    for (let start = 0; start < bytes.length; start += BYTES_PER_DECODE) {
      const end = start + BYTES_PER_DECODE;
      text += decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
      await onStep?.();
    }
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Decides whether a release can be trusted, for the app and the editor's tool alike.
 * @param release The manifest as published, the bundle's bytes as `body`, and their `sha256` in hexadecimal.
 * @param options `publicKeys`, the options of `validationSteps`, and `onStep(progress)`, which is awaited.
 * @returns {Promise<{ manifest: object, bundle: object } | { fault: ReleaseFault }>}
 */
export async function verifyRelease(
  { manifest: published, body, sha256 },
  { publicKeys, onStep, ...options },
) {
  const { manifest, fault } = verifyManifest(published, publicKeys);
  if (fault) return { fault };
  const isAnnounced =
    (manifest.bytes ?? body.length) === body.length && (manifest.sha256 ?? sha256) === sha256;
  const data = isAnnounced ? await parseJson(body, () => onStep?.(0)) : undefined;
  if (data === undefined) return { fault: 'damaged' };

  const steps = validationSteps(data, options);
  let step = steps.next();
  for (; !step.done && step.value.problems.length === 0; step = steps.next()) {
    await onStep?.(step.value.progress);
  }
  const { problems, ...content } = step.value;
  if (problems.length > 0 || content.bundle.version !== manifest.version) return { fault: 'invalid' };
  return { manifest, ...content };
}
