import { fold } from '../../utils/text.js';

const setOf = (words) => new Set(words.trim().split(/\s+/));

// The small words of a question, and those that could be said of every rule.
const FILLERS = setOf(`
  al algo algun alguna como con cual cuales cuando cuanta cuantas cuanto cuantos de debe debo del el en
  es esta estan este estoy hace hacer hacen falta hay he la las le lo los me mi mientras mis necesario necesita
  necesitan necesito obligatoria obligatorias obligatorio obligatorios para pasa pero poner ponen por puede
  pueden puedes puedo que quiero se ser si son su sus te tener tengo tiene tu tus un una uno unos va vas voy ya
  andar circula circulando circular conduciendo conducir ir lleva llevar llevo montar usar uso utilizar
  aun esto eso ha han ley normativa permite permitida permitido quien saber sobre todavia
  electrica electrico electricos norma normas patin patinete patinetes vehiculo vehiculos
  about allowed am an and any are as at be by can could do does for from get go happen happens has have how if
  in into is it its many may me much must my need needed of on or should so take that the there this to
  what whats when which while who will with you your compulsory mandatory required
  got had im law one still was
  ride riding use using wear wearing electric escooter rule rules scooter scooters vehicle vehicles
`);

const NEGATION = 'no';
const SPELLINGS = {
  [NEGATION]: 'sin carecer carece careciendo not without missing lacking dont',
  art: 'arts articulo articulos article articles',
  metro: 'subway underground tube',
  km: 'kmh kph',
  kg: 'kilo kilos',
  watts: 'w',
  volts: 'v',
  // Officers name the legal texts by their initials, and the references by their decree's year.
  2003: 'rgc rgcir',
  1998: 'rgv',
  2015: 'lsv ltsv',
};
const USUAL_SPELLING = new Map(
  Object.entries(SPELLINGS).flatMap(([usual, others]) => others.split(' ').map((other) => [other, usual])),
);

const THOUSANDS_MARK = /(\d)[.,](?=\d{3}(?!\d))/g;
const LEADING_ZEROS = /\b0+(?=\d)/g;
const PART_OF_ARTICLE = /\b(apartados?|letras?|sections?|letters?)\b/g;
const LETTERS_OR_DIGITS = /[a-z]+|\d+/g;
const VERB_ENDING =
  /(acion(es)?|amientos?|ations?|ance|ando|iendo|[ai]d[ao]s?|[aei]r(l[ao]|[mst]e)?|ing|ed)$/;
const PLURAL_OR_GENDER = /(ies|y|[aeos]+)$/;

export const isNumber = (word) => word < 'a';
const isLetter = (word) => !isNumber(word) && (word.length === 1 || word === 'll');

/** "No", and the letter of "76.h", mean something only beside another word. */
export const needsNeighbour = (word) => word === NEGATION || isLetter(word);

export const startsFiller = (word) => [...FILLERS].some((filler) => filler.startsWith(word));

/** The words that carry a text's meaning, in order. `art. 76.h`, `76h` and `76 H)` all end in `76`, `h`. */
export function meaningfulWords(text) {
  const written =
    fold(text)
      .replace(THOUSANDS_MARK, '$1')
      .replace(LEADING_ZEROS, '')
      .replace(PART_OF_ARTICLE, '')
      .match(LETTERS_OR_DIGITS) ?? [];
  return written
    .filter((word, at) => (isLetter(word) ? at > 0 && isNumber(written[at - 1]) : !FILLERS.has(word)))
    .map((word) => USUAL_SPELLING.get(word) ?? word);
}

/** The start that a word shares with its plural and its other forms, in Spanish or English. */
export function stemOf(word) {
  const verb = word.replace(VERB_ENDING, '');
  const root = verb.length >= 4 ? verb : word;
  const stem = word.slice(0, Math.max(3, root.replace(PLURAL_OR_GENDER, '').length));
  // One ending can hide another, as in "auriculares" and "registering".
  return stem === word ? stem : stemOf(stem);
}
