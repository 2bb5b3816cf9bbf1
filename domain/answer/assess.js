import { CERTIFICATE_FIELD, chooseConditions, chooseRequirements } from '../check/chooseRules.js';
import { countResults, overallState, testRequirements } from '../check/evaluateRules.js';
import { relatedInfractions } from '../check/relatedInfractions.js';
import { answerFor } from './answer.js';
import { insuranceFor, stepsFor, withoutOtherInsurance } from './steps.js';
import { buildSubject } from './subject.js';
import { resultMark, unitBadge } from './tones.js';

/**
 * @typedef {object} Assessment Everything that national rules say of one scooter on one day.
 * @property {string} day
 * @property {import('./subject.js').Subject} subject
 * @property {import('./answer.js').Answer} answer
 * @property {import('./tones.js').Mark} badge The certificate's tag.
 * @property {'pass' | 'fail' | 'unknown'} state The technical state.
 * @property {import('./tones.js').Mark} stateMark
 * @property {{ pass: number, fail: number, unknown: number }} counts
 * @property {import('../check/evaluateRules.js').Requirement[]} requirements Each with its `mark`; passes last.
 * @property {import('../check/chooseRules.js').Conditions} conditions
 * @property {import('../check/relatedInfractions.js').RelatedInfraction[]} infractions
 * @property {import('./steps.js').Insurance} insurance
 * @property {object[]} steps
 */

const SHOWN_ORDER = ['fail', 'unknown', 'pass'];

function asShown(requirements, { facts, figures }, answer) {
  const isMassSetAside = facts.massKg !== null && figures.massKg === null;
  // When the model itself is in doubt, so is each figure that comes from its catalog row.
  const restsOnTheModel = (field) =>
    field === CERTIFICATE_FIELD || (answer.code === 'doubtful' && facts[field]?.source === 'catalog');
  return SHOWN_ORDER.flatMap((shown) => requirements.filter(({ result }) => result === shown)).map(
    (each) => ({
      ...each,
      caveat: each.field === 'massKg' && isMassSetAside ? 'includesBattery' : each.caveat,
      mark: resultMark(each.result, restsOnTheModel(each.field) ? answer.tone : null),
    }),
  );
}

/**
 * @param {import('./subject.js').Clues} clues
 * @param {string} day The legal day, as `YYYY-MM-DD`.
 * @returns {Assessment}
 */
export function assess(clues, content, day) {
  const { rules, steps, infractions } = content;
  const subject = buildSubject(clues, content, day);

  const requirements = testRequirements(subject.figures, chooseRequirements(rules, subject.figures, day));
  const counts = countResults(requirements);
  const state = overallState(counts);

  const insurance = insuranceFor(subject, content);
  const conditions = chooseConditions(withoutOtherInsurance(rules, steps, insurance), subject, day);
  const answer = answerFor({ subject, requirements, conditions }, content, day);

  return {
    day,
    subject,
    answer,
    badge: unitBadge(subject, answer),
    state,
    stateMark: resultMark(state, answer.tone),
    counts,
    requirements: asShown(requirements, subject, answer),
    conditions,
    infractions: relatedInfractions(infractions, { subject, answer, requirements, conditions }),
    insurance,
    steps: stepsFor(steps, answer, insurance),
  };
}
