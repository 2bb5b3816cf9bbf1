import { figureSource, isCertified } from '../catalog.js';
import { vmpLimits } from '../check/vmpLimits.js';
import { FACT_NAMES, vehicleField } from '../vehicleFields.js';
import { identify } from './identity.js';
import { limitsOf } from './limits.js';
import { massReadFrom } from './scannedDocument.js';

/**
 * @typedef {object} Clues All that the user has told or shown us, as plain JSON. `{}` is an unlisted scooter.
 * @property {string} [vehicleId] The catalog row chosen.
 * @property {string} [myVehicleId]
 * @property {string} [purchaseDate]
 * @property {object} [label] What a scanned label said of the unit.
 * @property {object} [given] Answers to the questions: `plateNumber` (or 'none'), `soldBeforeCutOff` and facts.
 */

/**
 * @typedef {object} Fact
 * @property {number | boolean | string} value
 * @property {'user' | 'label' | 'catalog'} source
 * @property {'certificate' | 'manufacturer' | 'press' | 'comparator' | null} [trust] Who vouches for the catalog.
 */

/**
 * @typedef {import('./identity.js').Identity & SubjectFacts} Subject
 * @typedef {object} SubjectFacts
 * @property {Record<string, Fact | null>} facts Those of `FACT_NAMES`, and `soldBeforeCutOff`.
 * @property {object} figures The values that rules test, in the shape of a catalog row.
 * @property {boolean} massIncludesBattery
 * @property {boolean} isSlowerThanItsModel It keeps to the speed limit, which its catalog row exceeds.
 * @property {number | null} speedLimit The one that it exceeds, or else the one that it must keep to.
 * @property {'speed' | 'seat' | 'category' | null} notVmpBecause
 */

/** @returns {Fact | null} */
const factFrom = (source, value) => (value === undefined || value === null ? null : { value, source });

/** @returns {Fact | null} */
export function catalogFact(vehicle, name) {
  const fact = factFrom('catalog', vehicle?.[name] ?? (name === 'massKg' ? vehicle?.withheldMassKg : null));
  if (!fact) return null;
  const field = vehicleField(name);
  if (field?.guaranteed && fact.value && isCertified(vehicle)) return { ...fact, trust: 'certificate' };
  return { ...fact, trust: field ? figureSource(vehicle, name).trust : null };
}

/** What a certificate guarantees holds only for a unit that has that certificate. */
function modelFact({ vehicle, certificateStatus }, name) {
  const fact = catalogFact(vehicle, name);
  return fact?.trust === 'certificate' && certificateStatus !== 'valid' ? null : fact;
}

/** A later purchase may be second-hand, and an earlier build may have been sold later: neither proves anything. */
function soldBeforeCutOff({ given, purchaseDate, label }, cutOff) {
  const boughtBefore = cutOff && purchaseDate && purchaseDate < cutOff;
  const builtAfter = cutOff && label?.year > Number(cutOff.slice(0, 4));
  return (
    factFrom('user', given?.soldBeforeCutOff ?? (boughtBefore ? true : null)) ??
    factFrom('label', builtAfter ? false : null)
  );
}

function notVmpBecause({ seat, selfBalancing, category }, isTooFast) {
  if (isTooFast) return 'speed';
  if (seat && !selfBalancing) return 'seat';
  return category === 'other' ? 'category' : null;
}

/**
 * What the user says of their unit outranks its label, and its label outranks the catalog.
 * @param {Clues} clues
 * @returns {Subject}
 */
export function buildSubject(clues, content, day) {
  const { given, label } = clues;
  const identity = identify(clues, content.vehicles);
  const { vehicle, certificateStatus } = identity;
  const limits = vmpLimits(content.rules, day);

  const facts = { soldBeforeCutOff: soldBeforeCutOff(clues, limitsOf(content).cutOff) };
  const figures = { certificateStatus };
  for (const name of FACT_NAMES) {
    facts[name] =
      factFrom('user', given?.[name]) ?? factFrom('label', label?.[name]) ?? modelFact(identity, name);
    figures[name] = facts[name]?.value ?? null;
  }

  const brokenSpeedLimit = limits.brokenSpeedLimit(figures.maxSpeedKmh);
  const isSlowerThanItsModel = !brokenSpeedLimit && limits.brokenSpeedLimit(vehicle?.maxSpeedKmh) !== null;
  const listedCategory = isSlowerThanItsModel ? null : (vehicle?.category ?? null);
  figures.category = brokenSpeedLimit ? 'other' : listedCategory;

  const massSource = facts.massKg?.source;
  const massIncludesBattery = !(massSource === 'label' && massReadFrom(label) === 'dataSheet');
  // The catalog publishes as `massKg` only what can be tested.
  if (massSource === 'catalog') figures.massKg = vehicle.massKg;
  else if (massIncludesBattery) figures.massKg = limits.testableMass(figures.massKg);

  return {
    ...identity,
    facts,
    figures,
    massIncludesBattery,
    isSlowerThanItsModel,
    speedLimit: brokenSpeedLimit ?? limits.brokenSpeedLimit(Infinity),
    notVmpBecause: notVmpBecause(figures, brokenSpeedLimit !== null),
  };
}
