// Whether the name on a label is that of a given vehicle.
import { isVariant, tellsSistersApart } from '../../names/index.js';
import { overlap, shapeOf } from '../page.js';
import { wordsBeside, wordsInstead } from './strangeWords.js';

/**
 * @typedef {'agrees' | 'backs' | 'silent' | 'unclear' | 'disagrees'} Stance
 * `agrees`: its brand and its model are there. `backs`: one of them is, and no other. `silent`: there is no name.
 * `unclear`: there are words that may be another name. `disagrees`: there is another name.
 */

/** More strange words than this are some other text, such as an advert's. */
export const MAX_NAME_WORDS = 6;
const MAX_SHORT_CODE_LENGTH = 5;
const REVISION = /^0\d$/;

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
function mayBeASister(label, { whole, name, hits }) {
  if (!name || whole?.edits === 0) return false;
  const telling = name.telling.filter((word) => !REVISION.test(word));
  if (!whole)
    return telling.some((word) => tellsSistersApart(word) && !hits.some(({ term }) => term === word));

  const { term, read } = whole;
  const swapsADigit =
    read.length === term.length &&
    [...term].some((char, at) => char !== read[at] && /\d\d/.test(char + read[at]));
  const isShort = (word) => word.length <= (/\d/.test(word) ? MAX_SHORT_CODE_LENGTH : 2);
  const changed = telling.filter((word) => !shapeOf(read).includes(shapeOf(word)));
  const changesASisterWord = changed.some(
    (word) => isShort(word) || (whole.edits > 1 && tellsSistersApart(word)),
  );
  return swapsADigit || (changesASisterWord && !label.isWorn);
}

/** @returns {Stance} */
export function stanceOf({ label, names }, entry) {
  const name = names.nameOf(entry);
  const { model } = name;
  const hasBrand = name.brands.length > 0;
  if (hasOtherBrand(names, name) || hasBetterModel(names, name)) return 'disagrees';

  const instead = wordsInstead(label, name);
  if (instead.length > 0) {
    // The list may have a factory code where the plate has a retail name that we do not know.
    if (hasBrand && entry.models[0]?.isFactoryCode) return 'unclear';
    return instead.length <= MAX_NAME_WORDS && !label.isWorn ? 'disagrees' : 'unclear';
  }
  if (!hasBrand && !name.reason && !(model.whole?.fit > 1)) return 'silent';

  const beside = wordsBeside(label, name);
  if (beside.some(({ value }) => tellsSistersApart(value)) && !label.isWorn) return 'disagrees';
  if (beside.length > 0 || mayBeASister(label, model)) return 'unclear';
  if (hasBrand) return model.whole ? 'agrees' : 'backs';
  // An unconfirmed alias only suggests a vehicle.
  return model.name.confirmed ? 'backs' : 'silent';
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

/** Glare hides part of a name more often than it adds one, so a frame cannot overrule one that read more. */
export function stanceOfFrames(allFrames, entry) {
  // A register label has no name, so the odd words of a worse frame of it are none.
  const isRegisterLabel = ({ label }) => label.kind === 'registerLabel';
  const frames = allFrames.filter(
    (frame) => isRegisterLabel(frame) || frame.names.named.length > 0 || !allFrames.some(isRegisterLabel),
  );
  const framesThat = (stance) => frames.filter((frame) => frame.stanceOf(entry) === stance);
  const isOverruled = (frame) =>
    [...framesThat('agrees'), ...framesThat('backs')].some((other) => {
      const lead = nameLength(other, entry) - nameLength(frame, entry);
      return lead > 0 || (lead === 0 && (frame.label.isWorn || other.stanceOf(entry) === 'agrees'));
    });
  const doubt = ['disagrees', 'unclear'].find((stance) => !framesThat(stance).every(isOverruled));
  return doubt ?? ['agrees', 'backs'].find((stance) => framesThat(stance).length > 0) ?? 'silent';
}
