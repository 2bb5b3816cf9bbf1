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
const spelledLike = (pattern, example) =>
  v.regex(pattern, ({ received }) => `Expected a value like ${example} but received ${received}`);

const text = v.pipe(v.string(), v.nonEmpty());
const amount = v.pipe(v.number(), v.finite(), v.minValue(0));
const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const versionNumber = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const day = v.pipe(v.string(), spelledLike(/^\d{4}-\d\d-\d\d$/, '2026-09-22'), onCalendar);
const moment = v.pipe(v.string(), spelledLike(PORTABLE_TIMESTAMP, '2026-09-22T09:00:00Z'), onCalendar);
const category = v.picklist(['A', 'B', 'other']);

const orNull = (schema) => v.nullish(schema, null);
const listOf = (schema) => v.nullish(v.array(schema), () => []);
const translationsOf = (...fields) =>
  orNull(v.object({ es: orNull(v.object(v.entriesFromList(fields, orNull(text)))) }));

export const vehicleSchema = v.object({
  id: text,
  brand: text,
  model: text,
  version: orNull(text),
  aliases: listOf(v.object({ name: text, confirmed: v.boolean() })),
  certificateNo: orNull(text),
  certificateStatus: v.picklist(['valid', 'expired', 'none', 'unknown']),
  category: orNull(category),
  selfBalancing: orNull(v.boolean()),
  maxSpeedKmh: orNull(amount),
  powerW: orNull(amount),
  massKg: orNull(amount),
  wheelInch: orNull(amount),
  brakes: orNull(count),
  hasLights: orNull(v.boolean()),
  hasBell: orNull(v.boolean()),
  hasReflectors: orNull(v.boolean()),
  battery: orNull(text),
  photoUrl: orNull(text),
  sourceRef: text,
  verifiedAt: orNull(day),
  figuresSourceRef: orNull(text),
  figuresTrust: orNull(v.picklist(['manufacturer', 'press', 'comparator'])),
  updatedAt: moment,
});

export const ruleSchema = v.object({
  id: text,
  kind: v.picklist(['requirement', 'permitted', 'prohibited', 'restriction']),
  title: text,
  body: text,
  field: orNull(text),
  operator: orNull(v.picklist(['lte', 'lt', 'gte', 'eq', 'true'])),
  value: orNull(v.union([v.pipe(v.number(), v.finite()), v.boolean()])),
  appliesTo: orNull(v.object({ categories: orNull(v.array(category)), selfBalancing: orNull(v.boolean()) })),
  legalRef: text,
  effectiveFrom: day,
  effectiveUntil: orNull(day),
  translations: translationsOf('title', 'body', 'legalRef'),
});

export const infractionSchema = v.object({
  id: text,
  title: text,
  description: text,
  severity: orNull(v.picklist(['minor', 'serious', 'very_serious'])),
  fineRangeText: text,
  legalRef: text,
  effectiveFrom: orNull(day),
  relatedRuleIds: listOf(text),
  translations: translationsOf('title', 'description', 'fineRangeText', 'legalRef'),
});

export const municipalitySchema = v.object({
  ineCode: v.pipe(v.string(), spelledLike(/^\d{5}$/, '08019')),
  name: text,
  province: text,
  verified: v.nullish(v.boolean(), false),
  verifiedAt: orNull(day),
  localRules: orNull(text),
  sourceRef: orNull(text),
  translations: translationsOf('localRules'),
});

export const newsItemSchema = v.object({
  id: text,
  title: text,
  body: text,
  publishedAt: moment,
  translations: translationsOf('title', 'body'),
});

export const manifestSchema = v.object({
  version: versionNumber,
  publishedAt: moment,
  etag: text,
  url: text,
  sha256: orNull(v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/))),
  bytes: orNull(count),
  schemaVersion: orNull(versionNumber),
});
