import { oncePer } from '../../utils/oncePer.js';
import { isFiller, nameWords } from '../names/index.js';
import { bestKnownModel, completingVersions, retailVersions } from './knownName.js';
import { isColour } from './shopWords.js';
import { hasDigit, partsOfName, termsOf, termsOfName } from './terms.js';

/**
 * @typedef {object} Phrase One way to name a vehicle, as terms.
 * @property {string[]} needed A query that lacks one of these does not name it.
 * @property {string[]} usual People leave these out, but they do tell sisters apart: "Connected", the E of "GT1E".
 * @property {string[]} spare These may be said or not: "Electric Scooter", a battery, a colour, its factory code.
 * @property {boolean} isBestKnown It is the name that its row shows.
 * @property {boolean} endsInGeneration Its last needed term is a generation: "4 Pro (2nd Gen)".
 */

const OFTEN_LEFT_OUT = ['connected', 'serie', 'series'];
const SHORTEST_RANGE = 5;
const REVISION = /^0\d?$/;
const MODEL_CODE = /^[a-z]+\d/;
const GENERATION_ENDING = /(?:\bgen\b\.? ?\d?|\bIII?)\W*$/i;

/** A word that a name may gain or lose. `optionalWords` are those of one brand. */
export const isOptional = (word, optionalWords) =>
  isFiller(word) || OFTEN_LEFT_OUT.includes(word) || optionalWords.includes(word) || REVISION.test(word);

/** A word of a brand's own, which tells the brand: "Bongo". */
export const isRange = (word) => word.length >= SHORTEST_RANGE && !isOptional(word, []);

/** "D18E" is asked for as "D18" where the brand's names may lose an E. */
export const hasOptionalEnding = (terms, optionalWords) =>
  terms.length > 1 && optionalWords.includes(terms[terms.length - 1]);

/** Part of a brand's name is not read as the brand: "Xtreme F1", by Xtreme Motorsport. */
export const rangesInBadge = (badge) => (badge.includes(' ') ? nameWords(badge).filter(isRange) : []);

function phraseOf(name, ending, optionalWords) {
  const phrase = { needed: [], usual: [], spare: [], endsInGeneration: GENERATION_ENDING.test(name.text) };
  const parts = ending ? [...partsOfName(name), ...partsOfName(ending)] : partsOfName(name);
  for (const { kind, text: word } of parts) {
    const terms = kind === 'word' ? termsOf(word) : [word];
    if (word === 'connected') phrase.usual.push(word);
    else if (kind === 'measure' || isColour(word) || isOptional(word, optionalWords))
      phrase.spare.push(...terms);
    else {
      // A code names a model without its range: "G30" for "Max G30".
      if (phrase.needed.length === 1 && !hasDigit(phrase.needed[0]) && MODEL_CODE.test(word))
        phrase.usual.push(phrase.needed.pop());
      if (hasOptionalEnding(terms, optionalWords)) phrase.usual.push(terms.pop());
      phrase.needed.push(...terms);
    }
  }
  return phrase.needed.length > 0 ? phrase : { ...phrase, needed: phrase.spare, spare: [] };
}

/** The 12 of "Togo 12", version "12AH", is only its battery. */
function withVersion(phrase, versionTerms) {
  const last = phrase.needed[phrase.needed.length - 1];
  const battery = phrase.needed.length > 1 && versionTerms.includes(`${last}ah`) ? [last] : [];
  const needed = phrase.needed.slice(0, phrase.needed.length - battery.length);
  return { ...phrase, needed, spare: [...phrase.spare, ...battery, ...versionTerms] };
}

/**
 * @param {import('../names/vehicleNames.js').VehicleNames} names
 * @returns {Phrase[]}
 */
export const phrasesOf = oncePer((names) => {
  const { badge, models, versions, optionalWords } = names;
  const retail = retailVersions(names);
  const endings = completingVersions(names);
  const best = bestKnownModel(names);

  function phraseFor(name, ending) {
    const phrase = phraseOf(name, ending, optionalWords);
    phrase.isBestKnown = name === best || retail.includes(name);
    const mayPrecede = ({ isFactoryCode, source }) =>
      isFactoryCode || (source === 'model' && name.source === 'version');
    for (const other of models)
      if (other !== name && mayPrecede(other)) phrase.spare.push(...termsOfName(other));
    phrase.spare.push(...rangesInBadge(badge));
    return phrase;
  }
  return [...models, ...retail].flatMap((name) => {
    if (retail.length > 0 || versions.length === 0) return phraseFor(name);
    if (endings.length > 0) return endings.map((ending) => phraseFor(name, ending));
    return versions.map((version) => withVersion(phraseFor(name), termsOfName(version)));
  });
});
