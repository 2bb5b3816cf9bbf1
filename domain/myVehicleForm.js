import * as v from 'valibot';

export const MAX_NICKNAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 500;

// A model's number, a single unit's, or the Z code of a vehicle registered without a certificate.
const CERTIFICATE_NUMBER = /^([A-Z]U?\d{4}|Z\d{3})?$/;

const atMost = (length, code) =>
  v.check((text) => text.length <= 2 * length && [...text].length <= length, code);

/** From the form's fields to a saved vehicle's. Messages are codes. */
export const myVehicleSchema = (today) =>
  v.object({
    nickname: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty('nicknameMissing'),
      atMost(MAX_NICKNAME_LENGTH, 'nicknameTooLong'),
    ),
    vehicleId: v.nullable(v.string()),
    manualCertificateNo: v.pipe(
      v.string(),
      v.transform((text) => text.toUpperCase().replace(/[\s.–-]/g, '')),
      v.regex(CERTIFICATE_NUMBER, 'certificateMalformed'),
      v.transform((number) => number || null),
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
  });

export const toFormFields = (saved) => ({
  nickname: saved.nickname ?? '',
  vehicleId: saved.vehicleId ?? null,
  manualCertificateNo: saved.manualCertificateNo ?? '',
  purchaseDate: saved.purchaseDate ?? null,
  notes: saved.notes ?? '',
});
