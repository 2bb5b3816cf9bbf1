// Stage 1: what the text says, with no knowledge of the catalog. Each step strikes out what it explains.
import { lineAround, placeOf, strikeOut, textAt, toPage } from '../page.js';
import { findCaptions, isLinkWord, mentions } from './captions.js';
import { findQuantity, findSelfBalancing, findSpeeds, findYear } from './figures.js';
import { findFlaws } from './flaws.js';
import { findCertificateSightings, findRegisterNumber } from './numbers.js';

/**
 * @typedef {import('../page.js').Place} Place
 * @typedef {Place & { value: * }} Field
 *
 * @typedef {object} Label A field that was not read is undefined.
 * @property {import('../page.js').Page} page
 * @property {(typeof LABEL_KINDS)[number]} kind
 * @property {import('./numbers.js').Sighting[]} numbers
 * @property {{ value: string, places: Place[] }} [registerNumber]
 * @property {Field[]} serials
 * @property {Place} [brand] What follows its caption. The official plate has none, so there it is in `rest`.
 * @property {Place} [model] Likewise.
 * @property {Place[]} nameRows Where a brand or model may be whose caption has nothing after it.
 * @property {Field} [maxSpeedKmh]
 * @property {Field} [year]
 * @property {Field} [massKg]
 * @property {Field} [powerW]
 * @property {Field} [selfBalancing]
 * @property {Field} [result] `granted`, `refused`, `unread`, or `unclear` where a form prints both.
 * @property {Place[]} explained Captions and figures, which no name is part of.
 * @property {Place[]} otherFields The captions of anything but the name.
 * @property {Place[]} asides Text about a person, the maker or a part, which does not name the vehicle.
 * @property {string} rest The folded text with all of the above struck out: the words left unexplained.
 * @property {boolean} namesAPerson
 * @property {boolean} namesAMaker
 * @property {boolean} isAboutScooters
 * @property {boolean} [isTyped] Nothing in it is dirt.
 * @property {Place[]} flaws Specks, and misread captions.
 * @property {boolean} isWorn Much of it was misread, so an odd word may be too.
 */

export const LABEL_KINDS = ['plate', 'dataSheet', 'certificate', 'registerLabel', 'other'];

// "SG27245-23" has as many digits, and is a model.
const SERIAL = /\b(?![a-z]+\d{1,5}-\d\d?\b)(?=[a-z]{0,6}\d(?:[a-z/-]{0,2}\d){6})[a-z0-9/-]+/g;
const MEASUREMENT = /\b(?:\d+(?:[.,]\d+)? ?(?:kg|k?wh?|v|m?ah|[ckm]m|hz)|ipx?\d+)\b/g;
const DENIAL = /\bresult\w*[a-z ]*\W+no ?(?:apto|conforme|favorable)/;
const FLAWS_OF_A_WORN_LABEL = 2;
const HAS_WORD = /[a-z0-9]{2}/;

/** @returns {Field[]} The words of `rest`, without those that only join others. */
export const wordsOf = (rest) =>
  [...rest.matchAll(/[a-z0-9]+|\+/g)]
    .filter(([word]) => !isLinkWord(word))
    .map((match) => ({ ...placeOf(match), value: match[0].replace('+', 'plus') }));

/** The rest of a caption's line, or the next line where the caption ends its own. */
function textAfter({ folded }, { end }) {
  const next = folded.slice(end).search(HAS_WORD);
  return { start: end, end: lineAround(folded, end + Math.max(0, next)).end };
}

/** On the back of a data sheet, "Marca" and "Masa" recur under headings such as "Batería". */
function partHeading({ folded }, captions, fields) {
  const isHeading = ({ field, value }) => fields.includes(field) && !HAS_WORD.test(textAt(folded, value));
  return captions.find(isHeading)?.start ?? folded.length;
}

function findAsides(page, captions) {
  const partsStart = partHeading(page, captions, ['part', 'motor']);
  return captions.flatMap((caption, at) => {
    const { field, fields, start, value } = caption;
    const isAMaker = field === 'maker' && !fields.includes('brand');
    const isAPartsName = ['brand', 'model'].includes(field) && start > partsStart;
    if (isAMaker || isAPartsName || ['origin', 'part', 'motor'].includes(field)) return value;
    if (field !== 'person') return [];
    // A surname may look like a caption, so only the certificate's, or one that starts a line, ends a person's name.
    const place = textAfter(page, caption);
    const next = captions
      .slice(at + 1)
      .find((other) => other.field === 'certificate' || page.folded[other.start - 1] === '\n');
    return { ...place, end: Math.min(place.end, next?.start ?? Infinity) };
  });
}

