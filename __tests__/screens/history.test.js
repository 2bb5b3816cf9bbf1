import { act, waitFor } from '@testing-library/react-native';

import { listCheckRecords } from '../../db/checkRecords';
import { chooseMunicipality } from '../../stores/placeStore';
import { sqliteHooks } from '../support/nativeSqlite';
import { openFromMore, own } from '../support/ownerSteps';
import { openTab, see, setUpPhone, tap } from '../support/renderApp';

const phone = setUpPhone();

const expectHistory = (expected) =>
  waitFor(async () => {
    const records = await listCheckRecords({ limit: 10, offset: 0 });
    expect(records.map(({ shown, townName }) => [shown.model, shown.state, townName])).toEqual(expected);
  });

beforeEach(async () => {
  await phone.open();
  await own({ Rocinante: { vehicleId: 'q9001' } });
  await tap(/^Rocinante/);
  await expectHistory([['Zorzal Brisa 2', 'pass', null]]);
});

test('each result is kept as it was shown, and outlives its vehicle', async () => {
  await openFromMore(/My vehicles/);
  await tap('Edit Rocinante');
  await tap(/^Catalog vehicle/);
  await tap(/Ráfaga/);
  await tap('Save');
  await tap(/^Rocinante/);
  await act(async () => chooseMunicipality('28079'));
  await expectHistory([
    ['Zorzal Ráfaga 30', 'fail', 'Madrid'],
    ['Zorzal Ráfaga 30', 'fail', null],
    ['Zorzal Brisa 2', 'pass', null],
  ]);

  await openTab('More');
  await tap('Edit Rocinante');
  await tap('Delete vehicle');
  await tap('Delete');
  await see('No saved vehicles');
  await tap('Back');
  await tap(/Check history/);
  expect(await see('vehicle removed')).toHaveLength(3);
  expect(await see('Rocinante')).toHaveLength(3);
  expect(await see('Not a VMP, by these details')).toHaveLength(2);
  await see('That covers your scooter if its plate says Q9001.');
  await openTab('Check');
  await see('Which vehicle shall we check?');
});

test('checking again adds no repeat, and the history can be cleared', async () => {
  await openTab('Search');
  await tap(/^Rocinante/);
  await openFromMore(/Check history/);
  expect(await see('Rocinante')).toHaveLength(1);
  await tap('Clear history');
  await tap('Clear');
  await see('No checks yet');
  await expectHistory([]);
});

test('a history left open in its tab is read again only on return', async () => {
  await openFromMore(/Check history/);
  await see('Rocinante');
  const reads = [];
  sqliteHooks.beforeStatement = (sql) => sql.includes('FROM checkRecords ORDER BY') && reads.push(sql);
  await openTab('Check');
  await act(async () => chooseMunicipality('28079'));
  await see(/^No verified local information for/);
  expect(reads).toHaveLength(0);
  await openTab('More');
  await see(/ · Madrid$/);
});

test('a stored answer follows the language', async () => {
  await openFromMore(/Language/);
  await tap(/Español/, 'radio');
  await tap('Atrás');
  await tap(/Historial/);
  await see('Modelo certificado');
});
