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

/** The rows of the `steps` table for this answer and kind of insurance. What might be no VMP gets only options. */
export function stepsFor(steps, { code, situation }, { kind }) {
  const fitting = steps.filter((step) => step.answers.includes(code) && (step.insurance ?? kind) === kind);
  return situation === 'may-be-too-fast' ? fitting.filter((step) => step.optional) : fitting;
}

/** Leaves out the rules that only the steps of another kind of insurance cite. */
export function withoutOtherInsurance(rules, steps, { kind }) {
  const citedBy = (isWanted) => new Set(steps.filter(isWanted).flatMap((step) => step.ruleIds));
  const ofAnyKind = citedBy((step) => step.insurance);
  const ofThisKind = citedBy((step) => step.insurance === kind);
  return kind === 'either' ? rules : rules.filter(({ id }) => ofThisKind.has(id) || !ofAnyKind.has(id));
}
