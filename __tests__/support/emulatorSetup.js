import { ensureEmulator } from '../../dev/emulator.js';

// Overwrites the settings, so that no test can reach a project that the developer has configured.
export default async function pointTestsAtEmulator() {
  const settings = await ensureEmulator();
  Object.assign(process.env, settings, { EMULATOR_SETTINGS: JSON.stringify(settings) });
}
