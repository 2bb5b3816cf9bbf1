import { MANIFEST_OBJECT, MAX_BUNDLE_BYTES, SCHEMA_VERSION } from '../../domain/bundle/format.js';
import { updateNow } from '../../stores/updateStore.js';
import { madeUpInfraction, madeUpMunicipality, madeUpRule, madeUpVehicle } from '../support/madeUpContent.js';
import { sqliteHooks } from '../support/nativeSqlite.js';
import { startTestProject } from '../support/testProject.js';
import { NEW, OLD, setUpUpdateScenario, status } from '../support/updateScenario.js';

const scenario = setUpUpdateScenario();

const manyTowns = Array.from({ length: 900 }, (_town, index) =>
  madeUpMunicipality({ ineCode: `${10_000 + index}` }),
);
const namelessTown = madeUpMunicipality({ name: null });

test.each([
  ['an invalid row', { vehicles: [madeUpVehicle({ maxSpeedKmh: '25' })] }],
  ['an invalid row before many good ones', { municipalities: [namelessTown, ...manyTowns] }],
  ['an invalid row after many good ones', { municipalities: [...manyTowns, namelessTown] }],
  ['a duplicate id', { vehicles: [madeUpVehicle(), madeUpVehicle({ certificateNo: 'Q9005' })] }],
  ['a duplicate certificate', { vehicles: [madeUpVehicle(), madeUpVehicle({ id: 'twin' })] }],
  ['a dangling reference', { infractions: [madeUpInfraction({ relatedRuleIds: ['gone'] })] }],
  ['an installed row, twice', { vehicles: [OLD.vehicles[0], OLD.vehicles[0]] }],
  ["an installed row's id", { vehicles: [...OLD.vehicles, madeUpVehicle({ certificateNo: null })] }],
  ['no rule for an installed infraction', { rules: [OLD.rules[1]], infractions: OLD.infractions }],
  ['an incoherent rule', { rules: [madeUpRule({ value: null })] }],
  ['an empty catalog', { vehicles: [] }],
  ['no rules', { rules: [], infractions: [] }],
  ['a missing table', { municipalities: undefined }],
])('a bundle with %s is refused before anything is written', async (_fault, changes) => {
  await scenario.project.publish({ ...NEW, ...changes });
  sqliteHooks.beforeStatement = jest.fn();
  await updateNow();
  expect(sqliteHooks.beforeStatement.mock.calls).toEqual(Array(2).fill([expect.stringMatching(/^SELECT/)]));
  await scenario.expectHarmless({ code: 'invalid' });
});

test.each([
  ['version', { version: 7 }, 'invalid'],
  ['version, as an old bundle is named', { url: 'bundle-5.json', bytes: null, sha256: null }, 'invalid'],
  ['hash', { sha256: '0'.repeat(64) }, 'damaged'],
  ['size', { bytes: 100_000 }, 'damaged'],
])('the manifest and the bundle disagree on the %s', async (_field, manifestChanges, code) => {
  await scenario.project.publish(NEW, manifestChanges);
  await updateNow();
  await scenario.expectHarmless({ code });
});

test.each([
  ['announces too many bytes', { bytes: MAX_BUNDLE_BYTES + 1 }, 'tooLarge'],
  ['has a later schema', { schemaVersion: SCHEMA_VERSION + 1 }, 'appTooOld'],
  ['has a later schema and another shape', { schemaVersion: SCHEMA_VERSION + 1, url: [] }, 'appTooOld'],
  ['has its version as text', { version: '6' }, 'invalid'],
  ['names no object', { url: 'bundles/..' }, 'invalid'],
])('a manifest that %s costs no download', async (_fault, manifestChanges, code) => {
  await scenario.project.publish(NEW, manifestChanges);
  await updateNow();
  expect(scenario.bundleRequests()).toEqual([]);
  await scenario.expectHarmless({ code });
});

test('a manifest that is just null is invalid', async () => {
  await scenario.project.put(MANIFEST_OBJECT, 'null');
  await updateNow();
  await scenario.expectHarmless({ code: 'invalid' });
});

test.each([
  ['an older', OLD.version - 1, null, { code: 'replayed' }],
  ['the installed', OLD.version, 'upToDate', null],
])('%s version is not downloaded', async (_age, version, outcome, failure) => {
  await scenario.project.publish({ ...NEW, version });
  await updateNow();
  expect(status().outcome).toBe(outcome);
  expect(scenario.bundleRequests()).toEqual([]);
  await scenario.expectHarmless(failure);
});

test.each(['/storage/v1/object/public/content/bundle-6.json', '/files/bundle-6.json?from=a/b'])(
  'a url on another host (%s) only names the object',
  async (path) => {
    const elsewhere = await startTestProject();
    await scenario.project.publish(NEW, { url: elsewhere.url + path });
    await updateNow();
    await elsewhere.stop();
    expect(elsewhere.requests).toEqual([]);
    await scenario.expectWhollyNew();
  },
);

test('a hand-written manifest of four fields loads, even with byte-order marks', async () => {
  const { version, publishedAt } = NEW;
  const url = `${scenario.project.url}/storage/v1/object/public/content/bundle-6.json`;
  const saveAsNotepad = (name, data) =>
    scenario.project.put(name, `\ufeff${JSON.stringify(data, null, 2)}\r\n`);
  await saveAsNotepad(MANIFEST_OBJECT, { version, publishedAt, etag: 'abc123', url });
  await saveAsNotepad('bundle-6.json', NEW);
  await updateNow();
  await scenario.expectWhollyNew();
});

test('a bundle in a Windows encoding is refused, not shown with broken accents', async () => {
  await scenario.project.publish(NEW, { bytes: null, sha256: null });
  await scenario.project.put('bundle-6.json', Buffer.from(JSON.stringify(NEW), 'latin1'));
  await updateNow();
  await scenario.expectHarmless({ code: 'damaged' });
});
