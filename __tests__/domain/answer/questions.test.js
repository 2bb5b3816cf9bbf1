import * as v from 'valibot';

import { questionsSchema, toQuestionFields } from '../../../domain/answer/questions.js';
import { documentProblem, withDocument } from '../../../domain/answer/scannedDocument.js';

const withComma = (value) => String(value).replace('.', ',');
const submit = (fields) =>
  v.safeParse(questionsSchema, { ...toQuestionFields({}, withComma), ...fields }, { abortPipeEarly: true });

test.each([
  [{}, {}],
  [
    { massKg: ' 14,5 ', wheelInch: '8.5', brakes: '0' },
    { massKg: 14.5, wheelInch: 8.5, brakes: 0 },
  ],
  [{ hasNumber: 'yes', plateNumber: 'nº a-1129' }, { plateNumber: 'A1129' }],
  [{ hasNumber: 'no', plateNumber: 'left over' }, { plateNumber: 'none' }],
  [
    { soldBeforeCutOff: 'no', seat: 'yes' },
    { soldBeforeCutOff: false, seat: true, selfBalancing: false },
  ],
  [{ seat: 'balances' }, { seat: true, selfBalancing: true }],
])('the fields %j give %j, and the form reopens with them', (fields, given) => {
  expect(submit(fields).output).toEqual(given);
  expect(submit(toQuestionFields(given, withComma)).output).toEqual(given);
});

test.each([
  ['plateNumber', '', 'numberMalformed'],
  ['plateNumber', 'M 1234 BCD', 'numberMalformed'],
  ['massKg', 'heavy', 'notANumber'],
  ['massKg', '-3', 'notANumber'],
  ['massKg', '14500', 'outOfRange'],
  ['maxSpeedKmh', '0', 'outOfRange'],
  ['powerW', '1.000', 'ambiguousNumber'],
  ['powerW', '0,35', 'outOfRange'],
  ['brakes', '1,5', 'notWhole'],
])('%s "%s" is refused as %s', (name, text, message) => {
  const { issues } = submit({ hasNumber: name === 'plateNumber' ? 'yes' : 'open', [name]: text });
  expect(issues.map((issue) => [v.getDotPath(issue), issue.message])).toEqual([[name, message]]);
});

describe('a scanned document', () => {
  const sheet = { kind: 'dataSheet', identity: 'confirmed', plateNumber: 'Q9001', massKg: 14 };
  const subject = { plateNumber: null, vehicle: { certificateNo: 'Q9001' } };

  test.each([
    [sheet, null],
    [{ massKg: 14 }, null],
    [{ ...sheet, plateNumber: 'Q9002' }, 'ofAnother'],
    [{ ...sheet, identity: 'mismatch' }, 'ofAnother'],
    [{ identity: 'confirmed', plateNumber: 'Q9001' }, 'noFigures'],
  ])('%j has the problem %s', (label, problem) => {
    expect(documentProblem(subject, label)).toBe(problem);
  });

  test('replaces the figures typed before, and lifts no doubt about the unit', () => {
    const label = { identity: 'mismatch', plateNumber: 'Q9001', name: 'Other 300', refused: true };
    expect(withDocument({ label, given: { massKg: 52, seat: false } }, sheet)).toEqual({
      label: { ...label, massReadFrom: 'dataSheet', massKg: 14 },
      given: { seat: false },
    });
  });

  test.each(['label', 'given'])('does not lower the speed that the %s gave for the unit', (source) => {
    const clues = withDocument({ [source]: { maxSpeedKmh: 45 } }, { ...sheet, maxSpeedKmh: 25 });
    expect(clues[source].maxSpeedKmh).toBe(45);
  });
});
