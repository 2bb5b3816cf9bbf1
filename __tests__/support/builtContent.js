import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The bundle that the editor's tool builds from content/, after `edits`: a function of its text for each file. */
export function builtContent(edits = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'rodavia-content-'));
  const read = (name) => readFileSync(path.join(folder, name), 'utf8');
  try {
    cpSync('content', path.join(folder, 'content'), { recursive: true });
    for (const [name, edit] of Object.entries(edits)) {
      writeFileSync(path.join(folder, 'content', name), edit(read(`content/${name}`)));
    }
    const command = [path.resolve('publisher/cli.js'), 'build', '--out', 'out'];
    execFileSync(process.execPath, command, { cwd: folder, env: {}, stdio: 'pipe' });
    return JSON.parse(read(`out/${JSON.parse(read('out/manifest.json')).url}`));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
