const JWT_PAYLOAD = /eyJ[\w-]*\.([\w-]+)\./;
const SERVICE_ROLE = /"role"\s*:\s*"service_role"/;

function isSecretKey(value) {
  const payload = JWT_PAYLOAD.exec(value)?.[1] ?? '';
  return value.includes('sb_secret_') || SERVICE_ROLE.test(Buffer.from(payload, 'base64url').toString());
}

/** Expo compiles `EXPO_PUBLIC_` settings into the app, where anyone could read the key and replace the content. */
export function refusePublicSecrets(settings) {
  for (const [name, value] of Object.entries(settings)) {
    if (name.startsWith('EXPO_PUBLIC_') && isSecretKey(value)) {
      throw new Error(
        `${name} holds a secret Supabase key, which would be built into the app. ` +
          'Use the publishable (anon) key; the secret one belongs in SUPABASE_SECRET_KEY.',
      );
    }
  }
}
