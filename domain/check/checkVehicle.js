import { hasEnded, isUpcoming } from './legalDay.js';
import { CERTIFICATE_FIELD, countResults, overallState, testRequirements } from './requirements.js';
import { appliesToType, possibleTypes } from './vehicleTypes.js';

const failsTopSpeed = ({ field, rule, result }) =>
  field === 'maxSpeedKmh' && result === 'fail' && ['lte', 'lt'].includes(rule.operator);

/** The infractions that concern these rules, those of the failed ones first. */
function relatedInfractions(infractions, rules, requirements) {
  const ruleIds = new Set(rules.map((rule) => rule.id));
  const failedIds = new Set(
    requirements.filter(({ result }) => result === 'fail').map(({ rule }) => rule?.id),
  );
  const concerns = (ids) => (infraction) => infraction.relatedRuleIds.some((id) => ids.has(id));
  const ofFailedRules = infractions.filter(concerns(failedIds));
  return [...new Set([...ofFailedRules, ...infractions.filter(concerns(ruleIds))])].map((infraction) => ({
    infraction,
    followsFailure: ofFailedRules.includes(infraction),
  }));
}

/** Everything that national rules say of this vehicle on a legal day. */
export function checkVehicle(vehicle, { rules, infractions }, day) {
  const types = possibleTypes(vehicle);
  const standing = rules.filter((rule) => !hasEnded(rule, day));
  const isTestable = (rule) => rule.kind === 'requirement' && rule.field && !isUpcoming(rule, day);
  const requirements = testRequirements(vehicle, standing.filter(isTestable), types);
  const counts = countResults(requirements);

  // Whatever its category says, a machine over the speed limit gets no VMP allowance or permission.
  const isVmp = vehicle.category !== 'other' && !requirements.some(failsTopSpeed);
  const type = isVmp ? types[0] : { ...types[0], category: 'other' };
  const applicable = standing.filter((rule) => appliesToType(rule, type));
  const ofKind = (kind) => applicable.filter((rule) => rule.kind === kind);
  const isForUncertified = (rule) => rule.field === CERTIFICATE_FIELD;
  const restrictions = ofKind('restriction').filter(
    (rule) => vehicle.certificateStatus !== 'valid' || !isForUncertified(rule),
  );

  return {
    state: overallState(counts),
    counts,
    isVmp,
    requirements,
    untested: ofKind('requirement').filter((rule) => !isTestable(rule)),
    certificateReasons: restrictions.filter((rule) => isForUncertified(rule) && !isUpcoming(rule, day)),
    permitted: isVmp ? ofKind('permitted') : [],
    prohibited: ofKind('prohibited'),
    restrictions,
    infractions: relatedInfractions(infractions, applicable, requirements),
  };
}
