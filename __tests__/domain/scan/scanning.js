import { readBrands, readCatalog } from '../../../dev/bench/scanCases.js';
import {
  addFrame,
  buildScanIndex,
  matchFrame,
  NO_EVIDENCE,
  readTypedText,
} from '../../../domain/scan/index.js';

export const fixture = (name) => `${__dirname}/../../../dev/fixtures/scan/${name}`;
export const vehicles = readCatalog(fixture('catalog.json'));
export const brands = readBrands();
export const index = buildScanIndex(vehicles, brands);

export const evidenceOf = (frames, within = index) =>
  frames.reduce((evidence, text) => addFrame(within, evidence, matchFrame(within, text)), NO_EVIDENCE);
export const scan = (...frames) => evidenceOf(frames).reading;
export const type = (text, scanned) => readTypedText(index, text, scanned);

export const officialPlate = (name, number, speed = 25) =>
  `VEHÍCULO DE MOVILIDAD PERSONAL Vmax : ${speed} km/h\nSERIE: 42066/33797573\nNº CERTIFICADO: ${number} 2025\n${name}`;
/** With the specks that a reader makes of dirt. */
export const worn = (text) => `> e\n${text}`;

export const idsOf = ({ matches }) => matches.map((match) => match.vehicleId);
export const identityOf = ({ matches }) => matches[0].label.identity;
export const highlighted = ({ text, matches }) =>
  matches[0].highlights.map(({ start, end }) => text.slice(start, end));
