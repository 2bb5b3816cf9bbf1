import * as fc from 'fast-check';

import { assess } from '../../../domain/answer/assess.js';
import { validateBundle } from '../../../domain/bundle/validate.js';
import { legalDay } from '../../../domain/check/legalDay.js';
import { madeUpBundle, madeUpInfraction, madeUpRule, madeUpVehicle } from '../../support/madeUpContent.js';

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
    fine('no-brakes', 'brakes'),
    fine('uncertified', 'allowance', 'ban'),
  ],
};

function contentWith(changes, moreRules = []) {
  const vehicles = [madeUpVehicle(changes)];
  return validateBundle(madeUpBundle({ ...LAW, vehicles, rules: [...LAW.rules, ...moreRules] })).bundle;
}
const check = (changes, day = '2027-01-07', moreRules = []) =>
  assess({ vehicleId: 'q9001' }, contentWith(changes, moreRules), day);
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
  expect(ids(check().conditions.untested)).toEqual(['future', 'stand']);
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
    const { state, answer } = check({ certificateStatus }, day);
    expect([state, answer.ruleIds]).toEqual(['fail', [expected]]);
  }
  expect(check({}, day)).toMatchObject({
    state: 'pass',
    answer: { ruleIds: [] },
    conditions: { restrictions: [] },
  });
});

test.each(['other', 'A', null])(
  'a machine over 25 km/h, of category %s, has no allowance or permission',
  (category) => {
    const { answer, conditions } = check({ certificateStatus: 'none', maxSpeedKmh: 45, category });
    expect([answer.code, answer.ruleIds, conditions.permitted]).toEqual(['notVmp', ['never'], []]);
  },
);

test('infractions of failed rules come first, and those of passed ones are left out', () => {
  const order = (changes) => check(changes).infractions.map(({ infraction }) => infraction.id);
  expect(order({ brakes: 1 })).toEqual(['no-brakes', 'on-pavement', 'no-stand']);
  expect(order({ maxSpeedKmh: 30 })).toEqual(['too-fast']);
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

test('failed requirements come first, then unknown ones', () => {
  const results = check({ hasBell: false, massKg: null }).requirements.map(({ result }) => result);
  expect(results.slice(0, 3)).toEqual(['fail', 'unknown', 'pass']);
});

test.each(['2027-01-07', '2027-01-23'])(
  'content with no deadline asserts no allowance or fine on %s',
  (day) => {
    const { answer, infractions, insurance, steps } = check({ certificateStatus: 'none' }, day);
    expect(answer).toMatchObject({ code: 'undated', fines: [], comingFine: null });
    expect(infractions.filter(({ standing }) => standing)).toEqual([]);
    expect([insurance, steps]).toEqual([{ kind: 'either', isNearLimit: false }, []]);
  },
);

describe('a rule from a later version', () => {
  const checkWith = (changes) => check({}, '2027-01-07', [madeUpRule({ id: 'new', value: 10, ...changes })]);
  const inOneTown = { appliesTo: { municipalities: ['08019'] } };

  test.each([
    ['condition', inOneTown],
    ['condition and no field', { ...inOneTown, field: null, operator: null, value: null }],
    ['condition on the certificate', { ...inOneTown, field: 'certificateStatus', operator: null }],
    ['operator', { operator: 'between' }],
    ['kind', { kind: 'advice' }],
    ['field', { field: 'widthMm' }],
    ['field that every object has', { field: 'constructor' }],
  ])('with an unknown %s is untested, and keeps the state from pass', (_name, changes) => {
    const { state, answer, requirements } = checkWith(changes);
    expect([state, answer.code]).toEqual(['unknown', 'certified']);
    expect(requirements[0]).toMatchObject({ rule: { id: 'new' }, caveat: 'unsupported' });
  });

  test.each(['permitted', 'prohibited', 'restriction'])('of kind %s is listed apart', (kind) => {
    const { state, conditions } = checkWith({ kind, field: null, operator: null, ...inOneTown });
    const { unsupported, ...others } = conditions;
    expect([state, ids(unsupported)]).toEqual(['pass', ['new']]);
    expect(ids(Object.values(others).flat())).not.toContain('new');
  });

  test.each([
    { appliesTo: { categories: ['B'] } },
    { effectiveFrom: '2028-01-01' },
    { effectiveUntil: '2026-01-01' },
  ])('is skipped when %j rules it out', (changes) =>
    expect(checkWith({ operator: 'between', ...changes }).state).toBe('pass'),
  );
});

test('ten times the rules take ten times the work, not a hundred', () => {
  function readsOf(count) {
    const ordinary = { appliesTo: { categories: ['A'] } };
    const failing = Array.from({ length: count }, (_, n) => limit(`r${n}`, 'powerW', 'lte', 1, ordinary));
    const content = contentWith({ category: null }, failing);
    let reads = 0;
    const counted = (row) => new Proxy(row, { get: (target, key) => ++reads && target[key] });
    const infractions = failing.map(({ id }) => counted(fine(id, id)));
    assess(
      { vehicleId: 'q9001' },
      { ...content, rules: content.rules.map(counted), infractions },
      '2027-01-07',
    );
    return reads;
  }
  expect(readsOf(5000)).toBeLessThanOrEqual(10 * readsOf(500));
});
