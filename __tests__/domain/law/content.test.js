import { IMMOBILISATIONS, SEVERITIES } from '../../../domain/bundle/tables/infractions.js';
import { ruleSchema } from '../../../domain/bundle/tables/rules.js';
import { LAW_SEGMENTS, lawEntries } from '../../../domain/law/entries.js';
import { groupByTopic, TOPICS } from '../../../domain/law/topics.js';
import en from '../../../i18n/en/law.json';
import { realLaw } from './realLaw.js';

const rowOf = (id) => lawEntries(realLaw).find((entry) => entry.id === id).row;
const idsOf = (rows) => rows.map(({ id }) => id);

test.each([
  ['lights-at-night', /by day when visibility is poor/],
  ['lights-off', /by day in poor visibility/],
  ...['insurance', 'insurance-heavy', 'no-insurance', 'no-insurance-heavy', 'not-a-vmp'].map((id) => [
    id,
    /exceed 25 km\/h[^.]*whatever it weighs/,
  ]),
  ['riding-on-pavement', /€500 in Barcelona/],
  ['certificate', /two letters, the second a U/],
  ['room-from-other-drivers', /change lane completely/],
])('%s keeps the point without which it would mislead', (id, point) => {
  expect(rowOf(id).body ?? rowOf(id).description).toMatch(point);
});

test('every fine has its amount, and half of it for early payment', () => {
  for (const { id, amount, maxAmount, reducedAmount, maxReducedAmount } of realLaw.infractions) {
    expect([id, reducedAmount, maxReducedAmount]).toEqual([id, amount / 2, maxAmount && maxAmount / 2]);
  }
});

test('a fine whose text says "as reported" is marked as reported', () => {
  const unmarked = ({ fineRangeText, amountReported }) =>
    fineRangeText.includes('reported') && !amountReported;
  expect(idsOf(realLaw.infractions.filter(unmarked))).toEqual([]);
});

test('every entry has a known topic, and every rule and guide a gist', () => {
  expect(groupByTopic(lawEntries(realLaw)).filter(({ topic }) => topic === 'other')).toEqual([]);
  expect(idsOf([...realLaw.rules, ...realLaw.guides].filter(({ gist }) => !gist))).toEqual([]);
});

test("each transport network's gist says that it is reported, and when", () => {
  const networks = realLaw.guides.filter(({ id }) => id.startsWith('transport-'));
  expect(networks.length).toBeGreaterThan(0);
  for (const { gist } of networks) expect(gist).toMatch(/report.* 20\d\d/);
});

test.each([
  [en.law.segments, LAW_SEGMENTS],
  [en.law.topics, TOPICS],
  [en.law.kinds, [...ruleSchema.entries.kind.options, 'infraction', 'guide']],
  [en.law.severities, SEVERITIES],
  [en.law.fine.immobilisations, IMMOBILISATIONS],
])('every code has its words: %#', (words, codes) => expect(Object.keys(words)).toEqual(codes));
