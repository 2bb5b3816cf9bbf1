// Runs before anything is installed, so it uses Node's own modules only.
import { execSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';

const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const hasLockFile = existsSync('package-lock.json');
const installedAt = changedAt('node_modules/.package-lock.json');

if (!installedAt || changedAt('package-lock.json') > installedAt + 5000) {
  execSync(`npm ${hasLockFile ? 'ci' : 'install'} --include=dev`, { stdio: 'inherit' });
}
