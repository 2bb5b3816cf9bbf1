import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ensureChromium } from './browser/chromium.js';
import { borrowEmulator, publishRealContent } from './emulator.js';
import { exportTestBuild } from './expo.js';
import { DevError, withPlainFailures } from './failure.js';

async function run(title, command) {
  console.log(`\n== ${title}`);
  const [code] = await once(spawn(command, { shell: true, stdio: 'inherit' }), 'exit');
  if (code !== 0) throw new DevError(`${title} failed.`);
}

await withPlainFailures(async () => {
  const settings = await borrowEmulator();
  ensureChromium();
  publishRealContent(settings);

  await run('Lint', 'npm run --silent lint');
  await run('Jest', 'npx jest');
  console.log('\n== Export for Android, iOS and the browser');
  await exportTestBuild(['android', 'ios', 'web'], settings);
  await run('Browser tests', 'npx playwright test');
});
