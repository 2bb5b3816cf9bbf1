import { ensureEmulator } from '../../dev/emulator.js';

const NO_KEYS = { CONTENT_SIGNING_KEY: '', EXPO_PUBLIC_CONTENT_PUBLIC_KEYS: '' };

// Overwrites the settings, so that no test can use a project or a key that the developer has configured.
export default async function pointTestsAtEmulator() {
  const settings = await ensureEmulator();
  Object.assign(process.env, settings, NO_KEYS, { EMULATOR_SETTINGS: JSON.stringify(settings) });
}
