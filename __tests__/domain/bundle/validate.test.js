import * as fc from 'fast-check';

import { REQUIRED_TABLES } from '../../../domain/bundle/format.js';
import { validateBundle, validationSteps } from '../../../domain/bundle/validate.js';
import { madeUpBundle, madeUpMunicipality, madeUpVehicle } from '../../support/madeUpContent.js';

function withFirstRow(table, changes) {
  const data = madeUpBundle();
  Object.assign(data[table][0], changes);
  return data;
}

function expectOneProblem(data, code, table, row, field) {
  const problem = { code, table, row, field, detail: expect.stringMatching(/\w/) };
  expect(validateBundle(data)).toEqual({ bundle: null, problems: [problem] });
}

test('absent fields become null or empty, and unknown ones are dropped', () => {
  const { bundle, problems } = validateBundle({ ...withFirstRow('vehicles', { colour: 'red' }), extra: 1 });
  expect(problems).toEqual([]);
  expect(bundle.vehicles[0]).toMatchObject({ version: null, aliases: [], selfBalancing: null });
  expect(bundle.vehicles[0]).not.toHaveProperty('colour');
  expect(bundle).not.toHaveProperty('extra');
});

test.each([
  ['vehicles', 'id', ''],
  ['vehicles', 'certificateStatus', 'Valid'],
  ['vehicles', 'massKg', -1],
  ['vehicles', 'massKg', '14,5'],
  ['vehicles', 'brakes', 1.5],
  ['vehicles', 'hasBell', 1],
  ['vehicles', 'verifiedAt', '22/09/2026'],
  ['vehicles', 'verifiedAt', '2026-02-29'],
  ['vehicles', 'verifiedAt', '2026-04-31'],
  ['vehicles', 'verifiedAt', '2026-13-01'],
  ['vehicles', 'verifiedAt', '2026-01-00'],
  ['vehicles', 'updatedAt', '2026-02-30T00:00:00Z'],
  ['vehicles', 'updatedAt', '2026-09-22T00:00:00'],
  ['news', 'publishedAt', '2026-09-22 00:00:00+01'],
  ['rules', 'value', Infinity],
  ['rules', 'operator', 7],
  ['municipalities', 'ineCode', '8019'],
  ['municipalities', 'ineCode', 28079],
])('%s.%s cannot be %p', (table, field, value) => {
  expectOneProblem(withFirstRow(table, { [field]: value }), 'invalid', table, 0, field);
});

test.each([
  ['vehicles', { verifiedAt: '2028-02-29', updatedAt: '2026-09-22T10:00:00.123456+02:00' }],
  ['rules', { field: 'certificateStatus', operator: null, value: null }],
  ['rules', { field: null, operator: null, value: null }],
  ['rules', { field: 'handlebarHeightMm', operator: 'gte', value: 0 }],
  ['rules', { field: 'hasBell', operator: 'true', value: null }],
  ['rules', { field: 'selfBalancing', operator: 'eq', value: false }],
  ['rules', { effectiveFrom: '2027-01-22', effectiveUntil: '2027-01-22' }],
])('%s may hold %j', (table, changes) => {
  expect(validateBundle(withFirstRow(table, changes)).bundle[table][0]).toMatchObject(changes);
});

test.each([
  [{ field: null }, 'field'],
  [{ value: null }, 'value'],
  [{ value: true }, 'value'],
  [{ operator: 'eq', value: null }, 'value'],
  [{ effectiveUntil: '2021-01-01' }, 'effectiveUntil'],
])('a speed rule changed by %j is incoherent', (changes, field) => {
  expectOneProblem(withFirstRow('rules', changes), 'incoherent', 'rules', 0, field);
});

test('a nested field is named by its path', () => {
  const data = withFirstRow('vehicles', { aliases: [{ name: 'Brisa' }] });
  expectOneProblem(data, 'invalid', 'vehicles', 0, 'aliases.0.confirmed');
});

test.each(REQUIRED_TABLES)('a repeated id in %s is reported on the later row', (table) => {
  const data = madeUpBundle();
  data[table].splice(1, 0, { ...data[table][0], certificateNo: null });
  expectOneProblem(data, 'duplicate', table, 1, table === 'municipalities' ? 'ineCode' : 'id');
});

test('certificate numbers are unique however they are spelled, but many vehicles may have none', () => {
  const numbers = ['Q9001', null, null, 'q-9001'];
  const vehicles = numbers.map((certificateNo, id) => madeUpVehicle({ id: `${id}`, certificateNo }));
  expectOneProblem(madeUpBundle({ vehicles }), 'duplicate', 'vehicles', 3, 'certificateNo');
});

test('an infraction cites only rules that exist', () => {
  const data = withFirstRow('infractions', { relatedRuleIds: ['speed', 'gone'] });
  expectOneProblem(data, 'dangling', 'infractions', 0, 'relatedRuleIds');
});

test('only the catalog and the rules cannot be empty', () => {
  const bare = madeUpBundle({ infractions: [], municipalities: [], news: [] });
  expectOneProblem({ ...bare, vehicles: [] }, 'empty', 'vehicles', null, null);
  expectOneProblem({ ...bare, rules: [] }, 'empty', 'rules', null, null);
});

test('faults outside any row are located too', () => {
  expectOneProblem(null, 'invalid', null, null, null);
  expectOneProblem(madeUpBundle({ version: 0 }), 'invalid', null, null, 'version');
  expectOneProblem(madeUpBundle({ news: {} }), 'invalid', 'news', null, null);
  expectOneProblem(madeUpBundle({ news: [null] }), 'invalid', 'news', 0, null);
});

test('only a verified municipality keeps its text', () => {
  const text = {
    localRules: 'Helmet',
    sourceRef: 'By-law',
    verifiedAt: '2026-01-01',
    translations: { es: { localRules: 'Casco' } },
  };
  const validated = (verified) =>
    validateBundle(withFirstRow('municipalities', { ...text, verified })).bundle.municipalities[0];
  expect(validated(true)).toMatchObject(text);
  expect(validated(false)).toMatchObject(madeUpMunicipality({ translations: null }));
  expect(validated(undefined)).toEqual(validated(false));
});

test('a large bundle is checked in many steps', () => {
  const municipalities = Array.from({ length: 3000 }, (_row, index) =>
    madeUpMunicipality({ ineCode: `${10_000 + index}` }),
  );
  const shares = [...validationSteps(madeUpBundle({ municipalities }))].map(({ progress }) => progress);
  const strides = [...shares, 1].map((share, index) => share - (shares[index - 1] ?? 0));
  expect(Math.min(...strides)).toBeGreaterThan(0);
  expect(Math.max(...strides)).toBeLessThan(0.1);
});

test('any value in any field gives problems, or a bundle that validates to itself; the input is untouched', () => {
  const complete = validateBundle(madeUpBundle()).bundle;
  const places = REQUIRED_TABLES.flatMap((table) =>
    Object.keys(complete[table][0]).map((field) => [table, field]),
  );
  const property = fc.property(fc.constantFrom(...places), fc.jsonValue(), ([table, field], value) => {
    const data = withFirstRow(table, { [field]: value });
    const before = JSON.stringify(data);
    const { bundle, problems } = validateBundle(data);
    expect(bundle === null).toBe(problems.length > 0);
    expect(validateBundle(bundle).bundle).toEqual(bundle);
    expect(JSON.stringify(data)).toBe(before);
  });
  fc.assert(property, { seed: 4, numRuns: 1500 });
});
