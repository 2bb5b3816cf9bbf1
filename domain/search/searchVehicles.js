import { oncePer } from '../../utils/oncePer.js';
import { compact } from '../../utils/text.js';
import { findByCertificate, isCertified } from '../catalog.js';
import { findCertificateNumbers, parseCertificateNumber } from '../certificateNumber.js';
import { catalogIndex, largestFirst, vehiclesOf } from './catalogIndex.js';
import { findBrands } from './findBrands.js';
import { searchNames } from './searchNames.js';
import { shelfOf } from './shelves.js';
import { isShopWord } from './shopWords.js';
import { partsOf } from './terms.js';
import { startsAKey } from './typos.js';

/**
 * @typedef {object} Found No vehicle is in two of the lists.
 * @property {object[]} matches The vehicles that the query names, by their whole name or their number.
 * @property {object[]} listed To choose from, while the query names no model: a brand, or the start of a number.
 * @property {object[]} similar Near the query, closest first. None of them is the one that was asked for.
 */

const MAX_QUERY_LENGTH = 300;
const START_OF_NUMBER = /^(?:[a-z]\d{1,3}|\d{4})$/;

/** @returns {Found} */
function found({ matches = [], listed = [], similar = [] }) {
  const seen = new Set();
  const unseen = (vehicles) => vehicles.filter((vehicle) => !seen.has(vehicle) && seen.add(vehicle));
  return { matches: unseen(matches), listed: unseen(listed), similar: unseen(similar) };
}

/** The first screen. It keeps the list's order within a brand, because sorting by title would slow the launch. */
const wholeCatalog = oncePer((badges) => found({ listed: badges.flatMap(({ vehicles }) => vehicles) }));

/** The vehicles whose certificate numbers the query gives. A measure is none: "Serie A 1000 W". */
function numberedVehicles(vehicles, { text, parts }) {
  const words = parts.map((part) => (part.kind === 'word' ? part.text : '|')).join(' ');
  const numbers = [parseCertificateNumber(text) ?? [], findCertificateNumbers(words)].flat();
  return numbers.flatMap(({ number }) => findByCertificate(vehicles, number) ?? []);
}

const isOwnWord = ({ text }) => !isShopWord(text);
const runTogether = (parts) => parts.map(({ kind, text }) => (kind === 'word' ? text : '')).join('');

/** The letters typed so far of a brand's name. A shop's word may be the first of them: "red b". */
const brandBeingTyped = (parts, byBrandName) =>
  [parts, parts.filter(isOwnWord)]
    .map(runTogether)
    .find((start) => start && !byBrandName.has(start) && startsAKey(start, byBrandName));

/** The brands that start with a word, and then the models: "dual" gives Dualtron, and then "Deimos Dual". */
function vehiclesStarting(word, index) {
  const brands = [...index.byBrandName.atPrefix(word).values()];
  const badges = brands.map(([own]) => own).sort(largestFirst);
  if (word.length === 1) return vehiclesOf(badges);
  const { vehicles, terms } = shelfOf(index.badges);
  const positions = [...terms.atPrefix(word).values()].flat();
  return vehiclesOf(badges).concat(positions.map((position) => vehicles[position]));
}

function searchWithinBrands(query, content) {
  const families = query.brandNames.map((name) => catalogIndex(content).byBrandName.get(name));
  const ofBrands = vehiclesOf(families.flat());
  const { asksForModel, matches, begun, near } = searchNames(query, families.map(shelfOf));
  const numbered = numberedVehicles(content.vehicles, query);
  if (numbered.length > 0) {
    const agreed = numbered.filter((vehicle) => ofBrands.includes(vehicle));
    return found({ matches: agreed, similar: [...numbered, ...near] });
  }
  if (!asksForModel) return found({ listed: [...near, ...ofBrands] });
  if (near.length > 0) return found({ matches, listed: begun, similar: near });
  // A shop may sell another maker's model under its own name.
  const elsewhere = searchNames({ ...query, brandNames: [] }, [shelfOf(catalogIndex(content).badges)]);
  return found({ similar: [...elsewhere.matches, ...ofBrands] });
}

function searchEveryBrand(query, content) {
  const { vehicles } = content;
  const { badges } = catalogIndex(content);
  const numbered = numberedVehicles(vehicles, query);
  if (numbered.length > 0) return found({ matches: numbered });

  const typed = runTogether(query.parts.filter(isOwnWord));
  if (typed === '') return wholeCatalog(badges);

  const { asksForModel, matches, begun, near } = searchNames(query, [shelfOf(badges)]);
  if (matches.length > 0) return found({ matches, similar: near });
  if (parseCertificateNumber(query.text)) return found({});
  const start = START_OF_NUMBER.test(typed) && typed.toUpperCase();
  const listed = start ? vehicles.filter(({ certificateNo }) => certificateNo?.includes(start)) : [];
  if (listed.length > 0) return found({ listed: [...listed, ...near] });
  if (asksForModel) return found({ listed: begun, similar: near });
  return near.length > 0 ? found({ listed: near }) : wholeCatalog(badges);
}

/**
 * Searches the catalog for a name, a shop's title or a certificate number, whole or half typed.
 * @param {{ vehicles: object[], brands: object[] }} content
 * @returns {Found}
 */
export function searchVehicles(content, typedText) {
  const text = typedText.slice(0, MAX_QUERY_LENGTH);
  if (text.trim() !== '' && compact(text) === '') return found({});
  const index = catalogIndex(content);
  const parts = partsOf(text);
  const brandStart = brandBeingTyped(parts, index.byBrandName);
  if (brandStart) return found({ listed: vehiclesStarting(brandStart, index) });
  const query = { text, ...findBrands(parts, index) };
  return query.brandNames.length > 0 ? searchWithinBrands(query, content) : searchEveryBrand(query, content);
}

/** Whether a certified and an uncertified model both answer to the query, so that only the plate can tell. */
export const isSharedName = ({ matches }) => matches.some(isCertified) && !matches.every(isCertified);

/** Whether a match may rest on a retail name that is only reported. Its number leaves no such doubt. */
export const mayRestOnReportedName = ({ aliases, certificateNo }, text) =>
  aliases.length > 0 &&
  aliases.every(({ confirmed }) => !confirmed) &&
  !(certificateNo && compact(text).includes(compact(certificateNo)));