/** Names hold words such as "Electric" and "Serie", so only the other name's caption ends one. */
function findNameField(rest, captions, field) {
  const ofNames = captions.filter(({ fields }) => fields.includes('brand') || fields.includes('model'));
  return ofNames
    .flatMap(({ fields, end }, at) =>
      fields.includes(field)
        ? { start: end, end: Math.min(lineAround(rest, end).end, ofNames[at + 1]?.start ?? Infinity) }
        : [],
    )
    .find((place) => /\w/.test(textAt(rest, place)));
}

/** In a tilted table, a value is read on the row above or below its caption. */
function rowsAroundEmptyNames(rest, captions) {
  return captions
    .filter(({ field, value }) => ['brand', 'model'].includes(field) && !/\w/.test(textAt(rest, value)))
    .map(({ start }) => lineAround(rest, start))
    .map(({ start, end }) => ({
      start: lineAround(rest, Math.max(0, start - 1)).start,
      end: lineAround(rest, end + 1).end,
    }));
}

function findResult({ folded }, captions) {
  const [result, refused, granted] = ['result', 'refused', 'granted'].map((wanted) =>
    captions.find(({ fields }) => fields.includes(wanted)),
  );
  const toField = ({ start, end }, value) => ({ start, end, value });
  // A battery has a negative pole.
  if (mentions(captions, 'part') && !result) return undefined;
  const denial = DENIAL.exec(folded);
  if (denial) return toField(placeOf(denial), 'refused');
  if (refused) return toField(refused, granted ? 'unclear' : 'refused');
  if (granted) return toField(granted, 'granted');
  return result && toField(result, 'unread');
}

function kindOf(captions, { registerNumber, numbers, maxSpeedKmh }) {
  if (mentions(captions, 'dataSheet')) return 'dataSheet';
  if (mentions(captions, 'result', 'registration')) return 'certificate';
  if (registerNumber) return 'registerLabel';
  return mentions(captions, 'certificate') || (maxSpeedKmh && numbers.length > 0) ? 'plate' : 'other';
}

/** @returns {Label} */
export function readLabel(text) {
  const page = toPage(text);
  const captions = findCaptions(page);
  const captionsAbove = (...parts) => {
    const heading = partHeading(page, captions, parts);
    return captions.filter(({ start }) => start < heading);
  };
  const asides = findAsides(page, captions);
  const speeds = findSpeeds(page, captions);

  let rest = strikeOut(page.folded, [...captions, ...speeds]);
  const loneYear = findYear(rest);
  rest = strikeOut(rest, [loneYear]);
  const registerNumber = findRegisterNumber(
    rest,
    captions,
    speeds.some(({ value }) => value),
  );
  rest = strikeOut(rest, registerNumber?.places ?? []);
  const numbers = findCertificateSightings(page, rest, captions, Boolean(registerNumber));
  // Beside a captioned number, another that stands as a word may be a model: "X1000".
  const hasAnnounced = numbers.some(({ announced }) => announced);
  const certificates = numbers.filter(
    ({ exact, announced, ambiguous }) => announced || (exact && (ambiguous || !hasAnnounced)),
  );
  rest = strikeOut(rest, [...certificates, ...asides]);
  const year = loneYear ?? findYear(rest);
  const serials = [...rest.matchAll(SERIAL)].map((match) => ({ ...placeOf(match), value: match[0] }));
  rest = strikeOut(rest, [...serials, ...[...rest.matchAll(MEASUREMENT)].map(placeOf), year]);

  const flaws = findFlaws(page, rest, captions);
  const [maxSpeedKmh] = speeds.filter(({ value }) => value).sort((left, right) => right.value - left.value);
  return {
    page,
    kind: kindOf(captions, { registerNumber, numbers, maxSpeedKmh }),
    numbers,
    registerNumber,
    serials,
    brand: findNameField(rest, captions, 'brand'),
    model: findNameField(rest, captions, 'model'),
    nameRows: rowsAroundEmptyNames(rest, captions),
    maxSpeedKmh,
    year,
    massKg: findQuantity(page, captionsAbove('part', 'motor'), 'mass'),
    powerW: findQuantity(page, captionsAbove('part'), 'power'),
    selfBalancing: findSelfBalancing(page, captions),
    result: findResult(page, captions),
    explained: [...captions.flatMap(({ words }) => words), ...speeds, year].filter(Boolean),
    otherFields: captions.filter(({ field }) => !['brand', 'model', 'scooter'].includes(field)),
    asides,
    rest,
    namesAMaker: mentions(captions, 'maker'),
    namesAPerson: mentions(captions, 'person', 'registration'),
    isAboutScooters:
      Boolean(maxSpeedKmh) ||
      mentions(captions, 'scooter') ||
      numbers.some(({ ambiguous, exact }) => exact && !ambiguous),
    flaws,
    isWorn: flaws.length >= FLAWS_OF_A_WORN_LABEL,
  };
}
