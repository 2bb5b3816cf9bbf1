import { makeKeyPair } from '../signing.js';

/** Lines for .env. */
export function keygen() {
  const { privateKey, publicKey } = makeKeyPair();
  return `
# Signs releases. Keep a copy in a password manager, and never commit it.
CONTENT_SIGNING_KEY=${privateKey}
# Built into the app. Keep any key that this one replaces here too, after a comma.
EXPO_PUBLIC_CONTENT_PUBLIC_KEYS=${publicKey}`;
}
