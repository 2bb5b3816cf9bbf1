import { fold } from '../utils/text.js';
import { confirmsUnit } from './answer/identity.js';
import { findByCertificate, findById } from './catalog.js';
import { afterTelling, changeBetween, toSeenEntry } from './catalogChange.js';
import { parseCertificateNumber } from './certificateNumber.js';

/**
 * @typedef {object} SavedVehicle
 * @property {string} id
 * @property {string} nickname
 * @property {?string} vehicleId Its catalog entry.
 * @property {?string} formerVehicleId The entry that an update removed. The link returns if the entry does.
 * @property {?string} manualCertificateNo The number that the owner typed, in the form or on Check.
 * @property {?string} purchaseDate
 * @property {string} notes
 * @property {?object} label What a scan read, with how sure it was.
 * @property {object} given The owner's other answers to Check's questions.
 * @property {string[]} doneSteps Ids of the steps ticked on Check.
 * @property {{ byLink: ?SeenEntry, byNumber: ?SeenEntry }} seenEntries What its link and its number led to
 *   when the owner last saw them.
 */
export const BLANK_VEHICLE = {
  nickname: '',
  vehicleId: null,
  formerVehicleId: null,
  manualCertificateNo: null,
  purchaseDate: null,
  notes: '',
  label: null,
  given: {},
  doneSteps: [],
  seenEntries: { byLink: null, byNumber: null },
};

/** All that is known of a saved vehicle, as `assess` takes it. */
export const cluesOfSaved = ({ id, vehicleId, purchaseDate, label, given, manualCertificateNo }) => ({
  myVehicleId: id,
  ...(vehicleId && { vehicleId }),
  ...(purchaseDate && { purchaseDate }),
  ...(label && { label }),
  given: { ...given, ...(manualCertificateNo && { plateNumber: manualCertificateNo }) },
});

/** The model that the owner chose, whether or not the catalog still has it. */
export const chosenModelId = (saved) => saved.vehicleId ?? saved.formerVehicleId;

/** The number on the unit's plate. The owner's word, "it has none" included, outranks a scan. */
export const numberOfSaved = ({ manualCertificateNo, given, label }) =>
  manualCertificateNo ?? (given.plateNumber ? null : (label?.plateNumber ?? null));

function currentEntries(saved, vehicles) {
  const number = numberOfSaved(saved);
  return {
    byLink: findById(vehicles, chosenModelId(saved)),
    byNumber: number && findByCertificate(vehicles, number),
  };
}

/** The catalog entry to name it by, or null. One that an update removed is named as it was last seen. */
export function modelOfSaved(saved, vehicles) {
  const { byLink, byNumber } = currentEntries(saved, vehicles);
  // A number may be borrowed, so by itself it does not displace the name on the unit's label.
  const isNamedByLabel = !chosenModelId(saved) && saved.label?.name && saved.label.identity !== 'confirmed';
  if (isNamedByLabel) return { model: null, isRemoved: false };
  const listed = byLink ?? byNumber;
  const removed = [saved.seenEntries.byLink, saved.seenEntries.byNumber].find((entry) => entry?.model);
  return {
    model: listed ?? removed ?? null,
    isRemoved: !listed && Boolean(removed ?? saved.formerVehicleId),
  };
}

function untoldChange(saved, vehicles) {
  const { byLink, byNumber } = currentEntries(saved, vehicles);
  const ofLink = changeBetween(saved.seenEntries.byLink, byLink);
  const ofNumber = changeBetween(saved.seenEntries.byNumber, byNumber);
  // The entry that the vehicle now stands for comes first.
  return byLink ? (ofLink ?? ofNumber) : (ofNumber ?? ofLink);
}

/** Each `CatalogChange` that the owner has not seen yet, once, with the saved vehicles `affected` by it. */
export function untoldChanges(myVehicles, vehicles) {
  const changes = new Map();
  for (const saved of myVehicles) {
    const change = untoldChange(saved, vehicles);
    if (!change) continue;
    const key = JSON.stringify([change.before, change.now?.id]);
    if (!changes.has(key)) changes.set(key, { ...change, affected: [] });
    changes.get(key).affected.push(saved);
  }
  return [...changes.values()];
}

export function withEntriesSeen(saved, vehicles) {
  const { byLink, byNumber } = currentEntries(saved, vehicles);
  return {
    ...saved,
    seenEntries: {
      byLink: afterTelling(saved.seenEntries.byLink, byLink),
      byNumber: afterTelling(saved.seenEntries.byNumber, byNumber),
    },
  };
}

/** A number given on Check is the form's number too, so it is stored once. */
export function splitGiven(answers) {
  const { plateNumber, ...others } = answers;
  const number = plateNumber ? parseCertificateNumber(plateNumber)?.number : null;
  return number
    ? { manualCertificateNo: number, given: others }
    : { manualCertificateNo: null, given: answers };
}

/** The vehicle with the owner's `edits`: only the fields that they changed, so that no other is overwritten. */
export function withEdits(saved, edits, vehicles) {
  const edited = { ...saved, ...edits, seenEntries: { ...saved.seenEntries } };
  if (edited.manualCertificateNo) {
    const { plateNumber, ...given } = edited.given;
    edited.given = given;
  }
  if ('vehicleId' in edits && edits.vehicleId !== chosenModelId(saved)) {
    edited.formerVehicleId = null;
    edited.seenEntries.byLink = toSeenEntry(findById(vehicles, edits.vehicleId));
    // A scan vouches only for the model that it was matched with.
    if (edited.label?.identity === 'confirmed')
      edited.label = { ...edited.label, identity: 'numberUnconfirmed' };
  }
  if (numberOfSaved(edited) !== numberOfSaved(saved))
    edited.seenEntries.byNumber = toSeenEntry(currentEntries(edited, vehicles).byNumber);
  return edited;
}

/** A vehicle not yet saved. A scanned number counts as typed only if the scan confirmed it. */
export function draftFromClues(clues, vehicles) {
  const { vehicleId = null, purchaseDate = null, label = null, given } = clues;
  const isConfirmed = vehicleId && confirmsUnit(label) && label.plateNumber;
  const answers = { ...(isConfirmed && { plateNumber: label.plateNumber }), ...given };
  return withEntriesSeen(
    { ...BLANK_VEHICLE, vehicleId, purchaseDate, label, ...splitGiven(answers) },
    vehicles,
  );
}

/** The saved vehicles that have every word of the query in their nickname, or in the `{ model, number }` of `namesOf`. */
export function searchSavedVehicles(myVehicles, query, namesOf) {
  // Not reduced to letters and digits: a nickname may be an emoji, or in another alphabet.
  const words = fold(query).match(/\S+/g);
  if (!words) return myVehicles;
  return myVehicles.filter((saved) => {
    const { model, number } = namesOf(saved);
    const text = fold([saved.nickname, model, number].join(' '));
    return words.every((word) => text.includes(word));
  });
}
