import { followsLeadIn, phraseSearch, RUN_ON_COST } from './phraseSearch.js';
import { shortlistEntries } from './shortlist.js';

/** Shorter names turn up by chance, inside other words and in dirt. */
const SAFE_LENGTH = 5;
/** A name stands without other evidence when it has this many characters for each edit. */
const CLEAR_LENGTH_PER_EDIT = 6;
/** Longer models are no everyday words, so they need no sign that the text is about a scooter. */
const UNMISTAKABLE_LENGTH = 10;
/** A faint brand and a faint model are listed when they explain this many characters between them. */
const MIN_PAIR_FIT = 3.5;
const SCATTERED_WORDS_WEIGHT = 0.8;
const MISSING_CHARACTER_COST = 0.05;
const UNCONFIRMED_ALIAS_COST = 0.25;
const FACTORY_CODE = /[a-z].*\d|\d.*[a-z]/;
const NOT_READ = { hits: [], fit: 0, share: 0, whole: false, confirmed: false };

const isClear = (hit) =>
  hit.opens &&
  (hit.closes || (hit.phrase.ownLength > SAFE_LENGTH && hit.edits === 0)) &&
  !hit.insideNumber &&
  (hit.edits + hit.lookAlikes / 2) * CLEAR_LENGTH_PER_EDIT <= hit.phrase.length;

const isPossibleBrand = (hit) =>
  hit.phrase.ownLength > SAFE_LENGTH ||
  (hit.opens && (hit.edits === 0 || hit.closes || hit.phrase.length >= SAFE_LENGTH));

/** The text has a scooter's vocabulary, or is little more than this name. */
const speaksOfScooters = (page, { phrase }) =>
  page.hasScooterCue || phrase.length * (phrase.length < SAFE_LENGTH ? 2 : 3) >= page.length;

/** Short brands are everyday words (Ice, Lime, Seat), so they need a scooter's label around them. */
const brandStandsAlone = (page, hit) =>
  isClear(hit) &&
  ((hit.phrase.length >= SAFE_LENGTH && hit.edits === 0) ||
    (hit.lookAlikes === 0 && speaksOfScooters(page, hit)));

function modelStandsAlone(page, hit) {
  const { modelOf, uncommonLength, chars } = hit.phrase;
  if (modelOf.length === 0 || !isClear(hit)) return false;
  const isCode = uncommonLength >= SAFE_LENGTH && hit.edits === 0 && hit.closes && FACTORY_CODE.test(chars);
  return isCode || uncommonLength >= UNMISTAKABLE_LENGTH || speaksOfScooters(page, hit);
}

/** Where even a lone letter or a common word is a name: after a caption, or as the whole line. */
const fillsAField = ({ phrase, line, from }) => followsLeadIn(line, from) || line.chars === phrase.chars;

/** A short model must be a word of its own, though it may run into its brand or version. */
function isPossibleModel(page, entry, brandHits, hit) {
  const { phrase, line, from, to } = hit;
  if (phrase.length - hit.edits >= SAFE_LENGTH && !hit.insideNumber) return true;
  const followsBrand = brandHits.some((brand) =>
    page.find(brand.phrase).some((other) => other.line === line && other.to === from),
  );
  const opens =
    followsBrand || (phrase.length > 1 && phrase.uncommonLength > 0 ? hit.opens : fillsAField(hit));
  const meetsVersion = (start) => line.chars.startsWith(start, to);
  return opens && (hit.closes || phrase.length > SAFE_LENGTH || entry.versionStarts.some(meetsVersion));
}

const isWholeWord = (hit) => hit.phrase.length >= SAFE_LENGTH || (hit.edits === 0 && hit.opens && hit.closes);
const totalFit = (hits) => hits.reduce((sum, hit) => sum + hit.fit, 0);

/** The words of a model that share a line with one of its uncommon words. */
function scatteredWords(page, model) {
  let best = [];
  for (const word of model.words) {
    if (word.uncommonLength < 2) continue;
    for (const anchor of page.find(word)) {
      if (!isWholeWord(anchor) || anchor.insideNumber || anchor.line === best[0]?.line) continue;
      if (word.length === 2 && (anchor.lookAlikes > 0 || !FACTORY_CODE.test(word.chars))) continue;
      const hits = model.words
        .map((other) => page.find(other).find((hit) => hit.line === anchor.line && isWholeWord(hit)))
        .filter(Boolean);
      if (totalFit(hits) > totalFit(best)) best = hits;
    }
  }
  return best;
}

