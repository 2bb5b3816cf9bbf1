import { limitsOf } from './limits.js';

/**
 * @typedef {object} Insurance
 * @property {'light' | 'motor' | 'either'} kind
 * @property {boolean} isNearLimit Its mass without the battery might give the other kind.
 */

export const INSURANCE_KINDS = ['light', 'motor', 'either'];

function insuranceKind({ figures, facts, notVmpBecause }, { insuranceMassKg, insuranceSpeedKmh }) {
  const massKg = facts.massKg?.value ?? null;
  if (notVmpBecause === 'speed') return 'motor';
  // The law defines "under" and "over" the mass, and leaves out the mass itself.
  if (massKg === null || !insuranceMassKg || !insuranceSpeedKmh || massKg === insuranceMassKg)
    return 'either';
  const isSlow = figures.maxSpeedKmh !== null && figures.maxSpeedKmh <= insuranceSpeedKmh;
  return massKg < insuranceMassKg || isSlow ? 'light' : 'motor';
}

/** @returns {Insurance} */
export function insuranceFor(subject, content) {
  const limits = limitsOf(content);
  const massKg = subject.facts.massKg?.value;
  const isNear = Boolean(massKg) && massKg >= limits.nearMassFromKg && massKg <= limits.nearMassToKg;
  return { kind: insuranceKind(subject, limits), isNearLimit: subject.massIncludesBattery && isNear };
}

/** The rows of the `steps` table for this answer and kind of insurance. */
export const stepsFor = (steps, answer, insurance) =>
  steps.filter(
    (step) => step.answers.includes(answer.code) && (step.insurance ?? insurance.kind) === insurance.kind,
  );

/** The rules without those that are only about a kind of insurance that this scooter is known not to need. */
export function withoutOtherInsurance(rules, steps, { kind }) {
  const citedBy = (isWanted) => new Set(steps.filter(isWanted).flatMap((step) => step.ruleIds));
  const ofAnyKind = citedBy((step) => step.insurance);
  const ofThisKind = citedBy((step) => step.insurance === kind);
  return kind === 'either' ? rules : rules.filter(({ id }) => ofThisKind.has(id) || !ofAnyKind.has(id));
}
