import { chooseRequirements } from './chooseRules.js';
import { evaluate } from './evaluateRules.js';

const ORDINARY_SCOOTER = { category: 'A', selfBalancing: false };

/** What follows from the speed and mass limits that the rules set on a day, for the app and the editor's tool. */
export function vmpLimits(rules, day) {
  const ceilings = chooseRequirements(rules, ORDINARY_SCOOTER, day).figures.filter(({ operator }) =>
    ['lte', 'lt'].includes(operator),
  );
  const ceilingBrokenBy = (field, value) =>
    ceilings.find((rule) => rule.field === field && evaluate(rule, value) === 'fail');

  return {
    /** The limit that this speed exceeds, which makes the machine no VMP; or null. */
    brokenSpeedLimit: (speedKmh) => ceilingBrokenBy('maxSpeedKmh', speedKmh)?.value ?? null,

    /** The legal mass leaves out the battery, so a weight with it can prove a pass but never a failure. */
    testableMass: (weightKg) => (ceilingBrokenBy('massKg', weightKg) ? null : weightKg),
  };
}
