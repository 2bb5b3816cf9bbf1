import { isCertified } from '../domain/catalog.js';
import { legalDay } from '../domain/check/legalDay.js';
import { vmpLimits } from '../domain/check/vmpLimits.js';
import { VEHICLE_FIELDS } from '../domain/vehicleFields.js';

const GUARANTEED_BY_CERTIFICATE = Object.fromEntries(
  VEHICLE_FIELDS.filter((field) => field.guaranteed).map(({ name }) => [name, true]),
);

/** Editors write days. Noon shows as the same day wherever the phone is. */
export const momentOf = (date) => (/^\d{4}-\d\d-\d\d$/.test(date) ? `${date}T12:00:00Z` : date);

function categoryOf({ maxSpeedKmh, use }, limits) {
  if (limits.brokenSpeedLimit(maxSpeedKmh)) return 'other';
  return use === 'cargo' ? 'B' : 'A';
}

/** A weight that must not fail the mass rule still decides the kind of insurance, so it goes in a field of its own. */
function publishedMass({ massKg }, limits) {
  const testable = limits.testableMass(massKg);
  return { massKg: testable, withheldMassKg: testable === null ? massKg : null };
}

/** The vehicles as published today, from the rows of vehicles.yaml and rules.yaml. */
export function publishedVehicles(rows, rules) {
  const limits = vmpLimits(rules, legalDay(Date.now()));
  return rows.map((row) => ({
    ...row,
    ...(isCertified(row) && GUARANTEED_BY_CERTIFICATE),
    category: categoryOf(row, limits),
    ...publishedMass(row, limits),
    updatedAt: momentOf([row.updatedAt, row.verifiedAt].filter(Boolean).sort().at(-1)),
  }));
}
