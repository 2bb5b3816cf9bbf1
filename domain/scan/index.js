export { addFrame, NO_EVIDENCE } from './evidence.js';
export { MAX_SCAN_TEXT_LENGTH } from './reading.js';
export { buildScanIndex } from './scanIndex.js';
export { readTypedText } from './typedText.js';
