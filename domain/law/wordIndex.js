import SearchableMap from 'minisearch/SearchableMap';

import { oncePer } from '../../utils/oncePer.js';
import { resembles, slipsForgiven } from '../slips.js';
import { translatedText } from '../translations.js';
import { lawEntries } from './entries.js';
import { isNumber, meaningfulWords, needsNeighbour, startsFiller, stemOf } from './words.js';

/**
 * A title, one keyword, a code or a whole text of an entry.
 * @typedef {object} LawPhrase
 * @property {import('./entries.js').LawEntry} entry
 * @property {string[]} words
 * @property {{ whole: number, part: number }} weight
 */

const LANGUAGES = ['en', 'es'];
// What a match is worth when the whole phrase was typed, and when next to none of it was. So for "speed" the
// keyword "speed" comes first, then a title that has the word, then the keyword "minimum speed".
const WEIGHTS = {
  title: { whole: 1, part: 0.65 },
  keyword: { whole: 0.95, part: 0.35 },
  code: { whole: 0.9, part: 0.4 },
  otherLanguage: { whole: 0.8, part: 0.3 },
  reference: { whole: 0.7, part: 0.3 },
  gist: { whole: 0.5, part: 0.25 },
  text: { whole: 0.35, part: 0.2 },
};
// The decree's year stays with its articles, so that "RGC 14.1" is not the 14.1 of another text.
const BETWEEN_LAW_AND_ARTICLES = /\/(?=\d{4}\), )|; /;
const CLOSENESS = { same: 1, otherForm: 0.9, unfinished: 0.7, slip: 0.7 };

// Every infraction answers to these, so that "multa casco" puts the fine before the rule.
const INFRACTION_WORDS = [
  'multa',
  'sancion',
  'infraccion',
  'denuncia',
  'fine',
  'penalty',
  'infraction',
  'offence',
];
const SEVERITY_WORDS = {
  minor: ['leve', 'minor offence'],
  serious: ['grave', 'serious'],
  very_serious: ['muy grave', 'very serious'],
};

/** Titles and keywords are taken in both languages, and the rest only in the one shown. */
function phrasesOf(entry, language) {
  const { row } = entry;
  const phrases = [];
  const add = (text, weight) => text && phrases.push({ entry, words: meaningfulWords(text), weight });
  const shown = (field) => translatedText(row, field, language);

  for (const each of LANGUAGES) {
    const weightOf = (kind) => WEIGHTS[each === language ? kind : 'otherLanguage'];
    add(translatedText(row, 'title', each), weightOf('title'));
    for (const keyword of translatedText(row, 'keywords', each)?.split(',') ?? []) {
      add(keyword, weightOf('keyword'));
    }
  }
  for (const code of row.dgtCodes ?? []) add(code, WEIGHTS.code);
  for (const severity of SEVERITY_WORDS[row.severity] ?? []) add(severity, WEIGHTS.gist);
  add(shown('gist'), WEIGHTS.gist);
  add(shown('fineRangeText'), WEIGHTS.gist);
  for (const part of shown('legalRef')?.split(BETWEEN_LAW_AND_ARTICLES) ?? []) add(part, WEIGHTS.reference);
  add(shown('body') ?? shown('description'), WEIGHTS.text);
  if (entry.table === 'infractions') phrases.push({ entry, words: INFRACTION_WORDS, weight: WEIGHTS.title });
  return phrases;
}

function buildIndex(entries, language) {
  // Gathered in a plain map first, so that the tree is walked once for each word and not for each use.
  const phrasesByWord = new Map();
  for (const phrase of entries.flatMap((entry) => phrasesOf(entry, language))) {
    for (const word of phrase.words) {
      const phrases = phrasesByWord.get(word);
      if (!phrases) phrasesByWord.set(word, [phrase]);
      else if (phrases[phrases.length - 1] !== phrase) phrases.push(phrase);
    }
  }
  return SearchableMap.from(phrasesByWord);
}

const indexesOf = oncePer(() => ({}));

/** @returns {SearchableMap<LawPhrase[]>} The phrases that hold each word. */
export const wordIndexOf = (content, language) =>
  (indexesOf(content)[language] ??= buildIndex(lawEntries(content), language));

const slipsOf = (index, word) =>
  slipsForgiven(word) > 0
    ? [...index.fuzzyGet(word, 2).keys()].filter((known) => resembles(word, known))
    : [];

/** @returns {Map<string, number>} The indexed words that a typed one may mean, each with its closeness up to 1. */
export function meaningsOf(index, word, { mayBeUnfinished }) {
  if (isNumber(word) || needsNeighbour(word)) return new Map([[word, CLOSENESS.same]]);

  const meanings = new Map();
  const stem = stemOf(word);
  const mayBeShortened = mayBeUnfinished || (word.length >= 4 && !index.has(word));
  for (const known of index.atPrefix(stem).keys()) {
    if (known === word) meanings.set(known, CLOSENESS.same);
    else if (stemOf(known) === stem) meanings.set(known, CLOSENESS.otherForm);
    else if (mayBeShortened && known.startsWith(word)) meanings.set(known, CLOSENESS.unfinished);
  }
  if (meanings.size > 0 || startsFiller(word)) return meanings;
  return new Map(slipsOf(index, word).map((known) => [known, CLOSENESS.slip]));
}
