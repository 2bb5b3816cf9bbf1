// The words of scooter names, in one spelling whoever wrote them: the list, a maker, a shop or a user.
import { fold } from '../../utils/text.js';

const wordSet = (words) => new Set(words.split(' '));

const FILLER = wordSet('electric electrico scooter escooter kickscooter ekickscooter patinete mi by');
const MARKET_SUFFIXES = wordSet('es eu de gl');
const VARIANTS = wordSet(
  'pro max plus lite mini ultra dual duo evo sport master turbo limited ltd special elite essential go air gt gtr lr se xl xxl',
);

const ORDINALS = { first: 1, primera: 1, second: 2, segunda: 2, third: 3, tercera: 3 };
const ROMAN = { ii: 2, iii: 3 };
const GEN = 'gen(?:eration|eracion)?';
// "4 Gen 2" is the second generation of the 4, so a bare digit before "gen" counts only when none follows.
const GENERATION = new RegExp(
  `\\b(?:(\\d)\\.?(?:st|nd|rd|th|[dr]?a|ª|º|°) ?${GEN}|${GEN}\\.? ?(\\d)|(\\d|${Object.keys(ORDINALS).join('|')}) ?${GEN}(?!\\.? ?\\d\\b))\\b`,
  'g',
);
const VARIANT_AFTER_DIGIT = /(\d)(pro|max|plus|lite|ultra|xx?l)\b/g;

function generationWord(_, ordinal, after, before) {
  const generation = ordinal ?? after ?? ORDINALS[before] ?? before;
  return generation > 1 ? ` ${generation} ` : ' ';
}

/**
 * Folded words, with `+` as `plus`, `4Pro` as two words, and a generation as its digit:
 * "2ª generación", "2nd Gen" and "II" all give `2`. The first generation is the plain name.
 */
export const nameWords = (text) =>
  fold(text)
    .replace(GENERATION, generationWord)
    .replace(/\biii?\b/g, (numeral) => ROMAN[numeral])
    .replace(/\bpro[ -]([il]{1,3})\b/g, (_, numeral) => `pro ${numeral.length}`)
    .replace(/\bltd\b/g, 'limited')
    .replace(/\be-scooter/g, 'scooter')
    .replace(/\+/g, ' plus ')
    .replace(VARIANT_AFTER_DIGIT, '$1 $2')
    .match(/[a-z0-9]+/g) ?? [];

const PRINTED_FORMS = new Map([
  ['plus', ['plus', '+']],
  ['limited', ['limited', 'ltd']],
  ['1', ['1', 'i']],
  ['2', ['2', 'ii', 'gen2', '2ndgen', '2ndgeneration', '2gen', '2generacion']],
  ['3', ['3', 'iii', 'gen3', '3rdgen']],
  ['4', ['4', 'gen4']],
]);

/** The reverse of `nameWords`, for text that has lost its spaces: how a label may print this word. */
export const printedForms = (word) => PRINTED_FORMS.get(word) ?? [word];

/** "Electric Scooter", or a market suffix: a name is the same with it or without it. */
export const isFiller = (word) => FILLER.has(word) || MARKET_SUFFIXES.has(word);

export const withoutMarketSuffix = (name) =>
  name.replace(/[ -](\w\w)$/, (ending, word) => (MARKET_SUFFIXES.has(word.toLowerCase()) ? '' : ending));

/** "Pro", "Max": a word that many brands add to a name to make another model of it. */
export const isVariant = (word) => VARIANTS.has(word);

/** Whether adding, dropping or changing this word gives a sister model, so that it is never a typo. */
export const tellsSistersApart = (word) => isVariant(word) || /\d/.test(word);
