import {
  brandStandsAlone,
  fillsAField,
  isPossibleBrand,
  isPossibleModel,
  isTellingWord,
  isWholeWord,
  modelStandsAlone,
} from './nameHits.js';
import { phraseSearch, RUN_ON_COST } from './phraseSearch.js';
import { shortlistEntries } from './shortlist.js';

/** A faint brand and a faint model are listed when they explain this many characters between them. */
const MIN_PAIR_FIT = 3.5;
const SCATTERED_WORDS_WEIGHT = 0.8;
const MISSING_CHARACTER_COST = 0.05;
const UNCONFIRMED_ALIAS_COST = 0.25;
const NOT_READ = { hits: [], fit: 0, share: 0, whole: false, confirmed: false };

const totalFit = (hits) => hits.reduce((sum, hit) => sum + hit.fit, 0);

/** The words of a model that share a line with one of its uncommon words. */
function scatteredWords(page, model) {
  let best = [];
  for (const word of model.words) {
    if (word.uncommonLength < 2) continue;
    for (const anchor of page.find(word)) {
      if (!isTellingWord(anchor) || anchor.line === best[0]?.line) continue;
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
