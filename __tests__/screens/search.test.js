import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { madeUpBundle, madeUpVehicle } from '../support/madeUpContent';
import { see, setUpPhone, tap, type } from '../support/renderApp';

const phone = setUpPhone();
const FIELD = 'Brand, model or certificate';

const withVehicles = (...vehicles) => madeUpBundle({ vehicles: vehicles.map(madeUpVehicle) });

test('Search narrows by the Advanced filters, and "Clear filters" clears the text too', async () => {
  await phone.open();
  await type(FIELD, 'RAFAGA 30');
  await see('1 match');
  await tap('Advanced');
  await type('Power (W): From', '1.000');
  await tap('Apply');
  await see(/Write thousands without a separator/);
  await type('Power (W): From', '');
  await tap('Zorzal');
  await tap('Expired', 'checkbox');
  await tap('Apply');
  await see('No vehicles match');
  await tap('Clear filters');
  await see('3 vehicles');
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('');
});

test('rows show the figure that is filtered on, until a tap removes that filter', async () => {
  await phone.open(
    withVehicles({ figuresTrust: 'comparator' }, { id: 'heavy', certificateNo: 'Q9002', massKg: 30 }),
  );
  await tap('Advanced');
  await type('Mass (kg): To', '20');
  await tap('Apply');
  await see('14.5 kg (unofficial)');
  await tap(/^Remove filter: Up to 20\skg$/);
  await see('2 vehicles');
  expect(screen.queryByText(/14\.5/)).toBeNull();
});

test('a near name is shown and announced as no exact match', async () => {
  await phone.open();
  await type(FIELD, 'zorzal brisa 3');
  await see('No exact match');
  await see('My scooter is not listed');
  await see('Similar models');
  await see('Zorzal Brisa 2');
  expect(screen.queryByText('Certified')).toBeNull();
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      'Search: No exact match',
      { queue: true },
    ),
  );
});

test('a name that a certified and an unlisted model share says that the plate decides', async () => {
  const unlisted = { id: 'brisa', model: 'Brisa', certificateNo: null, certificateStatus: 'unknown' };
  await phone.open(withVehicles({ model: 'Brisa (2nd Gen)' }, unlisted));
  await type(FIELD, 'zorzal brisa');
  await see('2 matches');
  await see('The plate decides');
});

test('a main brand lists its models under the names that people know', async () => {
  const coded = { model: '051999E', aliases: [{ name: 'Zorzal Brisa', confirmed: false }] };
  await phone.open(withVehicles(coded, { id: 'other', brand: 'Alondra', certificateNo: 'Q9002' }));
  await tap('Zorzal');
  await see('1 vehicle');
  await see('Zorzal Brisa');
  await see('Code 051999E · possibly sold as Brisa');
  expect(screen.queryByText('Main brands')).toBeNull();
});

test('a name that is only reported gets no green tick, and the number does', async () => {
  const aliases = [{ name: 'Brisa', confirmed: false }];
  await phone.open(withVehicles({ model: '051999E', certificateNo: 'B1999', aliases }));
  await type(FIELD, 'zorzal brisa');
  await see('1 match');
  expect(screen.queryByText('Certified')).toBeNull();
  await type(FIELD, 'b1999');
  await see('Certified');
});
