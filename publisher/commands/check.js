import { readFileSync, statSync } from 'node:fs';

import { compileContent } from '../compile.js';
import { describeCounts, packRelease, refuseOversize, unpackBundle } from '../release.js';

export function check(bundleFile, { content: folder }) {
  if (bundleFile) {
    refuseOversize(bundleFile, statSync(bundleFile).size);
    return `${bundleFile} is valid: ${describeCounts(unpackBundle(bundleFile, readFileSync(bundleFile)))}.`;
  }
  const { content } = compileContent(folder);
  return `${folder} is valid: ${describeCounts(content)}, in ${packRelease(content).manifest.bytes} bytes.`;
}