function readModel(page, entry, brandHits) {
  let best = NOT_READ;
  for (const model of entry.models) {
    const whole = page.find(model.whole).find((hit) => isPossibleModel(page, entry, brandHits, hit));
    const hits = whole ? [whole] : scatteredWords(page, model);
    if (hits.length === 0) continue;
    const explained = totalFit(hits) * (whole ? 1 : SCATTERED_WORDS_WEIGHT);
    const fit =
      explained -
      (whole ? 0 : MISSING_CHARACTER_COST * (model.whole.length - explained)) -
      (model.confirmed ? 0 : UNCONFIRMED_ALIAS_COST);
    if (fit <= best.fit) continue;
    best = { hits, fit, share: fit / model.whole.length, whole: Boolean(whole), confirmed: model.confirmed };
  }
  return best;
}

function readVersion(page, entry, model) {
  const isInPlace = (hit) =>
    hit.phrase.uncommonLength > 0 || hit.line === model.hits[0]?.line || fillsAField(hit);
  let best = null;
  for (const version of entry.versions) {
    const hit = page
      .find(version)
      .find((other) => (other.edits === 0 ? other.closes : isWholeWord(other)) && isInPlace(other));
    if (hit && hit.fit > (best?.fit ?? 0)) best = hit;
  }
  return best;
}

function readBrands(page, entry) {
  const hits = [];
  for (const spellings of entry.brands) {
    let hit;
    for (const spelling of spellings) hit ??= page.find(spelling).find(isPossibleBrand);
    if (hit) hits.push(hit);
  }
  return hits;
}

function reasonFor(page, brandHits, model) {
  const hasClearBrand = brandHits.some((hit) => brandStandsAlone(page, hit));
  if (model === NOT_READ) return hasClearBrand ? 'brandOnly' : null;
  const hasClearModel = model.hits.some((hit) => modelStandsAlone(page, hit));
  if (brandHits.length === 0) return hasClearModel ? 'modelOnly' : null;
  const oneIsExact = brandHits[0].edits === 0 || model.hits[0].edits === 0;
  const backEachOther =
    model.whole && totalFit(brandHits) + model.fit >= (oneIsExact ? MIN_PAIR_FIT : 2 * MIN_PAIR_FIT);
  return hasClearBrand || hasClearModel || backEachOther ? 'brandAndModel' : null;
}

function readName(page, entry) {
  const brandHits = readBrands(page, entry);
  const model = readModel(page, entry, brandHits);
  const reason = reasonFor(page, brandHits, model);
  const version = reason && readVersion(page, entry, model);
  const hits = brandHits.concat(model.hits, version ?? []);
  // A space lost between the model and its version leaves neither running on into something else.
  const joined =
    version &&
    !version.opens &&
    model.hits.some((hit) => hit.line === version.line && hit.to === version.from);
  const fit = totalFit(brandHits) + model.fit + (version?.fit ?? 0) + (joined ? 2 * RUN_ON_COST : 0);
  return { entry, reason, brandHits, model, hits, fit };
}

/**
 * How much of each likely vehicle's name the frames hold, as a map from index entry to name. A name's
 * `fit` counts the characters that it explains; its `reason` is null when it is too faint to be listed
 * alone, though it may still back a number. The `numbered` entries are always looked for.
 */
export function readNames(frames, numbered) {
  const lines = new Map();
  for (const frame of frames) for (const line of frame.lines) if (line.chars) lines.set(line.raw, line);
  const page = {
    find: phraseSearch([...lines.values()]),
    hasScooterCue: frames.some((frame) => frame.hasScooterCue),
    length: Math.max(...frames.map((frame) => frame.length)),
  };

  const names = new Map(numbered.map((entry) => [entry, readName(page, entry)]));
  // A brand too worn for the trigram count still has other models that may fit better.
  const groups = new Set(
    [...names.values()].flatMap((name) => name.brandHits).map((hit) => hit.phrase.brandOf),
  );
  for (const phrase of frames.flatMap((frame) => frame.likelyPhrases)) {
    const hits = page.find(phrase);
    if (hits.length === 0) continue;
    if (hits.some(isPossibleBrand)) groups.add(phrase.brandOf);
    if (hits.some((hit) => modelStandsAlone(page, hit))) groups.add(phrase.modelOf);
  }
  for (const group of groups) {
    for (const entry of shortlistEntries(group, frames)) {
      if (!names.has(entry)) names.set(entry, readName(page, entry));
    }
  }
  return names;
}
