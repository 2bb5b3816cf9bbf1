// Stage 2: how much of each vehicle's name a label holds.
import { oncePer } from '../../../utils/oncePer.js';
import { lineAround, strikeOut, textAt, touchesAny } from '../page.js';
import { findNameHits, isClear, isCode, mayRunOn, standsApart } from './nameHits.js';
import { lexiconOf, termsOf } from './scanIndex.js';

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
 * @property {'brand' | 'model' | null} foundBy Null if it is too faint to be listed.
 */

const NO_MODEL = { hits: [], fit: 0, share: 0 };
const RUN_ON_COST = 0.5;
const SCATTERED_WORDS_WEIGHT = 0.8;

const totalFit = (hits) => hits.reduce((sum, hit) => sum + hit.fit, 0);

/** Dirt makes short words too, so those count as printed ("G2", "6.0") or after a name or caption ("Xiaomi 5"). */
function isInPlace(label, hit, neighbours) {
  const { term, read, start } = hit;
  if (term.length > 2 || (read === term && (isCode(term) || /^\d\.\d$/.test(textAt(label.page.text, hit)))))
    return true;
  const before = strikeOut(label.rest, neighbours).slice(lineAround(label.rest, start).start, start);
  return /§{3}\W*$/.test(before) || (!label.isWorn && !/\w/.test(before));
}

function readModel(name, hits, neighbours) {
  const whole = hits.find(({ term }) => name.spellings.includes(term));
  if (whole) {
    const fit = whole.fit - (standsApart(whole, neighbours) ? 0 : RUN_ON_COST);
    return { name, whole, hits: [whole], fit, share: fit / whole.term.length };
  }
  const words = name.telling.flatMap((word) => hits.find(({ term }) => term === word) ?? []);
  const fit = totalFit(words) * SCATTERED_WORDS_WEIGHT;
  return { name, hits: words, fit, share: fit / name.key.length };
}

function foundBy(index, label, brands, model) {
  // A faint brand and a whole model back each other.
  if (brands.length > 0) return model.whole || brands.some((hit) => isClear(label, hit)) ? 'brand' : null;
  const isTelling = (hit) =>
    index.distinctive.has(hit.term) || (model.whole && touchesAny(hit, [label.model]));
  return model.hits.some(isTelling) ? 'model' : null;
}

/** @returns {Name} */
function readName(index, label, entry, brandHits, familyHits) {
  const ownBrands = brandHits.filter(({ term }) => entry.brands.includes(term));
  const ownTerms = familyHits.filter(
    ({ term, read }) => termsOf(entry).has(term) && (term.length > 1 || read === term),
  );

  const anchors = [...ownBrands, ...ownTerms].filter((hit) => hit.fit > 2 || hit.closes);
  const isPrinted = (hit) => standsApart(hit, anchors) || mayRunOn(label, hit);
  const printedBrands = ownBrands.filter((hit) => isPrinted(hit) || hit.read === hit.term);
  // "UrbanRide" is two edits from its own brand, Urban Glide.
  const isTheBrand = (hit) => hit.edits > 0 && printedBrands.some((brand) => brand.start === hit.start);
  const terms = ownTerms.filter((hit) => isPrinted(hit) && !isTheBrand(hit));

  const printed = [...printedBrands, ...terms];
  const inPlace = terms.filter((hit) => isInPlace(label, hit, printed));
  const model = entry.models
    .map((name) => readModel(name, inPlace, printed))
    .reduce((best, next) => (next.fit > best.fit ? next : best), NO_MODEL);
  // A looser reading of a name that is there exactly would explain away the word next to it.
  const exact = [...printedBrands, ...model.hits].filter(({ edits }) => edits === 0);
  const isNeeded = (hit) => hit.edits === 0 || !touchesAny(hit, exact);
  const brands = printedBrands.filter(isNeeded);
  const hits = [...brands, ...terms.filter(isNeeded)];
  const version = hits.find((hit) => entry.versions.includes(hit.term) && !touchesAny(hit, model.hits));
  const fit = model.fit + (version?.fit ?? 0) * (model.whole ? 1 : SCATTERED_WORDS_WEIGHT);
  return { entry, label, brands, model, hits, fit, foundBy: foundBy(index, label, brands, model) };
}

/**
 * The vehicles that a label names, as `named`, and its clearly printed `brands`. `nameOf` gives the name
 * of any entry, since another frame may bring a number to check against this one.
 */
export function matchNames(index, label) {
  const brandHits = findNameHits(index.brandLexicon, label).filter(
    (hit) => hit.opens || mayRunOn(label, hit),
  );
  const hitsOf = oncePer((family) => findNameHits(lexiconOf(family), label));
  const nameOf = oncePer((entry) => readName(index, label, entry, brandHits, hitsOf(entry.family)));
  const namesFor = (hits, filed) =>
    [...new Set(hits.flatMap(({ term }) => filed.get(term)))].map(nameOf).filter((name) => name.foundBy);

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
