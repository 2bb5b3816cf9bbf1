import { MAX_BUNDLE_BYTES } from '../../domain/bundle/format.js';
import { compileContent } from '../compile.js';
import { readUpTo } from '../files.js';
import { describeCounts, packRelease, unpackBundle } from '../release.js';

export function check(bundleFile, { content: folder }) {
  if (bundleFile) {
    const bundle = unpackBundle(bundleFile, readUpTo(bundleFile, MAX_BUNDLE_BYTES));
    return `${bundleFile} is valid: ${describeCounts(bundle)}.`;
  }
  const { content } = compileContent(folder);
  return `${folder} is valid: ${describeCounts(content)}, in ${packRelease(content).manifest.bytes} bytes.`;
}
