// Stage 2: how much of each vehicle's name a label holds.
import { oncePer } from '../../../utils/oncePer.js';

import { isVariant } from '../../names/index.js';
import { lineAround, textAt, touchesAny } from '../page.js';
import { wordsOf } from '../read/readLabel.js';
import { findNameHits, isClear, isCode, mayRunOn, SAFE_LENGTH, standsApart } from './nameHits.js';

/**
 * @typedef {import('./nameHits.js').NameHit} NameHit
 *
 * @typedef {object} Name What one label holds of one vehicle's name.
 * @property {import('./scanIndex.js').Entry} entry
 * @property {import('../read/readLabel.js').Label} label
 * @property {NameHit[]} brands
 * @property {{ name?: object, whole?: NameHit, hits: NameHit[], fit: number, share: number }} model Its best model
 *   name, read `whole` or word by word. `share` is how much of that name was read.
 * @property {NameHit[]} hits Every place that the vehicle's names explain.
 * @property {number} fit The characters that its model and version explain.
 * @property {'brandAndModel' | 'modelOnly' | 'brandOnly' | null} reason Null if it is too faint to be listed.
 */

const NO_MODEL = { hits: [], fit: 0, share: 0 };
const RUN_ON_COST = 0.5;
const SCATTERED_WORDS_WEIGHT = 0.8;
/** A faint brand and a faint model back each other when they explain this many characters between them. */
const MIN_PAIR_FIT = 5;

const totalFit = (hits) => hits.reduce((sum, hit) => sum + hit.fit, 0);

/** A lone digit, letter or "Pro" is a model only after its brand or a caption, or at the start of a line. */
function isInPlace(label, hit, neighbours) {
  const { term, read, start } = hit;

  if (isCode(term) ? read === term || term.length > 2 : /[a-z]{3}|\d{4}/.test(term) && !isVariant(term))
    return true;
  const line = lineAround(label.rest, start);
  const from = Math.max(line.start, ...neighbours.map(({ end }) => (end <= start ? end : 0)));
  const isFirst = !/[a-z0-9]/.test(label.rest.slice(from, start));
  return isFirst && (!label.isWorn || start > line.start + 2);
}

function readModel(label, name, hits, neighbours) {
  const whole = hits.find((hit) => name.spellings.includes(hit.term) && isInPlace(label, hit, neighbours));
  if (whole) {
    const fit = whole.fit - (standsApart(whole, neighbours) ? 0 : RUN_ON_COST);
    return { name, whole, hits: [whole], fit, share: fit / whole.term.length };
  }

  const words = name.telling.flatMap(
    (word) => hits.find((hit) => hit.term === word && isInPlace(label, hit, neighbours)) ?? [],
  );
  const fit = totalFit(words) * SCATTERED_WORDS_WEIGHT;
  return { name, hits: words, fit, share: fit / name.key.length };
}

const followsModelCaption = ({ rest, model }, hit) =>
  Boolean(model) && wordsOf(textAt(rest, model))[0]?.value === hit.term;

function reasonFor(index, label, brands, model) {
  const hasClearBrand = brands.some(
    (hit) => isClear(label, hit) || (hit.fit > SAFE_LENGTH && hit.edits === 0 && hit.opens),
  );
  const hasClearModel = model.hits.some(
    (hit) => (index.distinctive.has(hit.term) || followsModelCaption(label, hit)) && isClear(label, hit),
  );
  if (brands.length === 0) return hasClearModel ? 'modelOnly' : null;
  if (model === NO_MODEL) return hasClearBrand ? 'brandOnly' : null;
  const backEachOther = model.whole && brands[0].fit + model.fit >= MIN_PAIR_FIT;
  return hasClearBrand || hasClearModel || backEachOther ? 'brandAndModel' : null;
}

/** @returns {Name} */
function readName(index, label, entry, brandHits, familyHits) {
  const ownBrands = brandHits.filter(({ term }) => entry.brands.includes(term));
  const ownTerms = familyHits.filter(
    ({ term, read }) => entry.terms.has(term) && (term.length > 1 || read === term),
  );
  const all = [...ownBrands, ...ownTerms];
  const anchors = all.filter((hit) => hit.fit > 2 || hit.opens || hit.closes);
  const isPrinted = (hit) => standsApart(hit, anchors) || mayRunOn(label, hit);
  const printedBrands = ownBrands.filter((hit) => isPrinted(hit) || (hit.opens && hit.read === hit.term));
  const terms = ownTerms.filter(isPrinted);

  const model = entry.models
    .map((name) => readModel(label, name, terms, [...printedBrands, ...terms]))
    .reduce((best, next) => (next.fit > best.fit ? next : best), NO_MODEL);
  // A looser reading of a name that is there exactly would explain away the word next to it.
  const exact = [...printedBrands, ...model.hits].filter(({ edits }) => edits === 0);
  const isNeeded = (hit) => hit.edits === 0 || model.hits.includes(hit) || !touchesAny(hit, exact);
  const brands = printedBrands.filter(isNeeded);
  const hits = [...brands, ...terms.filter(isNeeded)];
  const version = hits.find(
    (hit) => hit.term.length > 1 && entry.versions.includes(hit.term) && !touchesAny(hit, model.hits),
  );
  const fit = model.fit + (version?.fit ?? 0) * (model.whole ? 1 : SCATTERED_WORDS_WEIGHT);
  return { entry, label, brands, model, hits, fit, reason: reasonFor(index, label, brands, model) };
}

/**
 * The vehicles that a label names, as `named`, and its clearly printed `brands`. `nameOf` gives the name
 * of any entry, since another frame may bring a number to check against this one.
 */
export function matchNames(index, label) {
  const brandHits = findNameHits(index.brandLexicon, label).filter(
    (hit) => hit.opens || hit.fit >= SAFE_LENGTH,
  );
  const hitsOf = oncePer((family) => findNameHits(family.lexicon, label));
  const nameOf = oncePer((entry) => readName(index, label, entry, brandHits, hitsOf(entry.family)));
  const namesFor = (hits, filed) =>
    [...new Set(hits.flatMap(({ term }) => filed.get(term)))].map(nameOf).filter(({ reason }) => reason);

  const byBrand = namesFor(brandHits, index.byBrand);
  const modelHits = byBrand.some(({ model }) => model.whole) ? [] : findNameHits(index.modelLexicon, label);
  const byModel = namesFor(
    modelHits.filter((hit) => isClear(label, hit)),
    index.byModel,
  );
  return {
    nameOf,
    named: [...new Set([...byBrand, ...byModel])],
    brands: brandHits.filter((hit) => isClear(label, hit)),
  };
}
