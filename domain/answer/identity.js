import { findByCertificate, findById } from '../catalog.js';
import { parseCertificateNumber } from '../certificateNumber.js';

export const NO_NUMBER = 'none';

/**
 * @typedef {object} Identity Which model a unit is, and how sure we are.
 * @property {object | null} vehicle Its catalog row: the one chosen, or else the one with its number.
 * @property {string | null} plateNumber The number on the unit, as typed or read.
 * @property {'user' | 'label'} numberSource
 * @property {object | null} numberOwner The catalog row that has that number.
 * @property {boolean} wasScanned A scan says which scooter it is.
 * @property {Certainty} certainty
 * @property {'valid' | 'expired' | 'none' | 'unknown'} certificateStatus The unit's, which may not be its model's.
 */

/**
 * The unit is taken to be its model:
 * - `confirmed`: the number on it is the model's.
 * - `assumed`: nobody has looked at its plate.
 * - `unbackedReading`: a scan did not prove it.
 * - `nameUnchecked`: its label has a name that may be another model's, or was never compared with the typed number.
 *
 * It has no certificate:
 * - `noNumber`: it has no number, or a Z code.
 *
 * Nothing shows whether it has one:
 * - `refused`, `unlistedNumber`, `singleUnit`.
 * - `numberOfAnother`: its number is not the chosen model's.
 * - `nameOfAnother`: its label's name and number disagree.
 * @typedef {string} Certainty
 */
const SAME_MODEL = ['confirmed', 'assumed', 'unbackedReading', 'nameUnchecked'];

const PAPERS = ['dataSheet', 'certificate'];

/** Papers can be copied, or belong to another unit, so only a number read on the scooter confirms it. */
export const confirmsUnit = (label) => label?.identity === 'confirmed' && !PAPERS.includes(label.kind);

function certaintyOf({ chosen, plate, numberOwner, label, isTyped }) {
  if (label?.refused) return 'refused';
  if (!plate) return label?.identity ? 'unbackedReading' : 'assumed';
  if (plate.kind === 'uncertified') return 'noNumber';
  if (plate.kind === 'singleUnit') return 'singleUnit';
  if (!numberOwner) return 'unlistedNumber';
  if (chosen && chosen !== numberOwner) return 'numberOfAnother';

  // Typing another number says that the scan misread it. Typing the same one does not settle a mismatch.
  const wasMisread = Boolean(label?.plateNumber) && label.plateNumber !== plate.number;
  const scanned = wasMisread ? null : label?.identity;
  if (scanned === 'nameUnconfirmed') return 'nameUnchecked';
  if (scanned === 'mismatch') return 'nameOfAnother';
  if (scanned === 'confirmed') return isTyped || confirmsUnit(label) ? 'confirmed' : 'assumed';
  if (!isTyped) return 'unbackedReading';
  return label?.name && !chosen ? 'nameUnchecked' : 'confirmed';
}

function statusOf(certainty, vehicle) {
  if (certainty === 'noNumber') return 'none';
  return vehicle && SAME_MODEL.includes(certainty) ? vehicle.certificateStatus : 'unknown';
}

/** @returns {Identity} */
export function identify({ vehicleId, label, given }, vehicles) {
  const typed =
    given?.plateNumber === NO_NUMBER
      ? { number: null, kind: 'uncertified' }
      : parseCertificateNumber(given?.plateNumber ?? '');
  const plate = typed ?? parseCertificateNumber(label?.plateNumber ?? '');
  const plateNumber = plate?.number ?? null;
  const numberOwner = plateNumber && findByCertificate(vehicles, plateNumber);
  const chosen = findById(vehicles, vehicleId);
  const vehicle = chosen ?? numberOwner;
  const certainty = certaintyOf({ chosen, plate, numberOwner, label, isTyped: typed !== null });
  return {
    vehicle,
    plateNumber,
    numberSource: plateNumber === label?.plateNumber ? 'label' : 'user',
    numberOwner,
    wasScanned: Boolean(label?.identity),
    certainty,
    certificateStatus: statusOf(certainty, vehicle),
  };
}
