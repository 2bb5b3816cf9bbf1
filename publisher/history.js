// What the bucket holds: bundle-N.json for every upload, and manifest-N.json for each one that went live.
import { bundleObjectName, MANIFEST_OBJECT } from '../domain/bundle/format.js';
import { bundlePath } from '../domain/bundle/objectPath.js';
import { parseJson, verifyManifest, verifyRelease } from '../domain/bundle/release.js';
import { manifestFor, sha256 } from './release.js';
import { EditorError, progress } from './terminal.js';

/**
 * @typedef {object} StoredRelease
 * @property {number} version
 * @property {object | null} manifest The one that announces or announced it, if it is still there.
 * @property {Buffer | null} body
 * @property {object | null} bundle Null if it is missing, or the app would refuse it.
 */

export const recordName = (version) => `manifest-${version}.json`;

/** The versions with a bundle, and those on record as having been live. Highest first. */
export async function storedVersions(bucket) {
  const names = await bucket.list();
  const numbered = (pattern) =>
    names
      .map((name) => Number(pattern.exec(name)?.[1]))
      .filter(Number.isSafeInteger)
      .sort((left, right) => right - left);
  return {
    uploaded: numbered(/^bundle-([1-9]\d*)\.json$/),
    recorded: numbered(/^manifest-([1-9]\d*)\.json$/),
  };
}

export async function readManifest(bucket, name = MANIFEST_OBJECT) {
  const body = await bucket.read(name);
  if (!body) return null;
  const { manifest, fault } = verifyManifest(await parseJson(body), []);
  if (fault === 'appTooOld') {
    throw new EditorError('The live content was published by a newer tool. Update this checkout first.');
  }
  if (fault) {
    throw new EditorError(
      `${name} at ${bucket.url} is not a manifest. Delete it from the bucket and run again.`,
    );
  }
  return manifest;
}

/** The app's own verdict on stored bytes: the bundle, or null. */
export async function acceptedBundle(manifest, body, publicKeys) {
  const verdict = body && (await verifyRelease({ manifest, body, sha256: sha256(body) }, { publicKeys }));
  return verdict?.bundle ?? null;
}

/** @returns {Promise<StoredRelease>} Its signature is not checked. */
export async function readRelease(bucket, version, knownManifest) {
  const manifest = knownManifest ?? (await readManifest(bucket, recordName(version)));
  const body = await bucket.read((manifest && bundlePath(manifest.url)) ?? bundleObjectName(version));
  if (!body) return { version, manifest, body, bundle: null };
  const announced = manifest ?? manifestFor({ version, publishedAt: new Date().toISOString() }, body);
  return { version, manifest, body, bundle: await acceptedBundle(announced, body, []) };
}

/**
 * The newest release that phones may hold (version 0 before the first), with `storedVersions`. `announced` is the
 * version in manifest.json, which is lower if that file was deleted or an older one put in its place.
 * @returns {Promise<StoredRelease & { announced: number, wasSigned: boolean, uploaded: number[], recorded: number[] }>}
 */
export async function readLive(bucket) {
  progress(`Reading what is live at ${bucket.url}…`);
  // Listed first, so that a colleague's publication in between cannot pass for a lost manifest.
  const stored = await storedVersions(bucket);
  const manifest = await readManifest(bucket);
  const announced = manifest?.version ?? 0;
  const [lastRecorded = 0] = stored.recorded;
  const version = Math.max(lastRecorded, manifest ? announced : (stored.uploaded[0] ?? 0));
  const release =
    version === 0
      ? { version, manifest, body: null, bundle: null }
      : await readRelease(bucket, version, version === announced ? manifest : null);
  const signature =
    release.manifest?.signature ??
    (lastRecorded > 0 && (await readManifest(bucket, recordName(lastRecorded)))?.signature);
  return { ...release, ...stored, announced, wasSigned: Boolean(signature) };
}
