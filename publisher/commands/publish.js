import { compileContent } from '../compile.js';
import { readLive } from '../history.js';
import { isAlreadyLive, openProject, replaceLive } from '../publication.js';
import { readReceipt, receiptFile, writeReceipt } from '../receipts.js';
import { sha256 } from '../release.js';
import { EditorError, indented, progress, shortened } from '../terminal.js';
import { findUndoneWork } from '../undoneWork.js';

async function refuseToUndo(bucket, live, content, receipt) {
  const { since, lines } = await findUndoneWork(bucket, live, content, receipt);
  if (lines.length === 0) return;
  throw new EditorError(
    `This folder lacks changes published after version ${since} (version ${live.version} is live):\n` +
      `${indented(shortened(lines))}\n` +
      'Get them with git pull, and run the command again. To undo them on purpose, add --overwrite.',
  );
}

export async function publish(options) {
  const folder = options.content;
  const project = openProject();
  const { bucket } = project;
  const { content, photos } = compileContent(folder);
  const receipt = readReceipt(folder, bucket.url);
  const live = await readLive(bucket);
  if (isAlreadyLive(project, live, content)) {
    if (!options.dryRun)
      writeReceipt(folder, bucket.url, { version: live.version, sha256: sha256(live.body) });
    return `Nothing changed: version ${live.version} stays live.`;
  }
  if (live.bundle && !options.overwrite) await refuseToUndo(bucket, live, content, receipt);

  const manifest = await replaceLive(project, live, { content, photos }, options);
  if (!manifest) return 'Dry run: nothing was published.';
  progress(`Writing ${receiptFile(folder)}…`);
  writeReceipt(folder, bucket.url, manifest);
  return `Version ${manifest.version} is live.`;
}
