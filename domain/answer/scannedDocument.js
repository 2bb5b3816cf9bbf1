import { FACT_NAMES } from '../vehicleFields.js';

/** Why a scanned document cannot add to what is known of this subject, or null. */
export function documentProblem({ plateNumber, vehicle }, label) {
  const expected = plateNumber ?? vehicle?.certificateNo;
  const hasAnotherNumber = expected && label.plateNumber && label.plateNumber !== expected;
  if (hasAnotherNumber || label.identity === 'mismatch') return 'ofAnother';
  return label.refused || FACT_NAMES.some((name) => name in label) ? null : 'noFigures';
}

/** The clues' `label` and `given` with a document's facts, which replace those typed before. It lifts no doubt. */
export function withDocument({ label: earlier, given = {} }, label) {
  const keepsIdentity = ['mismatch', 'confirmed'].includes(earlier?.identity);
  return {
    label: {
      ...earlier,
      ...label,
      ...(keepsIdentity && { identity: earlier.identity, name: earlier.name }),
      ...(earlier?.refused && { refused: true }),
      // The kind tells whether the mass includes the battery, so it stays with the mass.
      ...(earlier?.massKg && !label.massKg && { kind: earlier.kind }),
    },
    given: Object.fromEntries(
      Object.entries(given).filter(([name]) => !(FACT_NAMES.includes(name) && name in label)),
    ),
  };
}
