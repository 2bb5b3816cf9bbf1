export { labelFor, NOTICE_CODES } from './decide/decide.js';
export { addFrame, isSameLabel, NO_EVIDENCE } from './evidence.js';
export { matchFrame, MAX_SCAN_TEXT_LENGTH, readTypedText } from './frame.js';
export { buildScanIndex } from './match/scanIndex.js';
