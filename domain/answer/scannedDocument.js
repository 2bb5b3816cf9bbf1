import { FACT_NAMES } from '../vehicleFields.js';

/** Why a scanned document cannot add to what is known of this subject, or null. */
export function documentProblem({ plateNumber, vehicle }, label) {
  if (!label.refused && !FACT_NAMES.some((name) => name in label)) return 'noFigures';
  const expected = plateNumber ?? vehicle?.certificateNo;
  const hasAnotherNumber = expected && label.plateNumber && label.plateNumber !== expected;
  return hasAnotherNumber || label.identity === 'mismatch' ? 'ofAnother' : null;
}

/** Papers describe the model, so they cannot show that this unit is slower than it was said to be. */
const replaces = (document, name, value) =>
  name in document && !(name === 'maxSpeedKmh' && document[name] < value);

const notReplaced = (facts, document) =>
  Object.fromEntries(Object.entries(facts).filter(([name, value]) => !replaces(document, name, value)));

/**
 * The clues' `label` and `given`, with a document's figures in place of earlier ones. It says which scooter this is
 * only if it brings the first number read, so it lifts no doubt.
 */
export function withDocument({ label: earlier = {}, given = {} }, document) {
  const { kind, identity, name, plateNumber, ...facts } = document;
  return {
    label: {
      ...facts,
      ...notReplaced(earlier, facts),
      ...(plateNumber && !earlier.plateNumber && { kind, identity, name, plateNumber }),
      ...(earlier.refused && { refused: true }),
      massReadFrom: facts.massKg ? kind : massReadFrom(earlier),
    },
    given: notReplaced(given, facts),
  };
}

/** The kind of label that gave the mass. Only a data sheet's leaves out the battery. */
export const massReadFrom = (label) => label.massReadFrom ?? label.kind;
