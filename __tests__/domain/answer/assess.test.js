import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { answerCase } from '../../../dev/bench/answerCases.js';
import { assess } from '../../../domain/answer/assess.js';
import { nextMilestone } from '../../../domain/answer/milestones.js';
import { withDocument } from '../../../domain/answer/scannedDocument.js';
import { validateBundle } from '../../../domain/bundle/validate.js';
import { sourceName } from '../../../domain/sources.js';
import { builtContent } from '../../support/builtContent.js';

const content = validateBundle(builtContent()).bundle;
const M365 = 'xiaomi-mi-scooter-m365';
const G30 = 'ninebot-max-g30';
const NIU = 'b1041';

const check = (clues, day = '2027-01-07') => assess(clues, content, day);
const ids = (rows) => rows.map(({ id }) => id);
const finesOf = ({ infractions }) => infractions.map(({ infraction }) => infraction.id);

const workedCases = ['cases', 'edges'].flatMap((name) =>
  readFileSync(`dev/fixtures/answers/${name}.jsonl`, 'utf8').trim().split('\n'),
);
test.each(workedCases.map((line) => JSON.parse(line)))('worked case $id', ({ want, ...asked }) => {
  expect(answerCase(asked, content)).toMatchObject(want);
});

const scanned = (identity, plateNumber, more) => ({ identity, plateNumber, name: 'Zorzal Brisa', ...more });

test.each([
  [NIU, null, {}, 'certified-if-plate'],
  [NIU, null, { plateNumber: 'nº b 1041' }, 'certified'],
  [NIU, null, { plateNumber: 'M 1041 BBB' }, 'certified-if-plate'],
  [NIU, null, { plateNumber: 'B1041', maxSpeedKmh: 25 }, 'certified'],
  [NIU, null, { plateNumber: 'B1041', maxSpeedKmh: 25.1 }, 'too-fast'],
  [NIU, null, { plateNumber: 'B1041', brakes: 1 }, 'certified-but-fails'],
  [NIU, null, { plateNumber: 'B1041', powerW: 2000 }, 'certified-but-fails'],
  [NIU, null, { plateNumber: 'B1999' }, 'unlisted-number'],
  [NIU, null, { plateNumber: 'z000' }, 'allowance-if-old'],
  [NIU, null, { plateNumber: 'A1055', seat: true }, 'seat'],
  [NIU, null, { seat: true, selfBalancing: true }, 'certified-if-plate'],
  [NIU, null, { soldBeforeCutOff: false }, 'certified-if-plate'],
  [M365, null, { plateNumber: 'B1041' }, 'number-of-another'],
  [M365, null, { plateNumber: 'AU1042', soldBeforeCutOff: false }, 'single-unit'],
  [G30, null, {}, 'allowance-if-old-if-no-number'],
  [G30, null, { soldBeforeCutOff: false }, 'sold-too-late-if-no-number'],
  [G30, null, { plateNumber: 'none', soldBeforeCutOff: true }, 'allowance'],
  [null, null, {}, 'allowance-if-slow-if-no-number'],
  [null, null, { plateNumber: 'none', soldBeforeCutOff: true }, 'allowance-if-slow'],
  [null, null, { powerW: 2400 }, 'may-be-too-fast'],
  ['zero-11x', null, {}, 'may-be-too-fast'],
  ['segway-gt2', null, {}, 'too-fast-as-reported'],
  ['segway-gt2', null, { plateNumber: 'AU1042' }, 'too-fast-as-reported'],
  ['segway-gt2', null, { maxSpeedKmh: 25 }, 'allowance-if-slow-version'],
  ['segway-gt2', null, { maxSpeedKmh: 25, soldBeforeCutOff: true }, 'allowance-if-slow-version'],
  ['segway-gt2', null, { maxSpeedKmh: 25, soldBeforeCutOff: false }, 'sold-too-late'],
  ['segway-gt2', { maxSpeedKmh: 25 }, {}, 'allowance-if-old'],
  [NIU, scanned('confirmed', 'B1041', { kind: 'certificate' }), {}, 'certified-if-plate'],
  [NIU, scanned('confirmed', 'B1041', { kind: 'dataSheet' }), {}, 'certified-if-plate'],
  [NIU, scanned('confirmed', 'B1041', { kind: 'dataSheet' }), { plateNumber: 'B1041' }, 'certified'],
  [NIU, scanned('confirmed', 'B1041'), {}, 'certified'],
  [NIU, scanned('confirmed', 'B1041'), { plateNumber: 'none' }, 'allowance-if-old'],
  [NIU, scanned('confirmed', 'A1055'), {}, 'number-of-another'],
  [NIU, scanned('nameUnconfirmed', 'B1041'), {}, 'certified-if-same-model'],
  [NIU, scanned('nameUnconfirmed', 'B1041'), { plateNumber: 'B1041' }, 'certified-if-same-model'],
  [NIU, scanned('numberUnconfirmed', 'B1041'), {}, 'certified-if-read-well'],
  [NIU, scanned('numberUnconfirmed', 'B1041'), { plateNumber: 'B1041' }, 'certified'],
  [NIU, scanned('nameOnly'), {}, 'certified-if-read-well'],
  [NIU, scanned('nameOnly', 'B1999'), {}, 'unlisted-number'],
  [NIU, scanned('nameOnly', 'Z0000'), {}, 'allowance-if-old'],
  [NIU, scanned('mismatch', 'B1041'), {}, 'name-of-another'],
  [NIU, scanned('mismatch', 'B1041'), { plateNumber: 'B1041' }, 'name-of-another'],
  [NIU, scanned('mismatch', 'B1047'), { plateNumber: 'B1041' }, 'certified'],
  [NIU, scanned('confirmed', 'B1041', { refused: true }), { plateNumber: 'B1041' }, 'refused'],
  [NIU, scanned('confirmed', 'B1041', { maxSpeedKmh: 45 }), {}, 'too-fast'],
  [null, scanned('nameOnly'), { plateNumber: 'B1041' }, 'certified-if-same-model'],
])('%s with the label %j and the answers %j is "%s"', (vehicleId, label, given, situation) => {
  expect(check({ vehicleId, label, given }).answer.situation).toBe(situation);
});

