import * as v from 'valibot';

import { isSameNumber } from './catalog.js';
import { parseCertificateNumber } from './certificateNumber.js';
import { chosenModelId } from './savedVehicle.js';

export const MAX_NICKNAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 500;

// Spaces, control characters and lone marks draw nothing, and nor do three blank symbols, such as Braille's.
const VISIBLE_CHARACTER = /[^\p{Z}\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800\ufffc\u{1d159}]/u;

const atMost = (length, code) =>
  v.check((text) => text.length <= 2 * length && [...text].length <= length, code);

/** From the form's fields to a saved vehicle's. Messages are codes. */
export const myVehicleSchema = (today) =>
  v.object({
    nickname: v.pipe(
      v.string(),
      v.trim(),
      v.regex(VISIBLE_CHARACTER, 'nicknameMissing'),
      atMost(MAX_NICKNAME_LENGTH, 'nicknameTooLong'),
    ),
    vehicleId: v.nullable(v.string()),
    manualCertificateNo: v.pipe(
      v.string(),
      v.trim(),
      v.check((text) => text === '' || parseCertificateNumber(text) !== null, 'certificateMalformed'),
      v.transform((text) => parseCertificateNumber(text)?.number ?? null),
    ),
    purchaseDate: v.nullable(
      v.pipe(
        v.string(),
        v.isoDate('dateMalformed'),
        v.minValue('1990', 'dateMalformed'),
        v.maxValue(today, 'dateInFuture'),
      ),
    ),
    notes: v.pipe(v.string(), v.trim(), atMost(MAX_NOTES_LENGTH, 'notesTooLong')),
    keepsScan: v.boolean(),
  });

export const toFormFields = (saved) => ({
  nickname: saved.nickname,
  vehicleId: chosenModelId(saved),
  manualCertificateNo: saved.manualCertificateNo ?? '',
  purchaseDate: saved.purchaseDate,
  notes: saved.notes,
  keepsScan: saved.label !== null,
});

/** The names of the fields that differ between two states of the form. */
export const differingFields = (left, right) =>
  Object.keys(left).filter((name) => left[name] !== right[name]);

/** The named fields of a valid form, as edits to a saved vehicle. */
export function toEdits(fields, names) {
  const { keepsScan = true, ...edits } = Object.fromEntries(names.map((name) => [name, fields[name]]));
  return keepsScan ? edits : { ...edits, label: null };
}

/** Whether a whole number has been typed, and it is not the linked model's. */
export function typedNumberDiffers(typed, linked) {
  const number = parseCertificateNumber(typed)?.number;
  return Boolean(number && linked) && !isSameNumber(number, linked.certificateNo ?? '');
}
