import { isCertified } from './catalog.js';

/**
 * @typedef {object} SeenEntry A catalog entry as a saved vehicle's owner last saw it: the fields below, and
 *   `removed` once they know that it has gone. An entry removed under release 1.0.0 has only its `id`.
 * @typedef {{ kind: string, before: ?SeenEntry, now: ?object }} CatalogChange `kind` is one of `CHANGE_TONES`.
 */
const SEEN_FIELDS = [
  'id',
  'brand',
  'model',
  'version',
  'aliases',
  'factoryCodes',
  'certificateNo',
  'certificateStatus',
  'category',
];

export const CHANGE_TONES = {
  removed: 'warning',
  listed: 'info',
  notVmp: 'warning',
  certificateEnded: 'warning',
  otherModel: 'warning',
  certified: 'info',
  status: 'warning',
  number: 'warning',
  vmp: 'info',
};

export const toSeenEntry = (vehicle) =>
  vehicle && Object.fromEntries(SEEN_FIELDS.map((field) => [field, vehicle[field]]));

const isVmp = (entry) => entry.category !== 'other';

function kindOfChange(before, now) {
  const wasListed = before && !before.removed;
  if (!wasListed) return now && 'listed';
  if (!now) return 'removed';
  if (isVmp(before) && !isVmp(now)) return 'notVmp';
  if (isCertified(before) && !isCertified(now)) return 'certificateEnded';
  if (before.id !== now.id) return 'otherModel';
  if (before.certificateStatus !== now.certificateStatus) return isCertified(now) ? 'certified' : 'status';
  if (before.certificateNo !== now.certificateNo) return 'number';
  return isVmp(before) === isVmp(now) ? null : 'vmp';
}

/** @returns {?CatalogChange} What the owner has yet to be told about an entry. */
export function changeBetween(before, now) {
  const kind = kindOfChange(before, now);
  return kind && { kind, before, now };
}

/** What to remember once the owner has been told. A removed entry is kept for its name and number. */
export const afterTelling = (before, now) =>
  toSeenEntry(now) ?? (before ? { ...before, removed: true } : null);
