import { isCertified } from '../catalog.js';
import { hasEnded, isUpcoming } from './legalDay.js';
import { CERTIFICATE_FIELD, countResults, overallState, testRequirements } from './requirements.js';
import { appliesToType, possibleTypes } from './vehicleTypes.js';

const isForUncertified = ({ kind, field }) => kind === 'restriction' && field === CERTIFICATE_FIELD;

const failsTopSpeed = ({ field, rule, result }) =>
  field === 'maxSpeedKmh' && result === 'fail' && ['lte', 'lt'].includes(rule.operator);

/**
 * The infractions of failed requirements, then those of the conditions of use, then those of the requirements
 * left open. One that concerns only what the vehicle passed is left out.
 */
function relatedInfractions(infractions, rules, requirements) {
  const rulesThat = (outcome) =>
    requirements.filter(({ result }) => result === outcome).map(({ rule }) => rule);
  const concerning = (related) =>
    infractions.filter(({ relatedRuleIds }) => related.some((rule) => relatedRuleIds.includes(rule?.id)));
  const passed = rulesThat('pass');
  const ofFailedRules = concerning(rulesThat('fail'));
  const ordered = new Set([
    ...ofFailedRules,
    ...concerning(rules.filter((rule) => rule.kind !== 'requirement')),
    ...concerning(rules.filter((rule) => !passed.includes(rule))),
  ]);
  return [...ordered].map((infraction) => ({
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
  const applicable = standing.filter(
    (rule) => appliesToType(rule, type) && !(isCertified(vehicle) && isForUncertified(rule)),
  );
  const ofKind = (kind) => applicable.filter((rule) => rule.kind === kind);

  return {
    state: overallState(counts),
    counts,
    isVmp,
    requirements,
    untested: ofKind('requirement').filter((rule) => !isTestable(rule)),
    certificateReasons: applicable.filter((rule) => isForUncertified(rule) && !isUpcoming(rule, day)),
    permitted: isVmp ? ofKind('permitted') : [],
    prohibited: ofKind('prohibited'),
    restrictions: ofKind('restriction'),
    infractions: relatedInfractions(infractions, applicable, requirements),
  };
}
