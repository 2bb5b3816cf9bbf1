import { CERTIFICATE_FIELD } from './chooseRules.js';

/**
 * @typedef {object} RelatedInfraction
 * @property {object} infraction
 * @property {'applies' | 'appliesIfSo' | 'followsFailure' | null} standing
 * @property {string} [startsOn] The day of one that is coming.
 */

/**
 * In order: the answer's own fine, fines for failed figures, for conditions of use, and for untested requirements.
 * Passed requirements bring none. A machine that is no VMP gets only the fine for that.
 * @returns {RelatedInfraction[]}
 */
export function relatedInfractions(infractions, { subject, answer, requirements, conditions }) {
  const related = new Map();
  function add(isWanted, standing = null, more = {}) {
    for (const infraction of infractions.filter(isWanted)) {
      if (!related.has(infraction)) related.set(infraction, { infraction, standing, ...more });
    }
  }
  function concerning(rules) {
    const ids = new Set(rules.map((rule) => rule?.id));
    return ({ relatedRuleIds }) => relatedRuleIds.some((id) => ids.has(id));
  }
  const rulesOf = (isWanted) => requirements.filter(isWanted).map(({ rule }) => rule);
  const { permitted, prohibited, restrictions, untested } = conditions;

  add(({ id }) => answer.fines.includes(id), answer.question ? 'appliesIfSo' : 'applies');
  add(({ id }) => id === answer.comingFine?.id, null, { startsOn: answer.comingFine?.from });

  if (!subject.notVmpBecause) {
    // Only the answer can say whether the lack of a certificate is fined today.
    const failedFigures = rulesOf(({ field, result }) => result === 'fail' && field !== CERTIFICATE_FIELD);
    add(concerning(failedFigures), 'followsFailure');
    add(concerning([...permitted, ...prohibited, ...restrictions]));
    add(concerning([...untested, ...rulesOf(({ result, caveat }) => result !== 'pass' && !caveat)]));
  } else {
    // Content without answers names no fine, so the nearest rules do.
    const failedSpeed = rulesOf(({ field, result }) => result === 'fail' && field === 'maxSpeedKmh');
    for (const rules of [restrictions, failedSpeed]) {
      if (related.size === 0) add(concerning(rules), 'followsFailure');
    }
  }
  return [...related.values()];
}
