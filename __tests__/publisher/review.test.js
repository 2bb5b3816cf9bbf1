// What the editor is shown before a publication.
import { validateBundle } from '../../domain/bundle/validate.js';
import { describeDifference } from '../../publisher/difference.js';
import { describeLosses } from '../../publisher/losses.js';
import { describeOutdatedMentions } from '../../publisher/movedDates.js';
import { madeUpBundle, madeUpRule, madeUpVehicle } from '../support/madeUpContent.js';

const TODAY = '2030-01-01';

const bundleWith = (tables) => validateBundle(madeUpBundle(tables)).bundle;
const rule = (changes) => ({ rules: [madeUpRule(changes)] });
const vehicle = (changes) => ({ vehicles: [madeUpVehicle(changes)] });
const step = (answers) => ({ steps: [{ id: 'insure', title: 'Insure it', summary: 'Now', answers }] });
const lossesBetween = (...tables) => describeLosses(...tables.map(bundleWith), TODAY);

it('shows a short value before and after its change', () => {
  const [live, content] = [rule({ value: 25 }), rule({ value: 250, body: 'A rather long text' })].map(
    bundleWith,
  );
  expect(describeDifference(live, content)).toMatch(/changed in body, value\n[^;]*; value 25 → 250$/);
});

it.each([
  ['vehicles: 1 left without maxSpeedKmh', vehicle({ maxSpeedKmh: 45 }), vehicle({ maxSpeedKmh: null })],
  ['no longer over the speed limit', vehicle({ category: 'other' }), vehicle({ category: 'A' })],
  ['steps: 1 left without answers', step(['certified']), step([])],
  ['starting later', rule({ effectiveFrom: '2031-01-01' }), rule({ effectiveFrom: '2301-01-01' })],
  ['ending sooner', rule({ effectiveUntil: null }), rule({ effectiveUntil: '2030-01-02' })],
  ['ending sooner', rule({ effectiveUntil: '2031-01-02' }), rule({ effectiveUntil: '2030-01-02' })],
  ['limited to other vehicles', rule({ appliesTo: null }), rule({ appliesTo: { categories: ['B'] } })],
])('counts as a loss: %s', (words, live, content) => {
  expect(lossesBetween(live, content)).toContain(words);
});

it.each([
  ['a new figure', vehicle({ massKg: null }), vehicle({ massKg: 16 })],
  ['a no', vehicle({ hasBell: true }), vehicle({ hasBell: false })],
  ['a later end', rule({ effectiveUntil: '2030-01-02' }), rule({ effectiveUntil: '2031-01-02' })],
  ['a corrected past start', rule({ effectiveFrom: '2021-01-01' }), rule({ effectiveFrom: '2022-01-01' })],
])('counts %s as no loss', (_name, live, content) => {
  expect(lossesBetween(live, content)).toBe('');
});

it.each([
  ['2031-11-09', { body: 'Until May 2031' }, true],
  ['2031-11-09', { translations: { es: { body: 'Desde el 10 de mayo de 2031' } } }, true],
  ['2031-11-09', { effectiveUntil: '2031-05-08' }, true],
  ['2031-05-19', { body: 'Until 9 May 2031' }, true],
  ['2031-05-19', { body: 'Until 19 May 2031' }, false],
  ['2031-05-09', { body: 'Until 9 May 2031' }, false],
])('with the deadline of 2031-05-09 now on %s, names a rule with %j: %s', (day, changes, isNamed) => {
  const on = (deadline) => bundleWith({ limits: [{ id: 'deadline', day: deadline }], ...rule(changes) });
  expect(describeOutdatedMentions(on('2031-05-09'), on(day)).includes('rules: 1 to read again')).toBe(
    isNamed,
  );
});
