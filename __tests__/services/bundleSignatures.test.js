import { loadContent } from '../../db/content.js';
import { LOCAL_KEYS } from '../../dev/localKeys.js';
import { MANIFEST_OBJECT } from '../../domain/bundle/format.js';
import { makeKeyPair, signManifest } from '../../publisher/signing.js';
import { updateNow } from '../../stores/updateStore.js';
import { NEW, OLD, reinstall, setUpUpdateScenario, status } from '../support/updateScenario.js';

const OUR_KEY = LOCAL_KEYS.EXPO_PUBLIC_CONTENT_PUBLIC_KEYS;
const otherPair = makeKeyPair();
const scenario = setUpUpdateScenario({ publicKeys: OUR_KEY });

const buildAppWith = (keys) => Object.assign(process.env, { EXPO_PUBLIC_CONTENT_PUBLIC_KEYS: keys });
const putLive = (manifest) => scenario.project.put(MANIFEST_OBJECT, JSON.stringify(manifest));

async function expectRefused(failure) {
  const { lastCheckAt } = status();
  await updateNow();
  expect(scenario.bundleRequests()).toEqual([]);
  expect(status().lastCheckAt).toBe(lastCheckAt);
  await scenario.expectHarmless(failure);
}

let manifest;
beforeEach(async () => {
  manifest = await scenario.project.publish(NEW);
});

test.each([
  ['no signature', { signature: undefined }],
  ["only the spec's fields", { signature: undefined, sha256: undefined, bytes: undefined }],
  ['no signature, and the installed version', { signature: undefined, version: OLD.version }],
])('a manifest with %s is refused as unsigned', async (_fault, changes) => {
  await putLive({ ...manifest, ...changes });
  await expectRefused({ code: 'unsigned' });
});

test('a good signature over no hash vouches for nothing', async () => {
  await scenario.project.publish(NEW, { sha256: undefined });
  await expectRefused({ code: 'unsigned' });
});

test.each([
  { version: 7 },
  { publishedAt: '2062-12-15T09:00:00Z' },
  { bytes: 100 },
  { sha256: 'a'.repeat(64) },
  { url: 'bundle-5.json' },
  { schemaVersion: 2 },
  { signature: '0'.repeat(128) },
  { signature: 'trust me' },
])('a manifest altered by %j is refused as forged', async (changes) => {
  await putLive({ ...manifest, ...changes });
  await expectRefused({ code: 'forged' });
});

test("a manifest signed with someone else's key is refused as forged", async () => {
  await putLive(signManifest(manifest, otherPair.privateKey));
  await expectRefused({ code: 'forged' });
});

test('a bundle swapped under a good manifest is refused', async () => {
  await scenario.project.put(manifest.url, JSON.stringify(NEW).replace('"value":25', '"value":45'));
  await updateNow();
  await scenario.expectHarmless({ code: 'damaged' });
});

test('an earlier manifest, well signed, is refused and is no successful check', async () => {
  await scenario.project.publish({ ...NEW, version: OLD.version - 1 });
  await expectRefused({ code: 'replayed' });
});

test('a first launch takes no unsigned catalog either', async () => {
  await reinstall();
  await putLive({ ...manifest, signature: null });
  await updateNow();
  expect(status().failure).toEqual({ code: 'unsigned' });
  expect(await loadContent()).toBeNull();
});

test.each([
  ['old', LOCAL_KEYS.CONTENT_SIGNING_KEY],
  ['new', otherPair.privateKey],
])('while a key is being replaced, the %s one is accepted', async (_which, privateKey) => {
  buildAppWith(`${OUR_KEY}, ${otherPair.publicKey}`);
  await putLive(signManifest(manifest, privateKey));
  await updateNow();
  await scenario.expectWhollyNew();
});

test.each([
  ['cut short', OUR_KEY.slice(1)],
  ['only a comma', ','],
  ['a private key', otherPair.privateKey],
  ['a good key and a bad one', `${OUR_KEY},soon`],
])('a key setting that is %s stops updates', async (_fault, setting) => {
  buildAppWith(setting);
  await expectRefused({ code: 'settings', settings: ['EXPO_PUBLIC_CONTENT_PUBLIC_KEYS'] });
});

test('an app built with no key takes an unsigned manifest', async () => {
  buildAppWith('');
  await putLive({ ...manifest, signature: undefined });
  await updateNow();
  await scenario.expectWhollyNew();
});
