import { oncePer } from '../../utils/oncePer.js';
import { lawEntries } from './entries.js';
import { meaningsOf, wordIndexOf } from './wordIndex.js';
import { meaningfulWords, needsNeighbour, startsFiller } from './words.js';

const MOST_CHARACTERS = 200;
const MOST_WORDS = 10;
const SHARE_FOR_ITS_FINES = 0.75;
const LEAST_SHARE_OF_BEST = 0.3;

const finesOfRules = oncePer((entries) => {
  const ofTable = (name) => entries.filter(({ table }) => table === name);
  const fines = ofTable('infractions');
  return new Map(
    ofTable('rules').map((rule) => [rule, fines.filter(({ row }) => row.relatedRuleIds.includes(rule.id))]),
  );
});

/** What is looked for: each typed word, and each two that were typed side by side. */
function runsOf(typed) {
  const pairs = typed.slice(1).map((second, at) => [typed[at], second]);
  return [...typed.map((one) => [one]), ...pairs].filter((run) => run.some(({ standsAlone }) => standsAlone));
}

/** How closely the phrase holds the run's words, in order, from 0 to 1. */
function closenessIn({ words }, [first, second]) {
  let best = 0;
  for (let at = 0; at < words.length; at++) {
    const closeness = first.meanings.get(words[at]);
    if (closeness)
      best = Math.max(best, second ? closeness * (second.meanings.get(words[at + 1]) ?? 0) : closeness);
  }
  return best;
}

/**
 * The strength of each entry's best phrase for the run. Only the best counts, so a word gains nothing from
 * being repeated. A rule's match also finds its fines, which need not repeat its keywords.
 */
function strengthsFor(run, { index, fines, shareTyped }) {
  const strengths = new Map();
  const raise = (entry, strength) => strength > (strengths.get(entry) ?? 0) && strengths.set(entry, strength);

  for (const word of run.find(({ standsAlone }) => standsAlone).meanings.keys()) {
    for (const phrase of index.get(word) ?? []) {
      const closeness = closenessIn(phrase, run);
      if (closeness === 0) continue;
      const { whole, part } = phrase.weight;
      const strength = closeness * (part + (whole - part) * shareTyped(phrase));
      raise(phrase.entry, strength);
      for (const fine of fines.get(phrase.entry) ?? []) raise(fine, strength * SHARE_FOR_ITS_FINES);
    }
  }
  return strengths;
}

function rank(entries, index, words, isLastUnfinished) {
  const typed = words.map((word, at) => ({
    standsAlone: !needsNeighbour(word),
    meanings: meaningsOf(index, word, { mayBeUnfinished: isLastUnfinished && at === words.length - 1 }),
  }));
  const meant = new Set(typed.flatMap(({ meanings }) => [...meanings.keys()]));
  const shareTyped = oncePer(
    (phrase) => phrase.words.filter((word) => meant.has(word)).length / phrase.words.length,
  );

  const scores = new Map();
  for (const run of runsOf(typed)) {
    const strengths = strengthsFor(run, { index, fines: finesOfRules(entries), shareTyped });
    const spread = [...strengths.values()].reduce((sum, strength) => sum + strength, 1);
    const rarity = Math.log(1 + entries.length / spread);
    for (const [entry, strength] of strengths)
      scores.set(entry, (scores.get(entry) ?? 0) + strength * rarity);
  }
  const least = Math.max(...scores.values()) * LEAST_SHARE_OF_BEST;
  return entries
    .filter((entry) => scores.get(entry) >= least)
    .sort((left, right) => scores.get(right) - scores.get(left));
}

const typedWords = (text) => meaningfulWords(text.slice(0, MOST_CHARACTERS)).slice(0, MOST_WORDS);

/**
 * Searches rules, infractions and guides together.
 * @returns {import('./entries.js').LawEntry[]} Best first.
 */
export const searchLaw = (content, text, language) =>
  rank(lawEntries(content), wordIndexOf(content, language), typedWords(text), !text.endsWith(' '));

/** "Can I ride" has yet to say what it is about. */
export const lacksSubject = (text) =>
  typedWords(text).every((word) => needsNeighbour(word) || startsFiller(word));
