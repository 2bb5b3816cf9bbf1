import * as v from 'valibot';

import { filterFound, filtersSchema, NO_FILTERS } from '../../../domain/search/filters.js';
import { madeUpVehicle } from '../../support/madeUpContent.js';
import { content } from './realCatalog.js';

const vehicles = [
  madeUpVehicle({ id: 'light', massKg: 12.5 }),
  madeUpVehicle({ id: 'cargo', brand: 'Alondra, ZORZAL', massKg: 40, powerW: 1200, category: 'B' }),
  madeUpVehicle({ id: 'fast', brand: 'Zorzalito', massKg: null, maxSpeedKmh: 45, certificateStatus: 'none' }),
];
const passing = (catalog, filters) =>
  filterFound({ matches: [], listed: catalog.vehicles, similar: [] }, { ...NO_FILTERS, ...filters }, catalog)
    .listed;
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
  expect(passing({ vehicles, brands: [] }, filters).map((vehicle) => vehicle.id)).toEqual(kept);
});

test('the brand filter goes by the badge, whoever holds the certificate', () => {
  const holdersOf = (brand) => [
    ...new Set(passing(content, { brand, certificateStatus: ['valid'] }).map((vehicle) => vehicle.brand)),
  ];
  expect(holdersOf('Ducati')).toEqual(['PLATUM']);
  expect(passing(content, { brand: 'ducati' }).map(({ model }) => model)).not.toContain('JEEP');
  expect(holdersOf('Dualtron')).toEqual(['DUALTRON', 'MINIMOTORS', 'VANKUS']);
  expect(holdersOf('Platum')).toEqual(['PLATUM']);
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
