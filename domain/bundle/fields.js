import * as v from 'valibot';

// The one spelling of ISO 8601 that every engine's `Date` reads.
const PORTABLE_TIMESTAMP =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,9})?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

const onCalendar = v.check(
  (date) => {
    const [year, month, dayOfMonth] = date.slice(0, 10).split('-').map(Number);
    return new Date(Date.UTC(year, month - 1, dayOfMonth)).getUTCMonth() === month - 1;
  },
  ({ received }) => `No such day in the calendar: ${received}`,
);
export const spelledLike = (pattern, example) =>
  v.regex(pattern, ({ received }) => `Expected a value like ${example} but received ${received}`);

export const text = v.pipe(v.string(), v.nonEmpty());
export const amount = v.pipe(v.number(), v.finite(), v.minValue(0));
export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const versionNumber = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
export const day = v.pipe(v.string(), spelledLike(/^\d{4}-\d\d-\d\d$/, '2026-09-22'), onCalendar);
export const moment = v.pipe(v.string(), spelledLike(PORTABLE_TIMESTAMP, '2026-09-22T09:00:00Z'), onCalendar);
export const category = v.picklist(['A', 'B', 'other']);

export const orNull = (schema) => v.nullish(schema, null);
export const listOf = (schema) => v.nullish(v.array(schema), () => []);

/** A map from any language's code to its wording of the fields. */
export const translationsOf = (...fields) =>
  orNull(v.record(text, orNull(v.object(v.entriesFromList(fields, orNull(text))))));
