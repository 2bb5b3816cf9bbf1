import { spawnSync } from 'node:child_process';

import { ensureChromium } from './browser/chromium.js';
import { hasSupabaseCommand, publishRealContent, startEmulator } from './emulator.js';
import { exportTestBuild } from './expo.js';

function run(title, command) {
  console.log(`\n== ${title}`);
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  if (status !== 0) {
    console.error(`\n${title} failed.`);
    process.exit(status ?? 1);
  }
}

if (!hasSupabaseCommand()) {
  console.error(
    'The tests need the local Supabase emulator: install the Supabase CLI, so that `supabase` is on PATH.',
  );
  process.exit(1);
}
ensureChromium();
const settings = startEmulator();
publishRealContent(settings);

run('Lint', 'npm run --silent lint');
run('Jest', 'npx jest');
console.log('\n== Export for Android, iOS and the browser');
await exportTestBuild(['android', 'ios', 'web'], settings);
run('Browser tests', 'npx playwright test');
