import { FACT_NAMES } from '../vehicleFields.js';

/** Why a scanned document cannot add to what is known of this subject, or null. */
export function documentProblem({ plateNumber, vehicle }, label) {
  const expected = plateNumber ?? vehicle?.certificateNo;
  const hasAnotherNumber = expected && label.plateNumber && label.plateNumber !== expected;
  if (hasAnotherNumber || label.identity === 'mismatch') return 'ofAnother';
  return label.refused || FACT_NAMES.some((name) => name in label) ? null : 'noFigures';
}

/** Papers describe the model, so they cannot show that this unit is slower than it was said to be. */
const replaces = (label, name, value) => name in label && !(name === 'maxSpeedKmh' && label[name] < value);

/** The clues' `label` and `given` with a document's facts in place of earlier ones. It lifts no doubt. */
export function withDocument({ label: earlier = {}, given = {} }, label) {
  const kept = (facts, isReplaced) =>
    Object.fromEntries(Object.entries(facts).filter((fact) => !isReplaced(...fact)));
  const keepsIdentity = ['mismatch', 'confirmed'].includes(earlier.identity);
  return {
    label: {
      ...label,
      ...kept(earlier, (name, value) => replaces(label, name, value)),
      ...(keepsIdentity && { identity: earlier.identity, name: earlier.name }),
      ...(earlier.refused && { refused: true }),
      // The kind tells whether the mass includes the battery, so it stays with the mass.
      ...(earlier.massKg && !label.massKg && { kind: earlier.kind }),
    },
    given: kept(given, (name, value) => FACT_NAMES.includes(name) && replaces(label, name, value)),
  };
}
