import * as fc from 'fast-check';

import { checkVehicle } from '../../../domain/check/checkVehicle.js';
import { legalDay } from '../../../domain/check/legalDay.js';
import { madeUpInfraction, madeUpRule, madeUpVehicle } from '../../support/madeUpContent.js';

const limit = (id, field, operator, value, more) => madeUpRule({ id, field, operator, value, ...more });
const condition = (id, kind, more) => limit(id, null, null, null, { kind, ...more });
const reason = (id, categories, dates) =>
  condition(id, 'restriction', { field: 'certificateStatus', appliesTo: { categories }, ...dates });
const fine = (id, ...relatedRuleIds) => madeUpInfraction({ id, relatedRuleIds });

const LAW = {
  rules: [
    limit('speed', 'maxSpeedKmh', 'lte', 25),
    limit('power', 'powerW', 'lte', 1000, { appliesTo: { categories: ['A'], selfBalancing: false } }),
    limit('power-balancing', 'powerW', 'lte', 2500, {
      appliesTo: { categories: ['A'], selfBalancing: true },
    }),
    limit('power-cargo', 'powerW', 'lte', 1500, { appliesTo: { categories: ['B'] } }),
    limit('mass', 'massKg', 'lt', 50, { appliesTo: { categories: ['A'] } }),
    limit('brakes', 'brakes', 'gte', 2),
    limit('bell', 'hasBell', 'true', null),
    limit('lights', 'hasLights', 'eq', true),
    limit('future', 'wheelInch', 'gte', 20, { effectiveFrom: '2027-10-01' }),
    limit('ended', 'wheelInch', 'gte', 20, { effectiveUntil: '2027-01-06' }),
    condition('stand', 'requirement'),
    condition('lanes', 'permitted'),
    condition('pavement', 'prohibited'),
    reason('allowance', ['A', 'B'], { effectiveUntil: '2027-01-21' }),
    reason('last-day', ['A', 'B'], { effectiveFrom: '2027-01-22', effectiveUntil: '2027-01-22' }),
    reason('ban', ['A', 'B'], { effectiveFrom: '2027-01-23' }),
    reason('never', ['other']),
  ],
  infractions: [
    fine('no-stand', 'stand'),
    fine('on-pavement', 'pavement'),
    fine('too-fast', 'speed'),
    fine('uncertified', 'allowance', 'ban'),
  ],
};

const check = (changes, day = '2027-01-07') => checkVehicle(madeUpVehicle(changes), LAW, day);
const ids = (rules) => rules.map((rule) => rule.id);
const resultOf = ({ requirements }, id) => requirements.find(({ rule }) => rule?.id === id)?.result;

test.each([
  ['speed', { maxSpeedKmh: 25 }, 'pass'],
  ['speed', { maxSpeedKmh: 25.1 }, 'fail'],
  ['speed', { maxSpeedKmh: null }, 'unknown'],
  ['mass', { massKg: 50 }, 'fail'],
  ['mass', { massKg: 50, category: null }, 'unknown'],
  ['brakes', { brakes: 0 }, 'fail'],
  ['bell', { hasBell: false }, 'fail'],
  ['bell', { hasBell: undefined }, 'unknown'],
  ['lights', { hasLights: false }, 'fail'],
  ['power', { powerW: 1200, selfBalancing: false }, 'fail'],
  ['power', { powerW: 1200 }, 'unknown'],
  ['power', { powerW: 1200, selfBalancing: false, category: null }, 'unknown'],
  ['power', { powerW: 2600, category: null }, 'fail'],
  ['power-balancing', { powerW: 2500, selfBalancing: true }, 'pass'],
  ['power-cargo', { powerW: 1500, massKg: 90, category: 'B' }, 'pass'],
])('the %s rule on %j gives %s, and so does the check', (id, changes, expected) => {
  const result = check(changes);
  expect([resultOf(result, id), result.state]).toEqual([expected, expected]);
});

test('a failure outweighs an unknown', () => {
  expect(check({ brakes: 1, massKg: null })).toMatchObject({
    state: 'fail',
    counts: { pass: 5, fail: 1, unknown: 1 },
  });
});

test('a future rule is listed but not tested until its day, and an ended one is gone', () => {
  expect(ids(check().untested)).toEqual(['future', 'stand']);
  expect(check({}, '2027-10-01').state).toBe('fail');
  expect(check({}, '2027-01-06').state).toBe('fail');
});

test.each([
  ['2027-01-21T22:59:59Z', 'allowance'],
  ['2027-01-21T23:00:00Z', 'last-day'],
  ['2027-01-22T22:59:59Z', 'last-day'],
  ['2027-01-22T23:00:00Z', 'ban'],
])('at %s, any status but valid fails with the reason "%s"', (moment, expected) => {
  const day = legalDay(new Date(moment));
  for (const certificateStatus of ['none', 'expired', 'unknown']) {
    const { state, certificateReasons } = check({ certificateStatus }, day);
    expect([state, ids(certificateReasons)]).toEqual(['fail', [expected]]);
  }
  expect(check({}, day)).toMatchObject({ state: 'pass', certificateReasons: [], restrictions: [] });
});

test.each(['other', 'A', null])(
  'a machine over 25 km/h, of category %s, has no allowance or permission',
  (category) => {
    const { certificateReasons, permitted } = check({ certificateStatus: 'none', maxSpeedKmh: 45, category });
    expect([ids(certificateReasons), permitted]).toEqual([['never'], []]);
  },
);

test('infractions of failed rules come first, and those of passed ones are left out', () => {
  const order = (changes) => check(changes).infractions.map(({ infraction }) => infraction.id);
  expect(order({ maxSpeedKmh: 30 })).toEqual(['too-fast', 'on-pavement', 'no-stand']);
  expect(order({})).toEqual(['on-pavement', 'no-stand']);
  expect(order({ certificateStatus: 'none' })).toContain('uncertified');
});

test('a check passes exactly when the certificate is valid and every figure is known and within its limit', () => {
  const maybe = (arbitrary) => fc.option(arbitrary, { freq: 12 });
  const figures = fc.record({
    certificateStatus: fc.constantFrom('valid', 'valid', 'valid', 'expired', 'none', 'unknown'),
    maxSpeedKmh: maybe(fc.nat(30)),
    powerW: maybe(fc.nat(1300)),
    massKg: maybe(fc.nat(55)),
    hasBell: maybe(fc.boolean()),
  });
  const holds = (vehicle) => {
    const { certificateStatus, maxSpeedKmh, powerW, massKg, hasBell } = vehicle;
    const isSound =
      certificateStatus === 'valid' && maxSpeedKmh <= 25 && powerW <= 1000 && massKg < 50 && hasBell;
    expect(check(vehicle).state === 'pass').toBe(!Object.values(vehicle).includes(null) && isSound);
  };
  fc.assert(fc.property(figures, holds), { seed: 20270122, numRuns: 500 });
});
