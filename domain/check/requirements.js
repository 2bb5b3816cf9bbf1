import { isCertified } from '../catalog.js';
import { appliesToType } from './vehicleTypes.js';

export const CERTIFICATE_FIELD = 'certificateStatus';

const OPERATORS = {
  lte: (value, limit) => value <= limit,
  lt: (value, limit) => value < limit,
  gte: (value, limit) => value >= limit,
  eq: (value, limit) => value === limit,
  true: (value) => value,
};

function applyRule({ field, operator, value: limit }, vehicle) {
  const value = vehicle[field];
  // Covers a missing value, which would otherwise compare as zero and pass.
  if (typeof value !== (operator === 'true' ? 'boolean' : typeof limit) || value === null) return 'unknown';
  if (!operator) return 'unknown';
  return OPERATORS[operator](value, limit) ? 'pass' : 'fail';
}

/**
 * Tests the vehicle against requirement rules that are in force and name a field. The certificate always comes
 * first, with a null `rule` if the content has none for it.
 */
export function testRequirements(vehicle, rules, [assumedType, ...otherTypes]) {
  const wouldPassAs = (type, field) =>
    rules
      .filter((rule) => rule.field === field && appliesToType(rule, type))
      .every((rule) => applyRule(rule, vehicle) === 'pass');

  const figures = rules
    .filter((rule) => rule.field !== CERTIFICATE_FIELD && appliesToType(rule, assumedType))
    .map((rule) => {
      const result = applyRule(rule, vehicle);
      const dependsOnType = result === 'fail' && otherTypes.some((type) => wouldPassAs(type, rule.field));
      return { rule, field: rule.field, result: dependsOnType ? 'unknown' : result, dependsOnType };
    });

  const certificate = {
    rule: rules.find((rule) => rule.field === CERTIFICATE_FIELD) ?? null,
    field: CERTIFICATE_FIELD,
    result: isCertified(vehicle) ? 'pass' : 'fail',
  };
  return [certificate, ...figures];
}

export function countResults(requirements) {
  const counts = { pass: 0, fail: 0, unknown: 0 };
  for (const { result } of requirements) counts[result]++;
  return counts;
}

export function overallState({ fail, unknown }) {
  if (fail > 0) return 'fail';
  return unknown > 0 ? 'unknown' : 'pass';
}
