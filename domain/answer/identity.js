import { findByCertificate, findById } from '../catalog.js';
import { parseCertificateNumber } from '../certificateNumber.js';

export const NO_NUMBER = 'none';

/**
 * @typedef {object} Identity Which model a unit is, and how sure we are.
 * @property {object | null} vehicle Its catalog row: the one chosen, or else the one with its number.
 * @property {string | null} plateNumber The number on the unit, as typed or read.
 * @property {object | null} numberOwner The catalog row that has that number.
 * @property {Certainty} certainty
 * @property {'valid' | 'expired' | 'none' | 'unknown'} certificateStatus The unit's, which may not be its model's.
 */

/**
 * @typedef {'confirmed' | 'assumed' | 'unbackedReading' | 'nameUnchecked'} SameModel
 *   The number on it is the model's; nobody has looked; a scan did not prove it; its label has a name that was
 *   never compared with the number.
 * @typedef {'refused' | 'numberOfAnother' | 'nameOfAnother' | 'unlistedNumber' | 'singleUnit'} InDoubt
 * @typedef {SameModel | InDoubt | 'noNumber'} Certainty
 */
const SAME_MODEL = ['confirmed', 'assumed', 'unbackedReading', 'nameUnchecked'];

function certaintyOf({ chosen, plate, numberOwner, label, isTyped }) {
  // Typing the number that was read does not settle a mismatch. Another one says that it was misread.
  const isAsRead = !isTyped || !label?.plateNumber || label.plateNumber === plate.number;
  if (label?.refused) return 'refused';
  if (plate?.kind === 'uncertified') return 'noNumber';
  if (plate?.kind === 'singleUnit') return 'singleUnit';
  if (plate && !numberOwner) return 'unlistedNumber';
  if (plate && chosen && chosen !== numberOwner) return 'numberOfAnother';
  if (!plate) return label ? 'unbackedReading' : 'assumed';
  if (label?.identity === 'mismatch' && isAsRead) return 'nameOfAnother';
  if (label?.identity === 'confirmed' && isAsRead) return 'confirmed';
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
  return { vehicle, plateNumber, numberOwner, certainty, certificateStatus: statusOf(certainty, vehicle) };
}
