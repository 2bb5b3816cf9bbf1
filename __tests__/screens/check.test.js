import { act, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AccessibilityInfo } from 'react-native';

import { listCheckRecords } from '../../db/checkRecords';
import { queryClient } from '../../stores/queryClient';
import { madeUpBundle, madeUpMunicipality, madeUpRule, madeUpVehicle } from '../support/madeUpContent';
import { moveAppTo, openSheet, openTab, see, setUpPhone, tap, type } from '../support/renderApp';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const UNVERIFIED = 'No verified local information for this municipality; national rules apply as shown';
const IN_MADRID = { latitude: 40.4168, longitude: -3.7038, accuracy: 15 };
const phone = setUpPhone();

const municipalities = [
  madeUpMunicipality({ localRules: 'A rumour that nobody checked.' }),
  madeUpMunicipality({
    ineCode: '15030',
    name: 'Coruña, A',
    province: 'Coruña, A',
    verified: true,
    verifiedAt: '2026-05-04',
    localRules: 'Made-up by-law.',
  }),
];
const history = () => listCheckRecords({ limit: 10, offset: 0 });

async function check(vehicle, bundle = madeUpBundle({ municipalities })) {
  await phone.open(bundle);
  await openSheet(vehicle);
  await tap('Check this vehicle');
}

async function pickMunicipality(current, query, name) {
  await tap(current);
  await type('Municipality name', query);
  await tap(name);
}

test('a verdict is announced, and recorded once for each town however the user comes back to it', async () => {
  await check('Brisa');
  await see(/does not mean that a given unit is legal to ride/);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Certified model\. .*Q9001/),
    { queue: true },
  );
  await pickMunicipality(/Choose a municipality/, 'a coruna', /A Coruña/);
  await see('Made-up by-law.');
  await see('verified on 4 May 2026');
  await openTab('Rules');
  await moveAppTo('background');
  await moveAppTo('active');
  await openTab('Check');
  expect(await act(history)).toMatchObject([
    { vehicleId: 'q9001', ineCode: '15030', resultSummary: { pass: 3, fail: 0, unknown: 0 } },
    { ineCode: null },
  ]);

  await pickMunicipality(/Province: A Coruña/, 'madr', /Madrid/);
  await see(UNVERIFIED);
  expect(screen.queryByText(/rumour|by-law/)).toBeNull();
  expect(await act(history)).toMatchObject([{ ineCode: '28079' }, { ineCode: '15030' }, { ineCode: null }]);
});

test('a late location fix does not overwrite a municipality chosen by hand', async () => {
  let giveFix;
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  Location.getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (giveFix = resolve)));
  await check('Brisa');
  await tap('Use my location');
  await see('Finding your municipality…');
  await pickMunicipality(/Choose a municipality/, 'coru', /A Coruña/);

  giveFix({ coords: IN_MADRID, timestamp: Date.now() });
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  await see('Province: A Coruña');

  await tap('Use my location');
  await see('Province: Madrid');
});

test('an unlisted vehicle fails without being called uncertified', async () => {
  const reason = madeUpRule({
    id: 'reason',
    kind: 'restriction',
    title: 'Without one',
    body: 'Made-up reason.',
    field: 'certificateStatus',
    operator: null,
    value: null,
  });
  const unlisted = madeUpVehicle({
    id: 'old',
    model: 'Antiguo',
    certificateNo: null,
    certificateStatus: 'unknown',
    verifiedAt: '2019-01-01',
  });
  await check(
    'Antiguo',
    madeUpBundle({ vehicles: [madeUpVehicle(), unlisted], rules: [madeUpRule(), reason] }),
  );
  await see('Fail: it does not pass this check');
  await see(/not in our list of 22 September 2026/);
  await see(/^If it has no certificate/);
  await tap('Reasons and sources');
  await see(/read today’s rule: “Without one”/);
  expect(screen.queryByText(/not certified|^No certificate/i)).toBeNull();
});
