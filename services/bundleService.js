import { randomUUID } from 'expo-crypto';

import { replaceContent } from '../db/contentReplace.js';
import { MANIFEST_OBJECT, MAX_BUNDLE_BYTES, MAX_MANIFEST_BYTES } from '../domain/bundle/format.js';
import { bundlePath } from '../domain/bundle/objectPath.js';
import { UpdateError } from './bundleFailure.js';
import { readBundle, readManifest } from './bundleReader.js';
import { downloadObject } from './bundleStorage.js';

export async function fetchManifest() {
  const bytes = await downloadObject(MANIFEST_OBJECT, {
    cacheNonce: randomUUID(),
    maxBytes: MAX_MANIFEST_BYTES,
  });
  if (!bytes) throw new UpdateError('damaged');
  return readManifest(bytes);
}

/** The bytes of the manifest's bundle. Caches may serve them, unless `skipCaches` says that one is suspect. */
export async function fetchBundle(manifest, { skipCaches }, report) {
  const { url, etag, bytes: announced } = manifest;
  const path = bundlePath(url);
  if (!path) throw new UpdateError('invalid');
  if (announced > MAX_BUNDLE_BYTES) throw new UpdateError('tooLarge');

  const onReceived = (length) => report('downloading', announced ? length / announced : null);
  onReceived(0);
  const bytes = await downloadObject(path, {
    cacheNonce: skipCaches ? randomUUID() : etag,
    maxBytes: announced ?? MAX_BUNDLE_BYTES,
    onReceived,
  });
  if (!bytes) throw new UpdateError(announced === null ? 'tooLarge' : 'damaged');
  return bytes;
}

/** From received bytes to commit. The database is not touched until every check has passed. */
export async function installBundle(bytes, manifest, report) {
  report('verifying', 0);
  const bundle = await readBundle(bytes, manifest, (progress) => report('verifying', progress));
  report('applying', 0);
  const receipt = { etag: manifest.etag, downloadedAt: new Date().toISOString() };
  await replaceContent(bundle, receipt, (progress) => report('applying', progress));
}
