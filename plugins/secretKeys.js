import { parsePublicKeys } from '../domain/bundle/signature.js';
import { PRIVATE_KEY_PREFIX } from '../publisher/signing.js';

const JWT_PAYLOAD = /eyJ[\w-]*\.([\w-]+)\./;
const SERVICE_ROLE = /"role"\s*:\s*"service_role"/;

function isSecretKey(value) {
  const payload = JWT_PAYLOAD.exec(value)?.[1] ?? '';
  return value.includes('sb_secret_') || SERVICE_ROLE.test(Buffer.from(payload, 'base64url').toString());
}

/** Without its prefix, a private key looks like a public one. */
function isSigningKey(value, { CONTENT_SIGNING_KEY = '' }) {
  const digits = /[0-9a-f]{64}/.exec(CONTENT_SIGNING_KEY) ?? [];
  return [PRIVATE_KEY_PREFIX, ...digits].some((part) => value.toLowerCase().includes(part));
}

/** Expo compiles `EXPO_PUBLIC_` settings into the app, where anyone could read the key and replace the content. */
export function refusePublicSecrets(settings) {
  for (const [name, value] of Object.entries(settings)) {
    if (!name.startsWith('EXPO_PUBLIC_')) continue;
    if (isSecretKey(value)) {
      throw new Error(
        `${name} holds a secret Supabase key, which would be built into the app. ` +
          'Use the publishable (anon) key; the secret one belongs in SUPABASE_SECRET_KEY.',
      );
    }
    if (isSigningKey(value, settings)) {
      throw new Error(
        `${name} holds the private signing key, which would be built into the app. It belongs in CONTENT_SIGNING_KEY.`,
      );
    }
  }
  if (!parsePublicKeys(settings.EXPO_PUBLIC_CONTENT_PUBLIC_KEYS)) {
    throw new Error(
      'EXPO_PUBLIC_CONTENT_PUBLIC_KEYS holds something other than public keys, so the app would accept no content.',
    );
  }
}