test.each([
  [{ purchaseDate: '2024-01-21' }, 'allowance'],
  [{ purchaseDate: '2024-01-22' }, 'allowance-if-old'],
  [{ label: { year: 2023 } }, 'allowance-if-old'],
  [{ label: { year: 2024 } }, 'allowance-if-old'],
  [{ label: { year: 2025 } }, 'sold-too-late'],
])('%j fills in only what it proves: "%s"', (clues, situation) => {
  expect(check({ vehicleId: M365, ...clues }).answer.situation).toBe(situation);
});

test('each fact has its source, the user first and the catalog last', () => {
  const clues = { vehicleId: NIU, label: { powerW: 350, massKg: 16 }, given: { massKg: 19 } };
  expect(check(clues).subject.facts).toMatchObject({
    massKg: { value: 19, source: 'user' },
    powerW: { value: 350, source: 'label' },
    wheelInch: { value: 10, source: 'catalog' },
    hasBell: { value: true, source: 'catalog', trust: 'certificate' },
    seat: null,
  });
});

test.each([
  [{ given: { massKg: 49.9 } }, 'pass'],
  [{ given: { massKg: 50 } }, 'unknown'],
  [{ label: { kind: 'plate', massKg: 50 } }, 'unknown'],
  [{ label: { kind: 'dataSheet', massKg: 50 } }, 'fail'],
])('only a mass without the battery can fail: %j gives %s', (clues, state) => {
  expect(check({ vehicleId: NIU, ...clues }).state).toBe(state);
});

test.each([
  [null, null, 'either'],
  [25, 24.9, 'light'],
  [25, 25, 'either'],
  [25, 25.1, 'motor'],
  [null, 30, 'motor'],
  [14, 30, 'light'],
  [14.1, 30, 'motor'],
  [25.1, 10, 'motor'],
  [25, 60, 'motor'],
])('at %s km/h and %s kg the insurance is %s', (maxSpeedKmh, massKg, kind) => {
  expect(check({ given: { maxSpeedKmh, massKg } }).insurance.kind).toBe(kind);
});

test('a catalog weight that cannot be tested still decides the insurance', () => {
  const heavy = content.vehicles.filter(({ withheldMassKg, category }) => withheldMassKg && category === 'A');
  expect(heavy.length).toBeGreaterThan(0);
  for (const { id } of heavy) {
    const { insurance, requirements } = check({ vehicleId: id });
    expect(insurance.kind).toBe('motor');
    expect(requirements.find(({ field }) => field === 'massKg')).toMatchObject({
      result: 'unknown',
      caveat: 'includesBattery',
    });
  }
});

