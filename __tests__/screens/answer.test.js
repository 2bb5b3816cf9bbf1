import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { listMyVehicles } from '../../db/myVehicles';
import { chooseVehicleToCheck } from '../../stores/checkStore';
import { builtContent } from '../support/builtContent';
import { madeUpBundle } from '../support/madeUpContent';
import { sqliteHooks } from '../support/nativeSqlite';
import { openSheet, openTab, see, setUpPhone, tap, type } from '../support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const phone = setUpPhone();
const { rules, infractions, answers, steps, limits } = builtContent();

beforeEach(() => phone.open(madeUpBundle({ rules, infractions, answers, steps, limits })));

async function shared() {
  shareAsync.mockClear();
  await tap('Share summary');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return new File(shareAsync.mock.calls[0][0]).text();
}

async function check(clues) {
  await act(() => chooseVehicleToCheck(clues));
  await openTab('Check');
}

async function checkAndSave() {
  await openSheet('Pluma');
  await tap('Check this vehicle');
  await tap('Save to My vehicles');
  await type('Nickname', 'Secret name');
  await type('Notes', 'Secret note');
  await tap('Save');
  await waitFor(async () => expect(await listMyVehicles()).toHaveLength(1));
  await openTab('Check');
  await screen.findAllByRole('checkbox');
}

test('a saved vehicle keeps its facts and ticks, and is shared without its nickname or notes', async () => {
  await checkAndSave();
  await tap('Done: Get the label', 'checkbox');
  await tap('Yes');
  await see('Certified scooter');
  await tap(/Add or correct details/);
  await type('Weight (kg)', '14,5');
  await tap('See the answer');
  await see('Pass: the model meets the requirements tested');

  expect(await act(listMyVehicles)).toMatchObject([
    { manualCertificateNo: 'Q9003', given: { massKg: 14.5 }, doneSteps: ['label'] },
  ]);
  const summary = await shared();
  expect(summary).toMatch(/Mass: 14.5\skg \(as entered\)/);
  expect(summary).toContain('Q9003 (as entered)');
  expect(summary).not.toContain('Secret');
});

test('a wrong reply is shared as a reply, and can be taken back from the answer itself', async () => {
  await check({ given: { plateNumber: 'none', soldBeforeCutOff: false } });
  await see(/it was not on sale before/);
  expect(await shared()).toMatch(/before 22 January 2024: No \(as entered\)/);
  await tap('Change details');
  await act(async () => fireEvent.press(screen.getAllByRole('radio', { name: 'Yes' })[1]));
  await tap('See the answer');
  await see('Change details');
  expect(screen.queryByText(/it was not on sale before/)).toBeNull();
});

test("a plate with another model's number leads to that model, once the owner says that it is theirs", async () => {
  await checkAndSave();
  await tap('Another');
  await type('Number on the plate', 'q9001');
  await tap('See the answer');
  await see('Is yours that model?');
  expect(await shared()).toContain('may not be this unit’s');
  await tap('Yes');
  await see('Certified scooter');
  await waitFor(async () =>
    expect(await listMyVehicles()).toMatchObject([{ vehicleId: 'q9001', manualCertificateNo: 'Q9001' }]),
  );
});

test("Check's picker finds a saved vehicle by its model", async () => {
  await checkAndSave();
  await check({ vehicleId: 'q9001' });
  await tap(/Zorzal Brisa/);
  await type('Nickname, model or certificate', 'pluma');
  await tap(/Secret name/);
  expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
});

test('answers that cannot be saved stay in the form, and leaving it asks first', async () => {
  await checkAndSave();
  await tap(/Add or correct details/);
  await type('Weight (kg)', '14,5');
  sqliteHooks.beforeStatement = (sql) => {
    if (/(UPDATE|INTO) myVehicles/.test(sql)) throw new Error('database or disk is full');
  };
  await tap('See the answer');
  await see(/That change could not be saved/);
  expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('14,5');
  await tap('Back');
  await tap('Discard');
  await see('Unknown: some data is missing');
});

test.each([
  [{ identity: 'nameOnly', plateNumber: 'Q9999' }, /Q9999 is not in our list/],
  [
    { identity: 'nameOnly', plateNumber: 'Z0000' },
    /Z0000, is reported to mark a scooter without a certificate/,
  ],
  [{ identity: 'mismatch', plateNumber: 'Q9001' }, /The number and the name do not match/],
  [{ identity: 'numberUnconfirmed', plateNumber: 'Q9001', refused: true }, /certificate was refused/],
  [{ identity: 'numberUnconfirmed', plateNumber: 'Q9001', maxSpeedKmh: 45 }, /It reaches 45\skm\/h/],
])('the label %j follows to Check and its summary, and nothing clears the unit', async (label, warning) => {
  const CLEARS = /is certified|^Certified|does not affect/m;
  await check({ vehicleId: 'q9001', label });
  await see(warning);
  await tap('Reasons and sources');
  expect(screen.queryByText(CLEARS)).toBeNull();
  const summary = await shared();
  expect(summary).toMatch(warning);
  expect(summary).not.toMatch(CLEARS);
});
