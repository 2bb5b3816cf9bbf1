// Which rules concern a vehicle on a day. Nothing here tests them.
import { isCertified } from '../catalog.js';
import { FACT_NAMES } from '../vehicleFields.js';
import { hasEnded, isUpcoming } from './legalDay.js';
import { appliesToType, possibleTypes } from './vehicleTypes.js';

export const CERTIFICATE_FIELD = 'certificateStatus';

const CONDITION_KINDS = ['permitted', 'prohibited', 'restriction'];
const KNOWN_FIELDS = new Set([CERTIFICATE_FIELD, ...FACT_NAMES]);

/** A kind that this version does not know may be a requirement, so it counts as one. */
const isRequirement = ({ kind }) => !CONDITION_KINDS.includes(kind);

const isUnsupported = ({ unsupported, field }) => Boolean(unsupported || (field && !KNOWN_FIELDS.has(field)));

/** On a condition of use, this field marks the rule as one for vehicles without a certificate. */
export const isForUncertified = (rule) => !isRequirement(rule) && rule.field === CERTIFICATE_FIELD;

const countsInState = (rule, day) =>
  isRequirement(rule) && Boolean(rule.field || rule.unsupported) && !isUpcoming(rule, day);

/**
 * @typedef {object} ChosenRequirements The requirements in force that decide the technical state.
 * @property {object | null} certificate
 * @property {object[]} figures Those for the type that the vehicle is taken to be.
 * @property {object[][]} alternatives Those for each other type that it might be.
 * @property {object[]} unsupported Those that this version cannot test, and cannot rule out either.
 */

/** @returns {ChosenRequirements} */
export function chooseRequirements(rules, vehicle, day) {
  const inForce = rules.filter((rule) => countsInState(rule, day) && !hasEnded(rule, day));
  const supported = inForce.filter((rule) => !isUnsupported(rule));
  const types = possibleTypes(vehicle);
  const [figures, ...alternatives] = types.map((type) =>
    supported.filter((rule) => rule.field !== CERTIFICATE_FIELD && appliesToType(rule, type)),
  );
  return {
    certificate: supported.find((rule) => rule.field === CERTIFICATE_FIELD) ?? null,
    figures,
    alternatives,
    unsupported: inForce.filter(
      (rule) => isUnsupported(rule) && types.some((type) => appliesToType(rule, type)),
    ),
  };
}

function concerns({ figures, facts, notVmpBecause }) {
  const [assumedType] = possibleTypes(figures);
  if (!notVmpBecause) {
    // The allowance's dates mean nothing to a certified scooter, or to one sold too late to have it.
    const isOutsideAllowance = isCertified(figures) || facts.soldBeforeCutOff?.value === false;
    return (rule) => appliesToType(rule, assumedType) && !(isOutsideAllowance && isForUncertified(rule));
  }
  // Of all the rules about VMPs, only the one that leaves faster machines out concerns them.
  return (rule) =>
    notVmpBecause === 'speed' && isForUncertified(rule) && rule.appliesTo?.categories?.includes('other');
}

/**
 * @typedef {object} Conditions The rules that Check lists without testing them.
 * @property {object[]} permitted
 * @property {object[]} prohibited
 * @property {object[]} restrictions
 * @property {object[]} untested Requirements with no field, or not yet in force.
 * @property {object[]} unsupported Those of which this version cannot tell when they apply.
 */

/** @returns {Conditions} */
export function chooseConditions(rules, subject, day) {
  const listed = rules.filter((rule) => !hasEnded(rule, day) && !countsInState(rule, day));
  const applicable = listed.filter((rule) => !isUnsupported(rule)).filter(concerns(subject));
  const ofKind = (kind) => applicable.filter((rule) => rule.kind === kind);
  return {
    permitted: ofKind('permitted'),
    prohibited: ofKind('prohibited'),
    restrictions: ofKind('restriction'),
    untested: ofKind('requirement'),
    unsupported: listed.filter(isUnsupported),
  };
}
