import { diffContent } from '../../../domain/bundle/diff.js';
import { OPTIONAL_TABLES } from '../../../domain/bundle/format.js';
import { validateBundle } from '../../../domain/bundle/validate.js';
import { madeUpBundle, madeUpMunicipality, madeUpVehicle } from '../../support/madeUpContent.js';

const validated = (changes) => validateBundle(madeUpBundle(changes)).bundle;
const NOTHING = { added: [], changed: [], removed: [] };

test('lists the ids added, changed and removed in each table', () => {
  const after = validated({
    vehicles: [
      madeUpVehicle({ aliases: [{ name: 'Brisa II', confirmed: false }] }),
      madeUpBundle().vehicles[1],
      madeUpVehicle({ id: 'new', certificateNo: null }),
    ],
    municipalities: [madeUpMunicipality({ verified: true })],
  });
  expect(diffContent(validated(), after)).toEqual({
    ...Object.fromEntries(OPTIONAL_TABLES.map((table) => [table, NOTHING])),
    vehicles: { added: ['new'], changed: ['q9001'], removed: ['q9003'] },
    rules: NOTHING,
    infractions: NOTHING,
    municipalities: { ...NOTHING, changed: ['28079'] },
    news: NOTHING,
  });
});

test('the order of rows and fields, and null for absent, are no change', () => {
  const respell = (row) => Object.fromEntries(Object.entries({ ...row, battery: null }).reverse());
  const after = validated({ vehicles: madeUpBundle().vehicles.map(respell).reverse() });
  expect(diffContent(validated(), after).vehicles).toEqual(NOTHING);
});

test('in a first bundle, everything is added', () => {
  expect(diffContent(null, validated()).rules).toEqual({ ...NOTHING, added: ['speed', 'mass'] });
});
