import * as v from 'valibot';

import { oncePer } from '../../utils/oncePer.js';
import { compact } from '../../utils/text.js';
import { typedAmount } from '../typedAmount.js';
import { VEHICLE_FIELDS } from '../vehicleFields.js';
import { byKey, vehiclesByBrand } from './catalogIndex.js';

export const RANGE_FIELDS = VEHICLE_FIELDS.filter(({ filtered }) => filtered).map(({ name }) => name);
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

const isOrdered = ({ min, max }) => typeof min !== 'number' || typeof max !== 'number' || min <= max;
const range = v.pipe(
  v.object({ min: typedAmount, max: typedAmount }),
  v.forward(v.check(isOrdered, 'reversedRange'), ['max']),
);

export const filtersSchema = v.object({
  brand: v.pipe(v.string(), v.trim()),
  ...perField(RANGE_FIELDS, range),
  ...perField(Object.keys(CHOICE_FIELDS), v.array(v.string())),
});

/** Each brand once, with its vehicles: those that carry its badge, and those that the list puts under it. */
const brandsOf = oncePer((content) => {
  const brands = new Map();
  for (const [{ badge, listed }, vehicles] of vehiclesByBrand(content)) {
    for (const name of [badge, ...listed]) {
      const key = compact(name);
      if (!brands.has(key)) brands.set(key, { key, name, vehicles: new Set() });
      for (const vehicle of vehicles) brands.get(key).vehicles.add(vehicle);
    }
  }
  return [...brands.values()].sort(byKey);
});

/** The brand with exactly this name, or else all that contain the text. */
export function matchBrands(content, text) {
  const typed = compact(text) || text.trim();
  const containing = brandsOf(content).filter(({ key }) => key.includes(typed));
  const exact = containing.filter(({ key }) => key === typed);
  return exact.length > 0 ? exact : containing;
}

/** The filters that are set, as `[field, wanted]` with their numbers parsed. */
export const activeFilters = oncePer((typedFilters) => {
  const filters = v.parse(filtersSchema, typedFilters);
  const isSet = (field) =>
    RANGE_FIELDS.includes(field)
      ? (filters[field].min ?? filters[field].max) !== null
      : filters[field].length > 0;
  return Object.entries(filters).filter(([field]) => isSet(field));
});

export const hasFilters = (typedFilters) => activeFilters(typedFilters).length > 0;

/** The figures that have a range set, which rows then show. */
export const filteredFigures = (typedFilters) =>
  activeFilters(typedFilters).flatMap(([field]) => (RANGE_FIELDS.includes(field) ? field : []));

/** A missing figure is in no range. */
function testOf([field, wanted], content) {
  if (RANGE_FIELDS.includes(field)) {
    const [min, max] = [wanted.min ?? 0, wanted.max ?? Infinity];
    return (vehicle) => vehicle[field] !== null && vehicle[field] >= min && vehicle[field] <= max;
  }
  if (field !== 'brand') return (vehicle) => wanted.includes(vehicle[field]);
  const brands = matchBrands(content, wanted);
  return (vehicle) => brands.some(({ vehicles }) => vehicles.has(vehicle));
}

/** @param {import('./searchVehicles.js').Found} found */
export function filterFound({ matches, listed, similar }, typedFilters, content) {
  const tests = activeFilters(typedFilters).map((filter) => testOf(filter, content));
  const passing = (vehicles) => tests.reduce((left, test) => left.filter(test), vehicles);
  return { matches: passing(matches), listed: passing(listed), similar: passing(similar) };
}
