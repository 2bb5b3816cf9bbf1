import { readCatalog } from '../../../dev/bench/scanCases.js';
import { addFrame, buildScanIndex, NO_EVIDENCE, readTypedText } from '../../../domain/scan/index.js';

export const fixture = (name) => `${__dirname}/../../../dev/fixtures/scan/${name}`;
export const vehicles = readCatalog(fixture('catalog.json'));
export const index = buildScanIndex(vehicles);

export const evidenceOf = (frames, within = index) =>
  frames.reduce((evidence, frame) => addFrame(within, evidence, frame), NO_EVIDENCE);
export const scan = (...frames) => evidenceOf(frames).reading;
export const type = (text, scanned) => readTypedText(index, text, scanned);

export const idsOf = ({ matches }) => matches.map((match) => match.vehicleId);
export const highlighted = ({ text, matches }) =>
  matches[0].highlights.map(({ start, end }) => text.slice(start, end));
