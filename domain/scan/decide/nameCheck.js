// Compares the name on a label with one vehicle's: how much of its own is there, and whether another is.
import { distance } from 'fastest-levenshtein';

import { isVariant, printedForms, tellsSistersApart } from '../../names/index.js';
import { mergeLookAlikes, overlap } from '../page.js';
import { isAmidWear } from './noise.js';
import { wordsBeside, wordsInstead } from './strangeWords.js';

/**
 * @typedef {object} NameCheck
 * @property {boolean} hasBrand The vehicle's own brand was read.
 * @property {boolean} hasModel Its own model was read.
 * @property {'certain' | 'possible' | null} otherName Whether the label bears another brand or model.
 * @property {import('../read/readLabel.js').Field[]} [strangeWords] Where they are one frame's only doubt.
 */

/** More strange words than this are some other text, such as an advert's. */
export const MAX_NAME_WORDS = 6;
const MAX_SHORT_CODE_LENGTH = 5;
const MAX_SCRATCH_LENGTH = 3;
const REVISION = /^0\d$/;

/** The label names this vehicle, at least in part, and no other. */
export const namesOnlyIt = ({ hasBrand, hasModel, otherName }) => (hasBrand || hasModel) && !otherName;

const hasOtherBrand = ({ brands }, name) =>
  brands.some(
    (hit) =>
      !name.hits.some((own) => own.edits <= hit.edits && overlap(own, hit)) &&
      (hit.edits === 0 || name.brands.length === 0),
  );

/** A listed model that explains the label better: "G2 Max" or "G2" for a "G2 Pro". */
function hasBetterModel({ named }, name) {
  const { whole, name: own } = name.model;
  return named.some(({ model, fit }) => {
    if (!model.whole || fit <= name.fit) return false;
    // A document may print the listed factory code beside a retail name that other vehicles are listed under.
    return !(whole?.edits === 0 && own.isFactoryCode && !overlap(whole, model.whole));
  });
}

/** A worn letter in a long word is a misreading. "G3" for "G2", or "i9" for "i9 Max", may be what is printed. */
function mayBeASister({ label, brands, foundBy, hits, model: { whole, name } }) {
  if (!name) return false;
  // A numeral that the model has lost may be whole in the version: "PRO II".
  const isRead = (form) =>
    hits.some(({ term }) => term === form && (!whole || form.length === 2)) ||
    mergeLookAlikes(whole?.read ?? '').includes(mergeLookAlikes(form));
  const unread = name.telling.filter((word) => !REVISION.test(word) && !printedForms(word).some(isRead));
  if (!whole) return Boolean(foundBy ?? brands[0]) && !name.isFactoryCode && unread.some(tellsSistersApart);

  const { term, read, edits } = whole;
  const swapsADigit =
    read.length === term.length &&
    [...term].some((char, at) => char !== read[at] && /\d\d/.test(char + read[at]));
  // "Plus" may be printed as one sign, so a single edit can lose all of it.
  const losesAVariant =
    unread.some((word) => isVariant(word) && word.length <= MAX_SHORT_CODE_LENGTH) &&
    (edits > 1 || term.includes('+'));
  if (swapsADigit || losesAVariant) return true;
  const isShort = (word) => word.length <= (/\d/.test(word) ? MAX_SHORT_CODE_LENGTH : 2);
  return !label.isWorn && unread.some((word) => isShort(word) || (edits > 1 && tellsSistersApart(word)));
}

function findOtherName(names, name) {
  const { label, entry, brands } = name;
  if (hasOtherBrand(names, name) || hasBetterModel(names, name)) return { otherName: 'certain' };

  const instead = wordsInstead(label, name);
  const beside = wordsBeside(label, name);
  // The list may have a factory code where the plate has a retail name that we do not know.
  const mayBeItsRetailName = brands.length > 0 && entry.models[0]?.isFactoryCode;
  const readsAsAName =
    instead.length > 0
      ? instead.length <= MAX_NAME_WORDS && !mayBeItsRetailName
      : beside.some(({ value }) => tellsSistersApart(value));
  if (readsAsAName && !label.isWorn) return { otherName: 'certain' };
  // A maker often differs from the brand, but with no other name on the label it may be the brand.
  const hasOnlyAMaker = label.namesAMaker && name.hits.length === 0;
  if (hasOnlyAMaker || mayBeASister(name)) return { otherName: 'possible' };
  const strangeWords = [...instead, ...beside];
  return strangeWords.length > 0 ? { otherName: 'possible', strangeWords } : { otherName: null };
}

