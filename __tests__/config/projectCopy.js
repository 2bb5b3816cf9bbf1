import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OFFLINE = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const LEFT_TO_ENV_FILE = { EXPO_PUBLIC_SUPABASE_KEY: undefined, EXPO_NO_DOTENV: undefined };

/** What Expo's configuration is made from, in a temporary folder: prebuild writes into its project. */
export function copyProject() {
  const root = mkdtempSync(path.join(tmpdir(), 'rodavia-config-'));
  const pathTo = (file) => path.join(root, file);
  for (const entry of ['package.json', 'app.config.js', 'assets', 'plugins', 'domain', 'publisher']) {
    cpSync(entry, pathTo(entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), pathTo('node_modules'), 'junction');

  return {
    pathTo,
    read: (file) => readFileSync(pathTo(file), 'utf8'),
    expo: (words) =>
      spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...words], {
        cwd: root,
        encoding: 'utf8',
        env: { ...process.env, ...OFFLINE, ...LEFT_TO_ENV_FILE },
      }),
    remove: () => rmSync(root, { recursive: true }),
  };
}
