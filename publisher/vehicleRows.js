import { isCertified } from '../domain/catalog.js';

const VMP_MAX_SPEED_KMH = 25;
const LEGAL_MASS_LIMIT_KG = 50;
const GUARANTEED_BY_CERTIFICATE = { hasLights: true, hasBell: true, hasReflectors: true };

/** Editors write days. Noon shows as the same day wherever the phone is. */
export const momentOf = (date) => (/^\d{4}-\d\d-\d\d$/.test(date) ? `${date}T12:00:00Z` : date);

function categoryOf({ maxSpeedKmh, use }) {
  if (maxSpeedKmh > VMP_MAX_SPEED_KMH) return 'other';
  return use === 'cargo' ? 'B' : 'A';
}

/** A vehicle as published, from its row in vehicles.yaml. */
export const publishedVehicle = (row) => ({
  ...row,
  ...(isCertified(row) && GUARANTEED_BY_CERTIFICATE),
  category: categoryOf(row),
  // A shop weight includes the battery and the legal mass does not, so it can never prove a failure.
  massKg: row.massKg >= LEGAL_MASS_LIMIT_KG ? null : row.massKg,
  updatedAt: momentOf([row.updatedAt, row.verifiedAt].filter(Boolean).sort().at(-1)),
});
