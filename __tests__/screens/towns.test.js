import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { madeUpBundle, madeUpMunicipality } from '../support/madeUpContent';
import { openTab, see, setUpPhone, tap } from '../support/renderApp';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const NOTICE = 'No verified local information for this municipality; national rules apply as shown';
const LOCAL_RULES = 'Made-up rules of Barcelona.';
const municipalities = [
  madeUpMunicipality({ councilUrl: 'https://example.org/by-law' }),
  madeUpMunicipality({ ineCode: '41091', name: 'Sevilla', province: 'Sevilla' }),
  madeUpMunicipality({
    ineCode: '08019',
    name: 'Barcelona',
    province: 'Barcelona',
    verified: true,
    verifiedAt: '2026-11-01',
    localRules: LOCAL_RULES,
  }),
];

const phone = setUpPhone();

beforeEach(async () => {
  await phone.open(madeUpBundle({ municipalities }));
  await openTab('Check');
});

async function locateAt(latitude, longitude, accuracy) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude, longitude, accuracy },
    timestamp: Date.now(),
  });
  await tap('Use my location');
}

test("a rough position takes the last town's rules away until the new town is confirmed", async () => {
  await locateAt(41.395, 2.16, 10);
  await see(LOCAL_RULES);
  await locateAt(37.389, -5.984, 3000);
  await see(/Confirm your municipality/);
  expect(screen.queryByText(LOCAL_RULES)).toBeNull();
  expect(screen.queryByText('Barcelona')).toBeNull();
  await tap(/Sevilla/);
  await see(NOTICE);
});

test("an unverified town shows the exact notice, and then its council's link", async () => {
  await tap(/Choose a municipality/);
  await tap(/Madrid/);
  await see(NOTICE);
  Linking.openURL.mockResolvedValue();
  await tap(/The council's page or by-law/, 'link');
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.org/by-law');
});
