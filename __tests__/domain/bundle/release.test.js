import * as fc from 'fast-check';
import { createHash, generateKeyPairSync, sign } from 'node:crypto';

import { verifyManifest, verifyRelease } from '../../../domain/bundle/release.js';
import { parsePublicKeys } from '../../../domain/bundle/signature.js';
import { madeUpBundle } from '../../support/madeUpContent.js';

const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

// Signed by Node's own Ed25519, over the text that the docs give. Released apps depend on both.
const pair = generateKeyPairSync('ed25519');
const KEY = Buffer.from(pair.publicKey.export({ format: 'jwk' }).x, 'base64url').toString('hex');
const body = Buffer.from(JSON.stringify(madeUpBundle()));
const sha256 = hashOf(body);
const signedText = `["rodavia-release",1,"2026-12-01T09:00:00Z",${body.length},"${sha256}","abc","bundle-1.json",1]`;
const manifest = {
  signature: sign(null, Buffer.from(signedText), pair.privateKey).toString('hex'),
  version: 1,
  publishedAt: '2026-12-01T09:00:00Z',
  etag: 'abc',
  url: 'bundle-1.json',
  sha256,
  bytes: body.length,
  schemaVersion: 1,
};

test('a release signed as documented is accepted', async () => {
  const release = await verifyRelease({ manifest, body, sha256 }, { publicKeys: [KEY] });
  expect(release).toMatchObject({ manifest, bundle: madeUpBundle() });
});

test('any other value in any field of the manifest is refused', () => {
  const property = fc.property(fc.constantFrom(...Object.keys(manifest)), fc.jsonValue(), (field, value) => {
    fc.pre(value !== manifest[field]);
    expect(verifyManifest({ ...manifest, [field]: value }, [KEY]).fault).toMatch(/^(forged|unsigned)$/);
  });
  fc.assert(property, { seed: 10, numRuns: 200 });
});

test('any changed byte of the bundle is refused', async () => {
  const property = fc.asyncProperty(fc.nat(body.length - 1), async (position) => {
    const altered = Buffer.from(body);
    altered[position] ^= 1;
    const release = { manifest, body: altered, sha256: hashOf(altered) };
    expect(await verifyRelease(release, { publicKeys: [KEY] })).toEqual({ fault: 'damaged' });
  });
  await fc.assert(property, { seed: 10, numRuns: 30 });
});

test('any JSON in place of a manifest is a fault, never an exception', () => {
  const property = fc.property(fc.jsonValue(), fc.subarray([KEY]), (data, keys) => {
    expect(verifyManifest(data, keys)).toEqual({ fault: expect.any(String) });
  });
  fc.assert(property, { seed: 10, numRuns: 300 });
});

test.each([
  ['unset', undefined, []],
  ['blank', ' ', []],
  ['a list with spaces and a last comma', ` ${KEY} , ${KEY},`, [KEY, KEY]],
  ['in capitals', KEY.toUpperCase(), [KEY]],
  ['a comma', ',', null],
  ['in quotes', `"${KEY}"`, null],
  ['zeros, which would accept any signature', '0'.repeat(64), null],
  ['no point of the curve', 'f'.repeat(64), null],
])('a key setting that is %s', (_kind, setting, keys) => {
  expect(parsePublicKeys(setting)).toEqual(keys);
});
