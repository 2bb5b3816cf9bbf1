import * as fc from 'fast-check';

import { CHANGE_TONES } from '../../domain/catalogChange.js';
import {
  cluesOfSaved,
  draftFromClues,
  modelOfSaved,
  searchSavedVehicles,
  splitGiven,
  untoldChanges,
  withEdits,
  withEntriesSeen,
} from '../../domain/savedVehicle.js';
import en from '../../i18n/en/saved.json';
import es from '../../i18n/es/saved.json';
import { madeUpBundle, madeUpVehicle } from '../support/madeUpContent.js';

const { vehicles } = madeUpBundle();
const saveFrom = (clues, catalog = vehicles) => ({ ...draftFromClues(clues, catalog), id: 'mine' });
const kindsOf = (saved, catalog) => untoldChanges([saved], catalog).map(({ kind }) => kind);

const LINKED = { vehicleId: 'q9001' };
const BY_NUMBER = { given: { plateNumber: 'q 9001' } };

describe('facts', () => {
  test('come back as they were saved, with the number tidied', () => {
    const label = { identity: 'nameOnly', massKg: 19 };
    const clues = { ...LINKED, purchaseDate: '2023-05-01', label };
    const saved = saveFrom({ ...clues, given: { plateNumber: 'q-9001', seat: false } });
    expect(saved.manualCertificateNo).toBe('Q9001');
    expect(cluesOfSaved(saved)).toEqual({
      ...clues,
      myVehicleId: 'mine',
      given: { plateNumber: 'Q9001', seat: false },
    });
  });

  test.each(['numberUnconfirmed', 'nameUnconfirmed', 'nameOnly', 'mismatch'])(
    'a scan that was %s stays so',
    (identity) => {
      const label = { identity, plateNumber: 'Q9001' };
      const saved = withEdits(saveFrom({ ...LINKED, label }), { nickname: 'Mine' }, vehicles);
      expect(cluesOfSaved(saved)).toEqual({ ...LINKED, myVehicleId: 'mine', label, given: {} });
    },
  );

  test('a confirmed scan does not confirm a model that is linked later', () => {
    const saved = saveFrom({ ...LINKED, label: { identity: 'confirmed', plateNumber: 'Q9001' } });
    expect(withEdits(saved, { vehicleId: 'q9003' }, vehicles).label.identity).toBe('numberUnconfirmed');
  });

  test('"it has no number" and a typed number each replace the other', () => {
    const none = withEdits(saveFrom(BY_NUMBER), splitGiven({ plateNumber: 'none' }), vehicles);
    expect(cluesOfSaved(none).given).toEqual({ plateNumber: 'none' });
    const typed = withEdits(none, { manualCertificateNo: 'Q9003' }, vehicles);
    expect(cluesOfSaved(typed).given).toEqual({ plateNumber: 'Q9003' });
    expect(cluesOfSaved(withEdits(typed, { manualCertificateNo: null }, vehicles)).given).toEqual({});
  });
});

