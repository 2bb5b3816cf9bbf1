import * as v from 'valibot';

import { oncePer } from '../../utils/oncePer.js';
import { compact, compareKeys } from '../../utils/text.js';

export const RANGE_FIELDS = ['maxSpeedKmh', 'massKg', 'powerW'];
export const CHOICE_FIELDS = {
  certificateStatus: ['valid', 'expired', 'none', 'unknown'],
  category: ['A', 'B', 'other'],
};

const perField = (fields, value) => Object.fromEntries(fields.map((field) => [field, value]));

/** Filters are kept as the user typed them, so the sheet reopens unchanged. */
export const NO_FILTERS = {
  brand: '',
  ...perField(RANGE_FIELDS, { min: '', max: '' }),
  ...perField(Object.keys(CHOICE_FIELDS), []),
};

const bound = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^(\d+[.,]?\d*|[.,]\d+)?$/, 'notANumber'),
  // "1.000" is a thousand in Spain and one elsewhere.
  v.check((text) => !/[.,]\d{3}$/.test(text), 'ambiguousNumber'),
  v.transform((text) => (text === '' ? null : Number(text.replace(',', '.')))),
);

const isOrdered = ({ min, max }) => typeof min !== 'number' || typeof max !== 'number' || min <= max;
const range = v.pipe(
  v.object({ min: bound, max: bound }),
  v.forward(v.check(isOrdered, 'reversedRange'), ['max']),
);

export const filtersSchema = v.object({
  brand: v.pipe(v.string(), v.trim()),
  ...perField(RANGE_FIELDS, range),
  ...perField(Object.keys(CHOICE_FIELDS), v.array(v.string())),
});

/** Each brand once, with the catalog's spellings of it: case varies, and one entry can name two brands. */
const brandsOf = oncePer((vehicles) => {
  const brands = new Map();
  for (const spelling of new Set(vehicles.map((vehicle) => vehicle.brand))) {
    for (const name of spelling.split(/, ?/)) {
      const key = compact(name);
      if (!brands.has(key)) brands.set(key, { key, name, spellings: [] });
      brands.get(key).spellings.push(spelling);
    }
  }
  return [...brands.values()].sort((left, right) => compareKeys(left.key, right.key));
});

/** The brand with exactly this name, or else all that contain the text. */
export function matchBrands(vehicles, text) {
  const typed = compact(text) || text.trim();
  const containing = brandsOf(vehicles).filter(({ key }) => key.includes(typed));
  const exact = containing.filter(({ key }) => key === typed);
  return exact.length > 0 ? exact : containing;
}

const activeFilters = oncePer((typedFilters) => {
  const filters = v.parse(filtersSchema, typedFilters);
  const isSet = (field) =>
    RANGE_FIELDS.includes(field)
      ? (filters[field].min ?? filters[field].max) !== null
      : filters[field].length > 0;
  return Object.entries(filters).filter(([field]) => isSet(field));
});

export const countFilters = (typedFilters) => activeFilters(typedFilters).length;

/** A test of whether a vehicle of this catalog passes the filters. A missing figure is in no range. */
export function vehicleFilter(vehicles, typedFilters) {
  const tests = activeFilters(typedFilters).map(([field, wanted]) => {
    if (RANGE_FIELDS.includes(field)) {
      const [min, max] = [wanted.min ?? 0, wanted.max ?? Infinity];
      return (vehicle) => vehicle[field] !== null && vehicle[field] >= min && vehicle[field] <= max;
    }
    const allowed = new Set(
      field === 'brand' ? matchBrands(vehicles, wanted).flatMap((brand) => brand.spellings) : wanted,
    );
    return (vehicle) => allowed.has(vehicle[field]);
  });
  return (vehicle) => tests.every((test) => test(vehicle));
}
