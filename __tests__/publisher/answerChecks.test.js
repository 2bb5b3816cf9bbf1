import { validateBundle } from '../../domain/bundle/validate.js';
import { answerProblems } from '../../publisher/answerChecks.js';
import { withLegalDates } from '../../publisher/legalDates.js';
import { publishedVehicles } from '../../publisher/vehicleRows.js';
import { builtContent } from '../support/builtContent.js';
import { madeUpRule } from '../support/madeUpContent.js';

const content = validateBundle(builtContent()).bundle;
const withFirst = (table, changes) => ({
  [table]: [{ ...content[table][0], ...changes }, ...content[table].slice(1)],
});

test("a legal date is a day in a field of its own, and words in each text's language", () => {
  const written = {
    day: '${cut-off+1}',
    text: 'Until ${cut-off-1}',
    translations: { es: { text: 'El ${cut-off}' } },
  };
  expect(withLegalDates([written], [{ id: 'cut-off', day: '2028-02-29' }])).toEqual([
    {
      day: '2028-03-01',
      text: 'Until 28 February 2028',
      translations: { es: { text: 'El 29 de febrero de 2028' } },
    },
  ]);
});

test.each([
  [/names no day/, withFirst('rules', { body: 'Until ${dedline}' })],
  [/"{deadline}" names no day/, withFirst('rules', { body: 'Until {deadline}' })],
  [/"\$deadline" names no day/, withFirst('steps', { note: 'Until $deadline.' })],
  [/"{deadline" names no day/, withFirst('answers', { text: 'Until {deadline, as reported' })],
  [/"number" is not one of/, withFirst('answers', { text: 'Its number is {number}' })],
  [/Nothing has the id "gone"/, withFirst('steps', { infractionIds: ['gone'] })],
  [/"certifed" is not one of/, withFirst('steps', { answers: ['certifed'] })],
  [/https/, withFirst('steps', { url: 'tel:060' })],
  [/"too-fast" is missing/, { answers: content.answers.slice(1) }],
  [/"deadline" with a day is missing/, withFirst('limits', { day: null })],
])('the editor is told %s', (detail, changes) => {
  expect(answerProblems({ ...content, ...changes })).toMatchObject([
    { detail: expect.stringMatching(detail) },
  ]);
});

test("a vehicle's category and published mass follow the limits in the rules", () => {
  const rules = [madeUpRule({ value: 20 }), madeUpRule({ field: 'massKg', operator: 'lt', value: 30 })];
  const rows = [
    { maxSpeedKmh: 20, massKg: 29 },
    { maxSpeedKmh: 21, massKg: 30 },
  ];
  expect(publishedVehicles(rows, rules)).toMatchObject([
    { category: 'A', massKg: 29, withheldMassKg: null },
    { category: 'other', massKg: null, withheldMassKg: 30 },
  ]);
});
