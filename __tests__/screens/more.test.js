import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';

import { listMyVehicles } from '../../db/myVehicles';
import { madeUpBundle } from '../support/madeUpContent';
import { sqliteHooks } from '../support/nativeSqlite';
import { openSheet, openTab, see, setUpPhone, tap, type } from '../support/renderApp';

const phone = setUpPhone();

async function openFromMore(name) {
  await openTab('More');
  await tap(name);
}

async function startNewVehicle() {
  await phone.open();
  await openFromMore(/My vehicles/);
  await tap('Add a vehicle');
  await type('Nickname', ' Rocinante ');
}

test('a vehicle saved with only a number is checked as that model, and its check outlives it', async () => {
  await startNewVehicle();
  await type('Certificate number', 'q-9002');
  await tap(/Purchase date/);
  await act(async () =>
    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date(2024, 2, 9, 0, 5)),
  );
  await see('9 March 2024');
  await tap('Save');
  await tap(/Rocinante/);
  expect(await act(listMyVehicles)).toMatchObject([
    { nickname: 'Rocinante', vehicleId: null, manualCertificateNo: 'Q9002', purchaseDate: '2024-03-09' },
  ]);

  await tap('Check this vehicle');
  await see('Not met: Top speed.');
  await openTab('More');
  await tap('Delete vehicle');
  await tap('Delete');
  await see('No saved vehicles');
  await tap('Back');
  await tap(/Check history/);
  await see('vehicle removed');
  await openTab('Check');
  await see('Which vehicle shall we check?');
});

test('typed text survives a failed save, and is not left without a question', async () => {
  await startNewVehicle();
  sqliteHooks.beforeStatement = (sql) =>
    sql.includes('INSERT') && Promise.reject(new Error('database or disk is full'));
  await tap('Save');
  await see(/The change could not be saved/);
  await tap('Back');
  await tap('Cancel');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Rocinante');
  await tap('Back');
  await tap('Discard');
  await see('No saved vehicles');
});

test('a model that leaves the catalog while its form is open is reported until dismissed', async () => {
  const bundle = madeUpBundle();
  await phone.open(bundle);
  await openSheet('Pluma');
  await tap('Save to My vehicles');
  await type('Nickname', '{{names}} $t(common.yes)');

  await phone.project.publish({ ...bundle, version: 2, vehicles: bundle.vehicles.slice(0, 2) });
  await openFromMore(/Data status/);
  await tap('Update now');
  await see('1 removed');

  await openTab('Search');
  await tap('Save');
  await see('No longer in the catalog: {{names}} $t(common.yes)');
  await tap('Got it');
  await waitFor(() => expect(screen.queryByText(/No longer in the catalog/)).toBeNull());
  expect(await act(listMyVehicles)).toMatchObject([
    { vehicleId: null, formerVehicleId: 'q9003', unlinkNoticePending: 0 },
  ]);
});

test('News, history, About and Language open from More', async () => {
  await phone.open();
  await openFromMore(/News/);
  await tap(/Test news/);
  await see('Made up for tests.');
  await tap('Back');
  await tap('Back');
  await tap(/Check history/);
  await see('No checks yet');
  await tap('Back');
  await tap(/About/);
  for (const disclosure of [
    /No lawyer has reviewed it/,
    /ML Kit sends Google/,
    /request logs/,
    /www\.ine\.es/,
  ])
    await see(disclosure);
  await tap('Back');
  await tap(/Language/);
  await tap(/Español/, 'radio');
  await see('El del dispositivo');
});
