import { findById } from '../../../domain/catalog.js';
import { knownName } from '../../../domain/search/knownName.js';
import { content } from './realCatalog.js';

const NO_DETAILS = { factoryCodes: [], listedAs: null, unconfirmedName: null, version: null };

test.each([
  ['b1007', { title: 'Ninebot Max G2 E', factoryCodes: ['051501E'] }],
  ['b1002', { title: 'Ninebot F2 E', factoryCodes: ['051201E'], unconfirmedName: 'F2 E' }],
  ['a1059', { title: 'smartGyro Speedway', listedAs: 'SW-RW', unconfirmedName: 'Speedway' }],
  ['a1174', { title: 'Dualtron Achilleus', unconfirmedName: 'Achilleus Limited' }],
  ['a1158', { title: 'Acer Series 5 Advance', factoryCodes: ['AES025'] }],
  ['b1027', { title: 'Ducati Pro-II Plus Advanced Safety' }],
  ['b1060', { title: 'Dualtron Victor Luxury Plus' }],
  ['a1193', { title: 'Dualtron Victor', version: '27AH' }],
  ['b1008', { title: 'Xiaomi Electric Scooter 4 Go' }],
  ['b1132', { title: 'Xiaomi DDHBC01XB' }],
])('%s is known as %j', (id, name) => {
  expect(knownName(findById(content.vehicles, id), content.brands)).toEqual({ ...NO_DETAILS, ...name });
});

test.each([
  ['Zorzal', 'Zorzal'],
  ['小米', 'Zorzal 小米'],
])('a model called %j still has a title', (model, title) => {
  expect(knownName({ brand: 'Zorzal', model, version: null, aliases: [] }, []).title).toBe(title);
});
