// Publishes the real content to the emulator, and exports the browser build that talks to it.
import { ensureEmulator, publishRealContent } from '../emulator.js';
import { exportTestBuild } from '../expo.js';
import { ensureChromium } from './chromium.js';

ensureChromium();
const settings = await ensureEmulator();
publishRealContent(settings);
await exportTestBuild(['web'], settings);