test.each([
  [undefined, 'certified-if-plate'],
  [scanned('confirmed', 'B1041', { kind: 'plate' }), 'certified'],
  [scanned('mismatch', 'B1041', { kind: 'plate' }), 'name-of-another'],
])('after the label %j, a data sheet with or without its number leaves "%s"', (label, situation) => {
  for (const sheet of [scanned('confirmed', 'B1041'), scanned('nameOnly')]) {
    const clues = withDocument({ label }, { ...sheet, kind: 'dataSheet', massKg: 16 });
    expect(check({ vehicleId: NIU, ...clues })).toMatchObject({
      answer: { situation },
      subject: { massIncludesBattery: false },
    });
  }
});

test.each([
  [{ vehicleId: 'b1011', given: { plateNumber: 'B1033' } }, 'sameModel'],
  [{ vehicleId: M365, label: scanned('mismatch', 'B1041') }, 'misread'],
  [{ vehicleId: M365, label: scanned('nameOnly'), given: { plateNumber: 'B1041' } }, 'misread'],
  [{ vehicleId: M365, label: scanned('mismatch', 'B1041'), given: { plateNumber: 'B1041' } }, 'misread'],
  [{ vehicleId: 'segway-gt2', given: { maxSpeedKmh: 25 } }, 'soldBeforeCutOff'],
  [{ vehicleId: 'segway-gt2', given: { maxSpeedKmh: 25, soldBeforeCutOff: true } }, null],
])('%j is asked: %s', (clues, question) => {
  expect(check(clues).answer.question).toBe(question);
});

test("a unit without its model's certificate is not credited with what that guarantees", () => {
  const { facts } = check({ vehicleId: NIU, given: { plateNumber: 'Z0000' } }).subject;
  expect(facts).toMatchObject({ hasLights: null, hasBell: null, hasReflectors: null });
});

test('under a borrowed number, only what was read on the unit passes in green', () => {
  const { requirements } = check({ vehicleId: NIU, label: scanned('mismatch', 'B1041', { powerW: 300 }) });
  expect(requirements.filter(({ mark }) => mark.tone === 'success')).toMatchObject([{ field: 'powerW' }]);
});

test("a scooter sold too late is not shown the allowance's dates", () => {
  const dated = (soldBeforeCutOff) =>
    ids(check({ vehicleId: M365, given: { soldBeforeCutOff } }).conditions.restrictions).filter((id) =>
      id.startsWith('no-certificate'),
    );
  expect(dated(true)).toHaveLength(3);
  expect(dated(false)).toEqual([]);
});

test('what might not be a VMP is not told to register as one', () => {
  expect(ids(check({ vehicleId: 'zero-11x' }).steps)).toEqual(['certify-unit', 'replace']);
});

test.each([M365, G30])('the insurance step of the uncertified %s says that sources differ', (vehicleId) => {
  expect(check({ vehicleId }).steps.find((step) => step.insurance).note).toMatch(/sources differ/i);
});

test("only the scooter's own kind of insurance is among its steps, rules and fines", () => {
  function aboutInsurance(massKg) {
    const result = check({ vehicleId: NIU, given: { massKg } });
    const all = [...ids(result.steps), ...ids(result.conditions.restrictions), ...finesOf(result)];
    return [result.insurance.isNearLimit, ...all.filter((id) => id.includes('insur'))];
  }
  expect(aboutInsurance(18)).toEqual([false, 'insure-light', 'insurance', 'no-insurance']);
  expect(aboutInsurance(27)).toEqual([true, 'insure-motor', 'insurance-heavy', 'no-insurance-heavy']);
});

test('the fine for no certificate is coming until the ban, and a laboratory is an option throughout', () => {
  const [before, after] = ['2027-01-07', '2027-01-23'].map((day) => check({ vehicleId: M365 }, day));
  const infraction = { id: 'no-certificate' };
  expect(before.infractions[0]).toMatchObject({ infraction, standing: null, startsOn: '2027-01-23' });
  expect(after.infractions[0]).toMatchObject({ infraction, standing: 'applies' });
  expect(ids(before.steps)).toEqual(
    expect.arrayContaining(['register-uncertified', 'label', 'certify-unit']),
  );
  expect(ids(after.steps)).toEqual(['certify-unit', 'replace']);
});

test.each([{ vehicleId: 'segway-gt2' }, { vehicleId: M365, given: { seat: true } }])(
  '%j is only "not a VMP": one fine, and no step, option or permission',
  (clues) => {
    const result = check(clues);
    expect(finesOf(result)).toEqual(['not-a-vmp']);
    expect(result).toMatchObject({
      badge: { key: 'notVmp' },
      steps: [],
      conditions: { permitted: [], prohibited: [] },
    });
  },
);

