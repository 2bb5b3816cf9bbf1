import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes } from '@noble/curves/utils.js';

import { signedBytes } from '../domain/bundle/signature.js';

// Both halves of a pair are 64 hexadecimal digits. The prefix lets a build refuse the private one.
export const PRIVATE_KEY_PREFIX = 'rodavia_secret_';
const PRIVATE_KEY = new RegExp(`^${PRIVATE_KEY_PREFIX}[0-9a-f]{64}$`);

const secretOf = (privateKey) => hexToBytes(privateKey.slice(PRIVATE_KEY_PREFIX.length));

export const isPrivateKey = (text) => PRIVATE_KEY.test(text);

export const publicKeyOf = (privateKey) => bytesToHex(ed25519.getPublicKey(secretOf(privateKey)));

export function makeKeyPair() {
  const privateKey = PRIVATE_KEY_PREFIX + bytesToHex(ed25519.utils.randomSecretKey());
  return { privateKey, publicKey: publicKeyOf(privateKey) };
}

/** With no key, the manifest stays unsigned. */
export function signManifest(manifest, privateKey) {
  if (!privateKey) return manifest;
  return { ...manifest, signature: bytesToHex(ed25519.sign(signedBytes(manifest), secretOf(privateKey))) };
}
