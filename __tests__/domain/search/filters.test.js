import * as v from 'valibot';

import { filtersSchema, NO_FILTERS, vehicleFilter } from '../../../domain/search/filters.js';
import { madeUpVehicle } from '../../support/madeUpContent.js';

const vehicles = [
  madeUpVehicle({ id: 'light', massKg: 12.5 }),
  madeUpVehicle({ id: 'cargo', brand: 'Alondra, ZORZAL', massKg: 40, powerW: 1200, category: 'B' }),
  madeUpVehicle({ id: 'fast', brand: 'Zorzalito', massKg: null, maxSpeedKmh: 45, certificateStatus: 'none' }),
];
const range = (min, max) => ({ min, max });

test.each([
  [{}, ['light', 'cargo', 'fast']],
  [{ brand: 'zorzal ' }, ['light', 'cargo']],
  [{ brand: 'zorz' }, ['light', 'cargo', 'fast']],
  [{ brand: '%' }, []],
  [{ massKg: range('12,5', '12.5') }, ['light']],
  [{ massKg: range('0', '') }, ['light', 'cargo']],
  [{ maxSpeedKmh: range('26', '') }, ['fast']],
  [{ powerW: range('', '1000') }, ['light', 'fast']],
  [{ certificateStatus: ['none', 'expired'] }, ['fast']],
  [{ category: ['A'], certificateStatus: ['valid'] }, ['light']],
])('%j keeps %j', (filters, kept) => {
  const passes = vehicleFilter(vehicles, { ...NO_FILTERS, ...filters });
  expect(vehicles.filter(passes).map((vehicle) => vehicle.id)).toEqual(kept);
});

test.each([
  ['100', '9', 'reversedRange'],
  ['1.000', '', 'ambiguousNumber'],
  ['', '1,500', 'ambiguousNumber'],
  ['-5', '', 'notANumber'],
  ['ten', '5', 'notANumber'],
])('the range from %j to %j is refused as %s', (min, max, code) => {
  const { issues } = v.safeParse(filtersSchema, { ...NO_FILTERS, powerW: range(min, max) });
  expect(issues.map((issue) => issue.message)).toEqual([code]);
});