describe('for any clues on any day', () => {
  const someVehicle = fc.oneof(fc.constantFrom(NIU, M365), fc.constantFrom(...ids(content.vehicles)));
  const plateNumber = fc.constantFrom('B1041', 'B1041', 'A1055', 'B1999', 'AU1042', 'Z0000');
  const figures = { maxSpeedKmh: fc.integer({ min: 5, max: 30 }), massKg: fc.integer({ min: 10, max: 55 }) };
  const some = (fields) => fc.record(fields, { requiredKeys: [] });
  const rarely = fc.nat(5).map((number) => number === 5);
  const anyClues = some({
    vehicleId: someVehicle,
    purchaseDate: fc.constantFrom('2022-05-01', '2025-05-01'),
    label: some({
      identity: fc.constantFrom('confirmed', 'numberUnconfirmed', 'nameUnconfirmed', 'nameOnly', 'mismatch'),
      plateNumber,
      refused: rarely,
      ...figures,
    }),
    given: some({
      plateNumber: fc.oneof(plateNumber, fc.constant('none'), fc.string()),
      soldBeforeCutOff: fc.boolean(),
      seat: rarely,
      ...figures,
    }),
  });
  const anyDay = fc.constantFrom('2027-01-07', '2027-01-21', '2027-01-22', '2027-01-23', '2030-01-01');
  const samples = fc
    .sample(fc.tuple(anyClues, anyDay), { seed: 20270122, numRuns: 3000 })
    .map(([clues, day]) => ({ clues, ...check(clues, day) }));

  function whenever(condition, holds) {
    const cases = samples.filter(condition);
    expect(cases.length).toBeGreaterThan(20);
    expect(cases.filter((each) => !holds(each)).map(({ clues, day }) => ({ clues, day }))).toEqual([]);
  }

  test('the answer is never green without a confirmed number', () => {
    whenever(
      ({ answer }) => answer.tone === 'success',
      ({ clues: { given, label }, subject: { vehicle }, state }) =>
        [given?.plateNumber, label?.identity === 'confirmed' && label.plateNumber].includes(
          vehicle.certificateNo,
        ) &&
        !label?.refused &&
        state !== 'fail',
    );
  });

  test('nothing about the certificate is green under an answer that warns', () => {
    whenever(
      ({ answer }) => ['warning', 'error'].includes(answer.tone),
      ({ badge, stateMark, requirements }) =>
        [badge, stateMark, requirements.find(({ field }) => field === 'certificateStatus').mark].every(
          ({ tone }) => tone !== 'success',
        ),
    );
  });

  test('a speed over the limit or a seat outranks everything else', () => {
    whenever(
      ({ clues: { given } }) => given?.maxSpeedKmh > 25 || given?.seat,
      (result) => result.answer.code === 'notVmp' && String(finesOf(result)) === 'not-a-vmp',
    );
  });

  test('an allowance is given only before the deadline, and never to a scooter sold too late', () => {
    whenever(
      ({ answer }) => answer.code === 'allowance',
      ({ clues, day, state }) =>
        day < '2027-01-22' && clues.given?.soldBeforeCutOff !== false && state === 'fail',
    );
  });

  test('a fine is asserted exactly when it may not be ridden', () => {
    whenever(
      Boolean,
      ({ answer }) => answer.fines.length === Number(['notVmp', 'noRiding'].includes(answer.code)),
    );
  });
});

test.each([
  ['2027-01-08', 'deadline', 14],
  ['2027-01-22', 'deadline', 0],
  ['2027-01-23', 'daytime-lights', 251],
  ['2027-10-02', undefined, undefined],
])('on %s the next legal date is %s', (day, id, daysLeft) => {
  const next = nextMilestone(content.milestones, day);
  expect([next?.milestone.id, next?.daysLeft]).toEqual([id, daysLeft]);
});

test('no source in the catalog is named by a repository, and no address borrows the name of another', () => {
  const nameOf = (reference) => sourceName(reference, content.sources, 'es');
  const references = content.vehicles.flatMap(({ sourceRef, figuresSourceRef, figureSources }) => [
    sourceRef,
    figuresSourceRef ?? '',
    ...figureSources.map((source) => source.sourceRef),
  ]);
  expect(references.filter((reference) => /github/i.test(nameOf(reference)))).toEqual([]);
  expect(nameOf('https://www.dgt.es/x')).toBe('Dirección General de Tráfico (DGT)');
  expect(nameOf('https://dgt.es.example.org/x')).toBe('dgt.es.example.org');
});
