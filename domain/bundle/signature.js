import { ed25519 } from '@noble/curves/ed25519.js';
import { hexToBytes } from '@noble/curves/utils.js';

const PURPOSE = 'rodavia-release';
const SIGNED_FIELDS = ['version', 'publishedAt', 'bytes', 'sha256', 'etag', 'url', 'schemaVersion'];
const PUBLIC_KEY = /^[0-9a-f]{64}$/i;
const SIGNATURE = /^[0-9a-f]{128}$/;

// The library's default tables take eight times longer to build than the one signature that a launch checks.
ed25519.Point.BASE.precompute(1);

/** What a manifest's `signature` covers: all its other fields, whatever their order or spacing. */
export const signedBytes = (manifest) =>
  new TextEncoder().encode(JSON.stringify([PURPOSE, ...SIGNED_FIELDS.map((field) => manifest[field])]));

const isPublicKey = (key) =>
  PUBLIC_KEY.test(key) &&
  ed25519.utils.isValidPublicKey(hexToBytes(key), false) &&
  !ed25519.Point.fromHex(key).isSmallOrder();

/** The keys of a comma-separated setting: none if it is unset or blank, and null if any is malformed. */
export function parsePublicKeys(setting = '') {
  if (setting.trim() === '') return [];
  const keys = setting
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
  return keys.length > 0 && keys.every(isPublicKey) ? keys : null;
}

/** Whether one of the keys made the manifest's signature. Keys and signature are in hexadecimal. */
export function isSignedBy(manifest, publicKeys) {
  const { signature } = manifest;
  if (typeof signature !== 'string' || !SIGNATURE.test(signature)) return false;
  const message = signedBytes(manifest);
  // RFC 8032's rules. The library's default accepts any message under a key of zeros.
  return publicKeys.some((key) =>
    ed25519.verify(hexToBytes(signature), message, hexToBytes(key), { zip215: false }),
  );
}