/** @returns {NameCheck} For one frame's `names`. */
export function checkName(names, entry) {
  const name = names.nameOf(entry);
  const { brands, model, foundBy } = name;
  const hasBrand = brands.length > 0;
  // With no brand beside it, one letter may be dirt, and an unconfirmed alias only suggests a vehicle.
  const hasModel = hasBrand ? model.whole : (foundBy || model.whole?.fit > 1) && model.name.confirmed;
  return { hasBrand, hasModel: Boolean(hasModel), ...findOtherName(names, name) };
}

/** How much of a name the frame holds, whoever's it is. */
function nameLength({ label, names }, entry) {
  const name = names.nameOf(entry);
  if (hasOtherBrand(names, name)) return Infinity;
  const isLonger = wordsBeside(label, name).some(({ value }) =>
    label.isWorn ? isVariant(value) : value.length > 1,
  );
  return Math.max(name.fit + Number(isLonger), ...names.named.map(({ fit }) => fit));
}

/** Print is read in every frame and dirt is not. A long word seldom comes out the same twice, so any other will do. */
function hasWordsReadAgain(doubter, frames, entry) {
  const wordsIn = (frame) => frame.checkName(entry).strangeWords?.map(({ value }) => value) ?? [];
  const elsewhere = frames.filter((frame) => frame !== doubter).flatMap(wordsIn);
  const isAlike = (word, other) =>
    Math.min(word.length, other.length) > MAX_SCRATCH_LENGTH || distance(word, other) < word.length / 2;
  return wordsIn(doubter).some((word) => elsewhere.some((other) => isAlike(word, other)));
}

/** Glare hides part of a name more often than it adds one, so a frame cannot overrule one that read more. */
function isOverruled(doubter, frames, entry) {
  return frames.some((frame) => {
    const check = frame.checkName(entry);
    if (!namesOnlyIt(check)) return false;
    const lead = nameLength(frame, entry) - nameLength(doubter, entry);
    if (lead !== 0) return lead > 0;
    return check.hasBrand && (check.hasModel || (doubter.label.isWorn && !doubter.checkName(entry).hasBrand));
  });
}

/** A worn frame's only doubt is some odd words, and another frame read the number or the name without them. */
function doubtsOnlyDirt(doubter, frames, entry) {
  const { hasBrand, hasModel, strangeWords } = doubter.checkName(entry);
  if (!strangeWords || !doubter.label.isWorn) return false;
  // A longer word is likelier to be a name, unless it is among specks and part of the right name is there too.
  const mayBeDirt = (word) =>
    !tellsSistersApart(word.value) &&
    (word.value.length <= MAX_SCRATCH_LENGTH || ((hasBrand || hasModel) && isAmidWear(doubter.label, word)));
  const readsTheNumber = ({ label }) => label.numbers.some(({ repairs }) => repairs.includes(entry.number));
  return (
    strangeWords.every(mayBeDirt) &&
    frames.some(
      (frame) => frame !== doubter && (readsTheNumber(frame) || namesOnlyIt(frame.checkName(entry))),
    ) &&
    !hasWordsReadAgain(doubter, frames, entry)
  );
}

/** @returns {NameCheck} For all the frames of one label. */
export function checkNameInFrames(allFrames, entry) {
  // A register label has no name, so the odd words of a worse frame of it are none.
  const isRegisterLabel = ({ label }) => label.kind === 'registerLabel';
  const frames = allFrames.some(isRegisterLabel)
    ? allFrames.filter((frame) => isRegisterLabel(frame) || frame.names.named.length > 0)
    : allFrames;
  const checks = frames.flatMap((frame) => {
    const check = frame.checkName(entry);
    if (check.otherName && isOverruled(frame, frames, entry)) return [];
    return doubtsOnlyDirt(frame, frames, entry) ? { ...check, otherName: null } : check;
  });
  return {
    hasBrand: checks.some(({ hasBrand }) => hasBrand),
    hasModel: checks.some(({ hasModel }) => hasModel),
    otherName:
      ['certain', 'possible'].find((level) => checks.some(({ otherName }) => otherName === level)) ?? null,
  };
}
