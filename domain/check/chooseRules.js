// Which rules concern a vehicle on a day. Nothing here reads its figures.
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
 * @property {object[]} unsupported Those that this version cannot read, so cannot rule out for any vehicle.
 */

/** @returns {ChosenRequirements} */
export function chooseRequirements(rules, vehicle, day) {
  const inForce = rules.filter((rule) => countsInState(rule, day) && !hasEnded(rule, day));
  const supported = inForce.filter((rule) => !isUnsupported(rule));
  const [figures, ...alternatives] = possibleTypes(vehicle).map((type) =>
    supported.filter((rule) => rule.field !== CERTIFICATE_FIELD && appliesToType(rule, type)),
  );
  return {
    certificate: supported.find((rule) => rule.field === CERTIFICATE_FIELD) ?? null,
    figures,
    alternatives,
    unsupported: inForce.filter(isUnsupported),
  };
}

function concerns({ figures, notVmpBecause }) {
  const [assumedType] = possibleTypes(figures);
  if (!notVmpBecause) {
    return (rule) =>
      isUnsupported(rule) || (appliesToType(rule, assumedType) && !(isCertified(figures) && isForUncertified(rule)));
  }
  // Of all the rules for VMPs, only the one that leaves faster machines out concerns them.
  return (rule) =>
    notVmpBecause === 'speed' && !isUnsupported(rule) && isForUncertified(rule) && rule.appliesTo?.categories?.includes('other');
}

/** The rules that Check lists without testing them, by section. */
export function chooseConditions(rules, subject, day) {
  const listed = rules.filter((rule) => !hasEnded(rule, day) && !countsInState(rule, day));
  const sections = { untested: [], permitted: [], prohibited: [], restriction: [] };
  for (const rule of listed.filter(concerns(subject))) {
    sections[isRequirement(rule) || isUnsupported(rule) ? 'untested' : rule.kind].push(rule);
  }
  const { restriction: restrictions, ...others } = sections;
  return { ...others, restrictions };
}
