import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { listRecentQueries } from '../../db/recentQueries';
import { useSearchStore } from '../../stores/searchStore';
import { builtContent } from '../support/builtContent';
import { madeUpBundle } from '../support/madeUpContent';
import { pointCameraAt } from '../support/nativeCamera';
import { seeNo } from '../support/ownerSteps';
import { openTab, see, setUpPhone, tap, type } from '../support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CLEARED = /^Certified$|Certified scooter|is certified/m;
const IDENTIFIED = 'Identified by its certificate';
const NOT_LISTED = 'My scooter is not listed';
const MISMATCH = /does not match the name on the label/;

const phone = setUpPhone();
const { vehicles, brands, rules, infractions, answers, steps, limits } = builtContent();

beforeEach(() => phone.open(madeUpBundle({ vehicles, brands, rules, infractions, answers, steps, limits })));

async function scan(text, { readNow = false } = {}) {
  pointCameraAt(text);
  await openTab('Scan');
  const preview = await screen.findByTestId('camera');
  fireEvent(preview, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  await act(async () => preview.props.onCameraReady());
  if (readNow) await tap('Read now');
  await screen.findByLabelText('Text read');
}

const correctTo = (text) => type('Text read', text);
const shownMatches = () => screen.queryAllByTestId(/^match-/).map(({ props }) => props.testID);

test('a certain match leads, then its fields, then the whole text, with weak matches folded away', async () => {
  const plate = 'VEHÍCULO DE MOVILIDAD PERSONAL Vmax : 25 km/h\nNº CERTIFICADO: B1041 2025\nNIU KQi2 Pro';
  await scan(plate);
  const parts = ['Certified scooter', IDENTIFIED, 'What the plate says', 'Text read'];
  const shown = screen.getAllByText(new RegExp(`^(${parts.join('|')})$`));
  expect(shown.map(({ props }) => props.children)).toEqual(parts);
  screen.getByLabelText('Certificate number: B1041. In the catalog: B1041');
  screen.getByLabelText('Year built: 2025');
  expect(screen.getByLabelText('Text read').props.value).toBe(plate);
  screen.getByRole('button', { name: 'Search the catalog' });
  await seeNo(NOT_LISTED);

  expect(shownMatches()).toEqual(['match-b1041']);
  await tap('9 weaker matches');
  expect(shownMatches()).toHaveLength(10);
  expect(screen.getAllByText('Certified')).toHaveLength(1);
});

test.each([
  ['SXT 300\nB1041', MISMATCH, /SXT 300/],
  ['Xiaomi Electric Scooter 5 Max\nB1041', MISMATCH, /Xiaomi Electric Scooter 5 Max/],
  ['NIU KQi2 Pro\nB1041 45 km/h', 'The label says 45 km/h', /45\skm\/h/],
  ['Resultado: NEGATIVO\nCertificación B1041\nNIU KQi2 Pro', 'The certification was refused', /refused/],
  ['NIU KQi2 Pro B1999', /B1999 is not in our list/, /B1999/],
  ['NIU KQi2 Pro Z0000', 'Z0000 starts with Z', /Z0000/],
])('%j warns, and what it said follows to the sheet, the summary and Check', async (text, warning, said) => {
  async function expectWarned(words) {
    await see(words);
    expect(screen.queryAllByText(CLEARED)).toEqual([]);
  }
  await scan(text);
  await expectWarned(warning);
  await see(NOT_LISTED);

  await act(async () => fireEvent.press(within(screen.getByTestId('match-b1041')).getByRole('button')));
  await tap('Share summary');
  await expectWarned(said);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const summary = await new File(shareAsync.mock.calls.pop()[0]).text();
  expect(summary).toMatch(said);
  expect(summary).not.toMatch(CLEARED);

  await tap('Check this vehicle');
  await see('Technical requirements');
  await expectWarned(said);
});

test('a correction takes the mismatch away, and honest wordings never get one', async () => {
  await scan('MIU KQi1 Pro B1041');
  await see(MISMATCH);
  screen.getByLabelText(/^Brand and model: .*KQi1 Pro. In the catalog: NIU KQi2 Pro. Does not match/);
  for (const text of [
    'NIU KQi2 Pro B1041',
    'Xiaomi 5 Pro B1081',
    'SEGWAY F2 B1002',
    'Marcado único\nCertificado A1055',
  ]) {
    await correctTo(text);
    await screen.findByTestId(`match-${text.slice(-5).toLowerCase()}`);
    await see(IDENTIFIED);
    await seeNo(MISMATCH);
  }
});

test('an advert is matched by name only', async () => {
  await scan('350 €\nXiaomi Electric Scooter 5 Max\nComo nuevo');
  expect(shownMatches()[0]).toBe('match-b1080');
  await see(/Brand and model only: check the number on the plate/);
  await seeNo('Certified');
});

test('a typed number beside another brand warns', async () => {
  await openTab('Scan');
  await tap(/^Type/);
  await type('Type what the plate says', 'NIU A1055');
  await see(MISMATCH);
  await seeNo(CLEARED);
});

test("an owner's name is left out of Search", async () => {
  await scan('Titular:\nNuria Quesada', { readNow: true });
  await see('Not found — try search');
  await tap('Search the catalog');
  await screen.findByLabelText('Brand, model or certificate');
  expect(useSearchStore.getState().query).toBe('');
});

test('an unknown name goes to Search, which does not store it', async () => {
  await scan('Marca: VELOTRA', { readNow: true });
  await see(NOT_LISTED);
  await tap('Search the catalog');
  const field = await screen.findByDisplayValue('VELOTRA');
  await act(async () => fireEvent(field, 'submitEditing'));
  expect(await listRecentQueries()).toEqual([]);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(/VELOTRA/i);
});
