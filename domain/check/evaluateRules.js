import { isCertified } from '../catalog.js';
import { CERTIFICATE_FIELD } from './chooseRules.js';

/**
 * @typedef {object} Requirement
 * @property {object | null} rule Null for the certificate, when the content has no rule for it.
 * @property {string | null} field
 * @property {'pass' | 'fail' | 'unknown'} result
 * @property {'dependsOnType' | 'unsupported' | 'includesBattery'} [caveat] Why it is unknown.
 */

const OPERATORS = {
  lte: (value, limit) => value <= limit,
  lt: (value, limit) => value < limit,
  gte: (value, limit) => value >= limit,
  eq: (value, limit) => value === limit,
  true: (value) => value,
};

export function evaluate({ operator, value: limit }, value) {
  // Covers a missing value, which would otherwise compare as zero and pass.
  const isComparable = value !== null && typeof value === (operator === 'true' ? 'boolean' : typeof limit);
  if (!operator || !isComparable) return 'unknown';
  return OPERATORS[operator](value, limit) ? 'pass' : 'fail';
}

/**
 * @param {import('./chooseRules.js').ChosenRequirements} chosen
 * @returns {Requirement[]} The certificate comes first, and is always tested.
 */
export function testRequirements(vehicle, { certificate, figures, alternatives, unsupported }) {
  const resultOf = (rule) => evaluate(rule, vehicle[rule.field]);
  const failedFieldsByType = alternatives.map(
    (rules) => new Set(rules.filter((rule) => resultOf(rule) === 'fail').map((rule) => rule.field)),
  );

  function test(rule) {
    const { field } = rule;
    const result = resultOf(rule);
    return result === 'fail' && failedFieldsByType.some((failed) => !failed.has(field))
      ? { rule, field, result: 'unknown', caveat: 'dependsOnType' }
      : { rule, field, result };
  }

  return [
    { rule: certificate, field: CERTIFICATE_FIELD, result: isCertified(vehicle) ? 'pass' : 'fail' },
    ...figures.map(test),
    ...unsupported.map((rule) => ({ rule, field: null, result: 'unknown', caveat: 'unsupported' })),
  ];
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
