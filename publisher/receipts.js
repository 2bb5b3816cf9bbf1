// published.json in the content folder says which release of each project the folder has taken in.
// It is committed, so that it reaches colleagues together with the content.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseJsonFile, writeWhole } from './files.js';

export const receiptFile = (folder) => path.join(folder, 'published.json');

function readReceipts(folder) {
  const file = receiptFile(folder);
  return existsSync(file) ? parseJsonFile(file, readFileSync(file)) : {};
}

/** @returns {{ version: number, sha256: string } | undefined} */
export const readReceipt = (folder, projectUrl) => readReceipts(folder)?.[projectUrl];

export function writeReceipt(folder, projectUrl, { version, sha256 }) {
  const receipts = { ...readReceipts(folder), [projectUrl]: { version, sha256 } };
  writeWhole(receiptFile(folder), `${JSON.stringify(receipts, null, 2)}\n`);
}
