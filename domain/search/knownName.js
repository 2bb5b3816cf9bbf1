import { vehicleName } from '../catalog.js';
import { isVariant, namesOf } from '../names/index.js';
import { isColour } from './shopWords.js';

const isCode = ({ isFactoryCode, text }) => isFactoryCode || /^[^AEIOU\W\d]{3}$/.test(text);
const isNumberOnly = ({ text }) => !/[a-z]/i.test(text);
const withoutRevision = (text) => text.replace(/^\d+ \((.+)\)$/, '$1');

/** Where the list's model is only a code, its versions may be the retail names: Acer AES025, "Series 5 Advance". */
export const retailVersions = ({ models, versions }) =>
  models.every(isCode) ? versions.filter((version) => !isNumberOnly(version)) : [];

/** Versions that end the name, as in Victor "Luxury", and are not a battery, colour or revision. */
export function completingVersions({ models, versions }) {
  const isNamePart = (word) => /^[a-z]+$/.test(word) && !isColour(word) && !models[0]?.words.includes(word);
  // Several lettered versions are revisions: "NEB A, NEB B".
  const endsName = ({ words }) => words.every(isNamePart) && (versions.length === 1 || words.length === 1);
  return versions.every(endsName) ? versions : [];
}

/** The one of a vehicle's `models` that people know best. */
export function bestKnownModel({ models }) {
  if (models.length === 1) return models[0];
  const listed = models.filter(({ source }) => source === 'model');
  // An unconfirmed "Achilleus Limited" does not displace the list's "Achilleus".
  const isNewName = ({ telling }) =>
    !listed.some((model) => model.telling.every((word) => telling.includes(word)));
  return (
    models.find(({ source, confirmed }) => source === 'alias' && confirmed) ??
    models.find((model) => model.source === 'alias' && isNewName(model)) ??
    models.find(({ source, words }) => source === 'version' && !words.some(isColour)) ??
    models.find(({ isFactoryCode }) => !isFactoryCode) ??
    models[0]
  );
}

/** The list writes "VICTOR" and "electric scooter 4Pro". Short or mixed words stay as they are: GT, KQi, SW-RW. */
const inTitleCase = (text) =>
  text
    .replace(/(?<=\d)(?=[A-Z][a-z]{2})/g, ' ')
    .replace(/(?<![^ -])(?:[A-Z]{3,}|[a-z]{5,})(?![^ +-])/g, (word) =>
      /[aeiou]/i.test(word) && (word.length > 3 || isVariant(word.toLowerCase()))
        ? word[0].toUpperCase() + word.slice(1).toLowerCase()
        : word,
    );

/** The name that people know, without the badge and in the list's own case. */
export function bestKnownText(names) {
  const retail = retailVersions(names).map(({ text }) => withoutRevision(text));
  if (retail.length > 0) {
    // A retail name that only extends the first is a special edition of it.
    return [...new Set([retail[0], ...retail.filter((name) => !name.startsWith(retail[0]))])].join(' / ');
  }
  const model = bestKnownModel(names)?.text ?? '';
  const ending = completingVersions(names)
    .map(({ text }) => text)
    .join(' / ');
  return ending ? `${model} ${ending}` : model;
}

export const hasOnlyCodes = (names) =>
  names.models.every(({ isFactoryCode }) => isFactoryCode) && retailVersions(names).length === 0;

/**
 * @typedef {object} KnownName
 * @property {string} title The badge and the name that people know: "Ninebot Max G2 E".
 * @property {string[]} factoryCodes Those that the title does not show.
 * @property {string | null} listedAs The list's own name, where it is neither the title nor a code.
 * @property {string | null} unconfirmedName A retail name that is only reported, which may be the title's.
 * @property {string | null} version Unless the title holds it.
 */

/** @returns {KnownName} */
export function knownName(vehicle, brands) {
  const names = namesOf(vehicle, brands);
  const best = bestKnownModel(names);
  const hasRetailVersion = retailVersions(names).length > 0;
  const others = names.models.filter(({ key }) => hasRetailVersion || key !== best.key);
  const listed = best?.source === 'alias' && others.find((name) => name.source === 'model' && !isCode(name));
  const alias = best?.source === 'alias' ? best : others.find(({ source }) => source === 'alias');
  const showsVersion = !hasRetailVersion && names.versions.length > completingVersions(names).length;
  const name = hasOnlyCodes(names) ? bestKnownText(names) : inTitleCase(bestKnownText(names));
  return {
    title: name ? `${names.badge} ${name}` : vehicleName(vehicle),
    factoryCodes: others.filter(isCode).map(({ text }) => text),
    listedAs: listed ? listed.text : null,
    unconfirmedName: alias?.confirmed === false ? alias.text : null,
    version: showsVersion ? vehicle.version : null,
  };
}
