import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, NativeModules, Platform } from 'react-native';

import { listMyVehicles } from '../../db/myVehicles';
import { toLocalDay } from '../../utils/calendar';
import { sqliteHooks } from '../support/nativeSqlite';
import { expectRow, openFromMore, own, seeNo } from '../support/ownerSteps';
import { openTab, see, setUpPhone, tap, type } from '../support/renderApp';

const phone = setUpPhone();

const stored = () => act(listMyVehicles);
const expectField = (label, text) =>
  waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));

async function startNewVehicle() {
  await phone.open();
  await openFromMore(/My vehicles/);
  await tap('Add a vehicle');
  await type('Nickname', ' Rocinante ');
}

async function save(label = 'Save') {
  await tap(label);
  await screen.findByRole('button', { name: 'Add a vehicle' });
}

test('a vehicle saved with only a number is named and answered as that model, and leads to its check', async () => {
  await startNewVehicle();
  await type('Certificate number', 'nº q-9001');
  await save();
  expect(await stored()).toMatchObject([
    { nickname: 'Rocinante', vehicleId: null, manualCertificateNo: 'Q9001' },
  ]);
  await expectRow('Rocinante', /Certified scooter.*Zorzal Brisa 2 · Q9001/);
  await tap('Rocinante');
  await see('Pass: the model meets the requirements tested');
});

test('typed text survives a failed save, and is not left without a question', async () => {
  await startNewVehicle();
  sqliteHooks.beforeStatement = (sql) =>
    sql.includes('INSERT') && Promise.reject(new Error('database or disk is full'));
  await tap('Save');
  await see(/The change could not be saved/);
  await tap('Back');
  await tap('Cancel');
  await expectField('Nickname', 'Rocinante');
  await tap('Back');
  await tap('Discard');
  await see('No saved vehicles');
});

test('an edit that failed is saved by the next try', async () => {
  await phone.open();
  await own({ Rocinante: {} });
  await tap('Edit Rocinante');
  await type('Notes', 'New tyres');
  sqliteHooks.beforeStatement = (sql) =>
    sql.includes('UPDATE myVehicles') && Promise.reject(new Error('database or disk is full'));
  await tap('Save');
  await see(/The change could not be saved/);
  sqliteHooks.beforeStatement = null;
  await save();
  expect(await stored()).toMatchObject([{ notes: 'New tyres' }]);
});

describe('a form left open in More, while Search opens the same vehicle', () => {
  async function typeThenLeave(label, text) {
    await phone.open();
    await own({ Rocinante: { vehicleId: 'q9001' } });
    await openFromMore(/My vehicles/);
    await tap('Edit Rocinante');
    if (label) await type(label, text);
    await openTab('Search');
    await tap('Edit Rocinante');
  }

  async function saveNewerNote() {
    await type('Notes', 'Newer note');
    await save();
    await openTab('More');
  }

  async function deleteIt() {
    await tap('Delete vehicle');
    await tap('Delete');
    await see('No saved vehicles');
    await openTab('More');
  }

  test('shows a newer note, and keeps it beside its own edit', async () => {
    await typeThenLeave('Nickname', 'Babieca');
    await saveNewerNote();
    await expectField('Notes', 'Newer note');
    await save();
    expect(await stored()).toMatchObject([{ nickname: 'Babieca', notes: 'Newer note' }]);
  });

  test('asks before its own note replaces the newer one', async () => {
    await typeThenLeave('Notes', 'Older note');
    await saveNewerNote();
    await tap('Save');
    await see(/Notes: Newer note/);
    await tap('Cancel');
    expect(await stored()).toMatchObject([{ notes: 'Newer note' }]);
    await tap('Save');
    await save('Replace it');
    expect(await stored()).toMatchObject([{ notes: 'Older note' }]);
  });

  test('has nothing to save once the vehicle is deleted', async () => {
    await typeThenLeave();
    await deleteIt();
    await see('This vehicle has been deleted');
    await seeNo('Save');
    await tap('Go back');
    await see('No saved vehicles');
  });

  test('keeps what was typed for a deleted vehicle, to be saved only as a new one', async () => {
    await typeThenLeave('Notes', 'Typed meanwhile');
    await deleteIt();
    await see('This vehicle has been deleted');
    await seeNo('Save');
    await save('Save as a new vehicle');
    expect(await stored()).toMatchObject([
      { id: expect.not.stringMatching('Rocinante'), notes: 'Typed meanwhile' },
    ]);
  });
});

describe(`at the native edge, on ${Platform.OS}`, () => {
  const isAndroid = Platform.OS === 'android';
  const androidDialog = NativeModules.RNCDatePicker.open;
  const iosCalendar = () => screen.root.findByType('RNDateTimePicker');
  const pressBack = () => act(async () => void DeviceEventEmitter.emit('hardwareBackPress'));

  /** Picks a moment in the system's calendar, and gives the days that the calendar was told of. */
  async function pick(moment) {
    const result = { timestamp: moment.getTime(), utcOffset: -moment.getTimezoneOffset() };
    if (isAndroid) androidDialog.mockResolvedValueOnce({ action: 'dateSetAction', ...result });
    await tap(/^Purchase date/);
    const { value, date, maximumDate } = isAndroid ? androidDialog.mock.lastCall[0] : iosCalendar().props;
    if (!isAndroid) await act(async () => fireEvent(iosCalendar(), 'change', { nativeEvent: result }));
    return { marked: toLocalDay(new Date(value ?? date)), latest: toLocalDay(new Date(maximumDate)) };
  }

  test('the calendar ends today, reopens on the saved day, and gives a local day whatever the hour', async () => {
    const today = toLocalDay(new Date());
    await startNewVehicle();
    expect(await pick(new Date(2024, 2, 9, 0, 5))).toEqual({ marked: today, latest: today });
    await see('9 March 2024');
    await save();
    await tap('Edit Rocinante');
    expect(await pick(new Date(2023, 11, 31, 23, 55))).toEqual({ marked: '2024-03-09', latest: today });
    await save();
    expect(await stored()).toMatchObject([{ purchaseDate: '2023-12-31' }]);
    await tap('Edit Rocinante');
    await tap('Clear: Purchase date');
    await save();
    expect(await stored()).toMatchObject([{ purchaseDate: null }]);
  });

  if (!isAndroid) return;

  test('cancelling the calendar sets no date', async () => {
    await startNewVehicle();
    androidDialog.mockResolvedValueOnce({ action: 'dismissedAction' });
    await tap(/^Purchase date/);
    await save();
    expect(await stored()).toMatchObject([{ purchaseDate: null }]);
  });

  test('Back asks before it leaves a changed form, and leaves an unchanged one at once', async () => {
    await startNewVehicle();
    await pressBack();
    await see('Discard your changes?');
    // While a dialog is open, Android gives Back to the dialog's window.
    await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
    await seeNo('Discard your changes?');
    await expectField('Nickname', 'Rocinante');

    await pressBack();
    await tap('Discard');
    await tap('Add a vehicle');
    await expectField('Nickname', '');
    await pressBack();
    await see('No saved vehicles');
  });
});
