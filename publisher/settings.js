import { loadProjectEnv } from '@expo/env';

import { findSettingsProblems } from '../domain/backendSettings.js';
import { parsePublicKeys } from '../domain/bundle/signature.js';
import { isPrivateKey, PRIVATE_KEY_PREFIX, publicKeyOf } from './signing.js';
import { EditorError } from './terminal.js';

/**
 * @typedef {object} Signer
 * @property {string | null} privateKey Null when releases go unsigned.
 * @property {string[]} appKeys Those built into the app, if the settings give them.
 * @property {string[]} publicKeys The keys whose signatures we trust, the private key's own included.
 */

/** A value from the environment, or else from .env. */
function setting(name) {
  loadProjectEnv(process.cwd(), { silent: true });
  return process.env[name]?.trim() ?? '';
}

/** @returns {Signer} */
export function readSigner() {
  const privateKey = setting('CONTENT_SIGNING_KEY') || null;
  const appKeys = parsePublicKeys(setting('EXPO_PUBLIC_CONTENT_PUBLIC_KEYS'));
  if (privateKey && !isPrivateKey(privateKey)) {
    throw new EditorError(
      `CONTENT_SIGNING_KEY must be the private key from keygen: ${PRIVATE_KEY_PREFIX} and 64 characters.`,
    );
  }
  if (!appKeys) {
    throw new EditorError(
      'EXPO_PUBLIC_CONTENT_PUBLIC_KEYS must be public keys from keygen, with commas between.',
    );
  }
  const ownKey = privateKey && publicKeyOf(privateKey);
  if (appKeys.length === 0) return { privateKey, appKeys, publicKeys: ownKey ? [ownKey] : [] };
  if (!appKeys.includes(ownKey)) {
    throw new EditorError(
      'The app would refuse this release. Set CONTENT_SIGNING_KEY to the private half of a key in EXPO_PUBLIC_CONTENT_PUBLIC_KEYS.',
    );
  }
  return { privateKey, appKeys, publicKeys: appKeys };
}

export function readProjectSettings() {
  const url = setting('EXPO_PUBLIC_SUPABASE_URL').replace(/\/$/, '');
  const secretKey = setting('SUPABASE_SECRET_KEY');
  if (findSettingsProblems({ url }).includes('EXPO_PUBLIC_SUPABASE_URL')) {
    throw new EditorError("Set EXPO_PUBLIC_SUPABASE_URL to the project's URL, in .env or the environment.");
  }
  if (!/^(?!sb_publishable_)[\w.-]+$/.test(secretKey) || isPrivateKey(secretKey)) {
    throw new EditorError("Set SUPABASE_SECRET_KEY to the project's secret key, in .env or the environment.");
  }
  return { url, secretKey };
}