describe('what an update changed', () => {
  const UNLISTED = { certificateStatus: 'unknown', certificateNo: null };

  test.each([
    ['removed', LINKED, {}, null],
    ['removed', BY_NUMBER, {}, null],
    ['removed', { label: { identity: 'numberUnconfirmed', plateNumber: 'Q9001' } }, {}, null],
    ['listed', BY_NUMBER, null, {}],
    ['certificateEnded', LINKED, {}, { certificateStatus: 'expired' }],
    ['certificateEnded', BY_NUMBER, {}, { certificateStatus: 'expired' }],
    ['certificateEnded', LINKED, {}, UNLISTED],
    ['certified', LINKED, UNLISTED, {}],
    ['status', LINKED, UNLISTED, { ...UNLISTED, certificateStatus: 'none' }],
    ['number', LINKED, {}, { certificateNo: 'Q9007' }],
    ['otherModel', BY_NUMBER, {}, { id: 'other' }],
    ['otherModel', { ...LINKED, ...BY_NUMBER }, {}, { id: 'other' }],
    ['notVmp', LINKED, UNLISTED, { ...UNLISTED, category: 'other' }],
    ['vmp', LINKED, { ...UNLISTED, category: 'other' }, UNLISTED],
  ])('%s is told (%#)', (kind, clues, before, after) => {
    const catalogWith = (entry) => (entry ? [madeUpVehicle(entry)] : []);
    expect(kindsOf(saveFrom(clues, catalogWith(before)), catalogWith(after))).toEqual([kind]);
  });

  test('a new figure or name is not', () => {
    expect(kindsOf(saveFrom(LINKED), [madeUpVehicle({ massKg: 16, model: 'Brisa II' })])).toEqual([]);
  });

  test('vehicles of one model share a notice', () => {
    const changes = untoldChanges([saveFrom(LINKED), saveFrom(BY_NUMBER), saveFrom({})], []);
    expect(changes.map(({ affected }) => affected.length)).toEqual([2]);
  });

  test('editing the notes does not dismiss it', () => {
    expect(kindsOf(withEdits(saveFrom(BY_NUMBER), { notes: 'New tyres' }, []), [])).toEqual(['removed']);
  });

  test.each([LINKED, BY_NUMBER])('a removed model keeps its name and number once told (%#)', (clues) => {
    expect(modelOfSaved(withEntriesSeen(saveFrom(clues), []), [])).toMatchObject({
      model: { brand: 'Zorzal', model: 'Brisa 2', certificateNo: 'Q9001' },
      isRemoved: true,
    });
  });

  test("a dismissed change, and the owner's own edits, leave nothing to tell", () => {
    const id = fc.constantFrom('a', 'b', 'c');
    const number = fc.constantFrom('Q9001', 'Q9002', null);
    const entry = fc.record({
      id,
      certificateNo: number,
      certificateStatus: fc.constantFrom('valid', 'expired', 'none', 'unknown'),
      category: fc.constantFrom('A', 'other', null),
    });
    const catalog = fc.uniqueArray(entry.map(madeUpVehicle), { selector: (vehicle) => vehicle.id });
    const edits = fc.record({ vehicleId: fc.option(id), manualCertificateNo: number }, { requiredKeys: [] });
    fc.assert(
      fc.property(catalog, edits, catalog, edits, (before, first, after, second) => {
        const saved = withEdits(saveFrom({}), first, before);
        expect(kindsOf(saved, before)).toEqual([]);
        expect(kindsOf(withEdits(withEntriesSeen(saved, after), second, after), after)).toEqual([]);
      }),
      { seed: 11, numRuns: 500 },
    );
  });

  test.each(Object.keys(CHANGE_TONES))('%s names the vehicle in both languages', (kind) => {
    const notice = { title: expect.stringContaining('{{nickname}}'), text: expect.any(String) };
    expect([en.catalogChanges[kind], es.catalogChanges[kind]]).toEqual([notice, notice]);
  });
});

test.each([
  ['', ['El de Íñigo', '🛴 rojo', 'Самокат']],
  ['inigo ', ['El de Íñigo']],
  ['ÍÑIGO el', ['El de Íñigo']],
  ['🛴', ['🛴 rojo']],
  ['самокат', ['Самокат']],
  ['azul', []],
])('"%s" finds the nicknames %j', (query, found) => {
  const saved = ['El de Íñigo', '🛴 rojo', 'Самокат'].map((nickname) => ({ ...saveFrom({}), nickname }));
  expect(
    searchSavedVehicles(saved, query, () => ({ model: null, number: null })).map(({ nickname }) => nickname),
  ).toEqual(found);
});

test('a number read on paper is not saved as the one on the plate', () => {
  const label = { identity: 'confirmed', kind: 'certificate', plateNumber: 'Q9001' };
  expect(saveFrom({ ...LINKED, label }).manualCertificateNo).toBeNull();
});

test.each([
  ['confirmed', 'q9001'],
  ['mismatch', undefined],
])('an unlinked scooter whose label is "%s" is named after the entry %s', (identity, id) => {
  const saved = saveFrom({ label: { identity, name: 'Other 300', plateNumber: 'Q9001' } });
  expect(modelOfSaved(saved, vehicles).model?.id).toBe(id);
});
