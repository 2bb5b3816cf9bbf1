import * as v from 'valibot';

import {
  bundleObjectName,
  CONTENT_TABLES,
  MANIFEST_OBJECT,
  SCHEMA_VERSION,
} from '../domain/bundle/format.js';
import { manifestSchema } from '../domain/bundle/manifest.js';
import { packRelease, parseJson, unpackBundle } from './release.js';
import { EditorError, progress } from './terminal.js';

const JSON_TYPE = 'application/json';

/** The same rows in the same order, since the app shows them in the bundle's order. */
export const sameContent = (left, right) =>
  CONTENT_TABLES.every((table) => JSON.stringify(left?.[table]) === JSON.stringify(right[table]));

/** The live manifest, or null before the first publication. */
export async function readLiveManifest(bucket) {
  const body = await bucket.read(MANIFEST_OBJECT);
  if (!body) return null;
  const name = `${MANIFEST_OBJECT} at ${bucket.url}`;
  const { success, output } = v.safeParse(manifestSchema, parseJson(name, body));
  if (!success) throw new EditorError(`${name} is not a manifest. Delete it from the bucket and run again.`);
  if (output.schemaVersion > SCHEMA_VERSION) {
    throw new EditorError('The live content was published by a newer tool. Update this checkout first.');
  }
  return output;
}

/** A stored bundle, or null if it is missing or the app would refuse it. */
export function usableBundle(body) {
  try {
    return body && unpackBundle('The stored bundle', body);
  } catch (error) {
    if (error instanceof EditorError) return null;
    throw error;
  }
}

const anotherEditor = () =>
  new EditorError(
    'Another editor is publishing, so your content is not live. Get their changes, then run the command again.',
  );

/**
 * Stores the content under the next free version. Uploads never overwrite, so a version is never given two
 * contents: one left by an interrupted run is reused if it is this content, and passed over if not.
 */
async function storeBundle(bucket, content, liveVersion) {
  let version = liveVersion + 1;
  let leftover = null;
  for (let body; (body = await bucket.read(bundleObjectName(version))); version++) leftover = body;

  const unfinished = usableBundle(leftover);
  if (sameContent(unfinished, content)) return packRelease(unfinished);

  const release = packRelease({ ...content, version, publishedAt: new Date().toISOString() });
  progress(`Uploading ${release.manifest.url}…`);
  if (!(await bucket.create(release.manifest.url, release.body, JSON_TYPE))) throw anotherEditor();
  return release;
}

/** Makes the content live in place of `liveVersion`, and gives its version. Phones see only the last step. */
export async function releaseVersion(bucket, content, liveVersion) {
  const { body, manifest } = await storeBundle(bucket, content, liveVersion);
  const isOvertaken = async () => Boolean(await bucket.read(bundleObjectName(manifest.version + 1)));

  progress(`Reading ${manifest.url} back…`);
  if (!(await bucket.read(manifest.url))?.equals(body)) {
    throw new EditorError(
      `${manifest.url} came back damaged, so it was not made live. Run the command again.`,
    );
  }

  const current = await readLiveManifest(bucket);
  if (current?.sha256 === manifest.sha256) return manifest.version;
  if ((current?.version ?? 0) !== liveVersion || (await isOvertaken())) throw anotherEditor();
  progress(`Writing ${MANIFEST_OBJECT}…`);
  await bucket.replace(MANIFEST_OBJECT, JSON.stringify(manifest), JSON_TYPE);
  if (!(await isOvertaken())) return manifest.version;

  // Storage has no conditional write, so this manifest may have replaced a higher one that phones now hold.
  progress('Another editor published at the same moment. Publishing again above their version; tell them.');
  return releaseVersion(bucket, content, manifest.version);
}
