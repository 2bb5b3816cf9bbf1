import { createPublicKey, verify } from 'node:crypto';
import { parseEnv } from 'node:util';

import { verifyManifest } from '../../domain/bundle/release.js';
import { signedBytes } from '../../domain/bundle/signature.js';
import { makeKeyPair } from '../../publisher/signing.js';
import { done, refused, writtenVehicles } from '../support/editorDesk.js';
import { desk, expectLive, liveBundle, liveManifest, project, stored, writes } from './publishedProject.js';

const [first, second] = [makeKeyPair(), makeKeyPair()];

const setKeys = (privateKey, ...publicKeys) =>
  desk.write('.env', `CONTENT_SIGNING_KEY=${privateKey}\nEXPO_PUBLIC_CONTENT_PUBLIC_KEYS=${publicKeys}`);

const faultUnder = async ({ publicKey }) => verifyManifest(await liveManifest(), [publicKey]).fault;

it("signs with keygen's lines added to .env, in a way that Node's own Ed25519 verifies", async () => {
  const { stdout } = await desk.run('keygen');
  setKeys('');
  desk.write('.env', desk.read('.env') + stdout);
  const keys = parseEnv(stdout);
  const x = Buffer.from(keys.EXPO_PUBLIC_CONTENT_PUBLIC_KEYS, 'hex').toString('base64url');
  const publicKey = createPublicKey({ key: { kty: 'OKP', crv: 'Ed25519', x }, format: 'jwk' });

  const result = await desk.run('publish');
  await desk.build();

  for (const manifest of [await liveManifest(), JSON.parse(desk.read('out/manifest.json'))]) {
    expect(verify(null, signedBytes(manifest), publicKey, Buffer.from(manifest.signature, 'hex'))).toBe(true);
  }
  expect(result.stdout + result.stderr).not.toContain(keys.CONTENT_SIGNING_KEY.slice(-64));
  expect((await desk.run('keygen')).stdout).not.toBe(stdout);
});

it('republishes the same content once for each new key', async () => {
  setKeys(first.privateKey);
  expect(await desk.run('publish')).toMatchObject(done('The content is the same.\nVersion 2 is live.'));
  expect(await desk.run('publish')).toMatchObject(done('Nothing changed'));

  setKeys(second.privateKey, first.publicKey, second.publicKey);
  expect(await desk.run('publish')).toMatchObject(done(`Signing with a new key, ${second.publicKey}`));
  expect([await faultUnder(first), await faultUnder(second)]).toEqual(['forged', undefined]);
  await expectLive(3, 30);
});

it("asks before signing for an app that lacks the live version's key", async () => {
  setKeys(first.privateKey, first.publicKey);
  await desk.run('publish');
  setKeys(second.privateKey, second.publicKey);
  expect(await desk.run('publish')).toMatchObject(refused('would get no more content'));
  expect(await desk.run('publish', '--yes')).toMatchObject(done('Version 3 is live.'));
});

it('never goes back to unsigned releases, even once the manifest is deleted', async () => {
  setKeys(first.privateKey);
  desk.edit({ vehicles: writtenVehicles(31) });
  await desk.run('publish');
  setKeys('');
  desk.edit({ vehicles: writtenVehicles(32) });
  project.requests.length = 0;

  const outcome = refused('phones would refuse an unsigned one');
  expect(await desk.run('publish', '--yes', '--overwrite')).toMatchObject(outcome);
  expect(await desk.run('rollback', '1', '--yes')).toMatchObject(outcome);
  await project.bucket.remove(['manifest.json']);
  expect(await desk.run('publish', '--yes')).toMatchObject(outcome);
  expect(writes()).toEqual([]);
});

it.each([
  ['no key for an app that wants one', ['', first.publicKey], 'The app would refuse this release'],
  ["a key that is not the app's", [second.privateKey, first.publicKey], 'The app would refuse this release'],
  ['the public key as the private one', [first.publicKey], 'must be the private key'],
  ['the private key as the public one', [first.privateKey, first.privateKey], 'must be public keys'],
])('refuses %s before any request', async (_name, keys, words) => {
  setKeys(...keys);
  expect(await desk.run('publish')).toMatchObject(refused(words));
  expect(project.requests).toEqual([]);
});

it('signs a rollback, but not of a bundle that someone else has put in the bucket', async () => {
  setKeys(first.privateKey);
  await desk.run('publish');
  const genuine = await liveBundle();
  desk.edit({ vehicles: writtenVehicles(30).reverse() });
  await desk.run('publish');
  expect(await desk.run('rollback', '2')).toMatchObject(done('Version 4 is live.'));
  expect(await faultUnder(first)).toBeUndefined();

  const live = await stored('manifest.json');
  await project.publish({ ...genuine, version: 3, infractions: [] }, { signature: undefined });
  const forged = await stored('manifest.json');
  await project.put('manifest.json', live);
  expect(await desk.run('rollback', '3', '--yes')).toMatchObject(refused('altered since it was published'));
  await project.put('manifest-3.json', forged);
  expect(await desk.run('rollback', '3')).toMatchObject(refused('signed by none of your keys'));
  await expectLive(4, 30);
});
