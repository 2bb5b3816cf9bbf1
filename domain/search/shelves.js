import SearchableMap from 'minisearch/SearchableMap';

import { oncePer } from '../../utils/oncePer.js';
import { compact } from '../../utils/text.js';
import { nameWords } from '../names/index.js';
import { phrasesOf, rangesInBadge } from './phrases.js';
import { termsOfName } from './terms.js';

/**
 * @typedef {object} Shelf The vehicles of some badges, ready to search.
 * @property {object[]} vehicles
 * @property {SearchableMap<number[]>} terms From a term to the positions of the vehicles that have it.
 * @property {(position: number) => import('./phrases.js').Phrase[]} phrasesAt
 * @property {string[]} brandNames
 * @property {string[]} optionalWords
 */

/** Telling a row's names apart is slow, so that waits until a query shares one of these terms with it. */
function termsInRow({ model, version, factoryCodes, aliases }) {
  const text = [model, version, factoryCodes?.join(', '), ...aliases.map(({ name }) => name)]
    .filter(Boolean)
    .join(', ');
  return termsOfName({ text, words: nameWords(text) });
}

/** @type {(badges: import('./catalogIndex.js').Badge[]) => Shelf} */
export const shelfOf = oncePer((badges) => {
  const vehicles = [];
  const positions = new Map();
  for (const badge of badges) {
    const badgeTerms = rangesInBadge(badge.name);
    for (const vehicle of badge.vehicles) {
      for (const term of termsInRow(vehicle).concat(badgeTerms)) {
        if (positions.has(term)) positions.get(term).push(vehicles.length);
        else positions.set(term, [vehicles.length]);
      }
      vehicles.push(vehicle);
    }
  }
  const phrases = new Array(vehicles.length);
  return {
    vehicles,
    terms: SearchableMap.from(positions),
    phrasesAt: (position) => (phrases[position] ??= phrasesOf(badges[0].namesOf(vehicles[position]))),
    brandNames: badges.flatMap(({ brandNames }) => brandNames.brands.map(compact)),
    optionalWords: [...new Set(badges.flatMap(({ brandNames }) => brandNames.optionalWords))],
  };
});
