import { bundleObjectName, CONTENT_TABLES, MANIFEST_OBJECT } from '../domain/bundle/format.js';
import { acceptedBundle, readManifest, readRelease, recordName, storedVersions } from './history.js';
import { packRelease } from './release.js';
import { signManifest } from './signing.js';
import { EditorError, progress } from './terminal.js';

const JSON_TYPE = 'application/json';
const DAY_MS = 86_400_000;

/** The same rows in the same order, since the app shows them in the bundle's order. */
export const sameContent = (left, right) =>
  CONTENT_TABLES.every((table) => JSON.stringify(left?.[table]) === JSON.stringify(right[table]));

const anotherEditor = () =>
  new EditorError(
    'Another editor is publishing, so your content is not live. Get their changes, then run the command again.',
  );

/** The release that an interrupted run uploaded in the last day, if it is exactly this content. */
async function unfinishedRelease(bucket, version, content) {
  const { body, bundle } = await readRelease(bucket, version);
  const age = Date.now() - Date.parse(bundle?.publishedAt);
  if (!(age >= 0 && age < DAY_MS)) return null;
  const release = packRelease({ ...content, version, publishedAt: bundle.publishedAt });
  return release.body.equals(body) ? release : null;
}

/** Stores the content above every other version. Uploads never overwrite, so no version gets two contents. */
async function storeBundle(bucket, content, liveVersion) {
  const [highest = 0] = (await storedVersions(bucket)).uploaded;
  const unfinished = highest > liveVersion && (await unfinishedRelease(bucket, highest, content));
  if (unfinished) return unfinished;

  const version = Math.max(highest, liveVersion) + 1;
  const release = packRelease({ ...content, version, publishedAt: new Date().toISOString() });
  progress(`Uploading ${release.manifest.url}…`);
  if (!(await bucket.create(release.manifest.url, release.body, JSON_TYPE))) throw anotherEditor();
  return release;
}

/** Notes that a manifest has been live. If that fails, the release stands and the next publication notes it. */
export const recordRelease = (bucket, manifest) =>
  bucket
    .create(recordName(manifest.version), JSON.stringify(manifest), JSON_TYPE)
    .catch((error) => progress(`warning: ${error.message}`));

/** Makes the content live in place of `live`, and gives its manifest. Phones see only the manifest's change. */
export async function releaseVersion({ bucket, signer }, content, live) {
  const stored = await storeBundle(bucket, content, live.version);
  const manifest = signManifest(stored.manifest, signer.privateKey);
  const { version, url } = manifest;
  const isOvertaken = async () => Boolean(await bucket.read(bundleObjectName(version + 1)));

  progress(`Reading ${url} back…`);
  if (!(await acceptedBundle(manifest, await bucket.read(url), signer.publicKeys))) {
    throw new EditorError(`${url} came back damaged, so it was not made live. Run the command again.`);
  }

  const current = await readManifest(bucket);
  if (current?.sha256 === manifest.sha256 && current.signature === (manifest.signature ?? null))
    return manifest;
  if ((current?.version ?? 0) !== live.announced || (await isOvertaken())) throw anotherEditor();
  progress(`Writing ${MANIFEST_OBJECT}…`);
  await bucket.replace(MANIFEST_OBJECT, JSON.stringify(manifest), JSON_TYPE);
  await recordRelease(bucket, manifest);
  if (!(await isOvertaken())) return manifest;

  // Storage has no conditional write, so this manifest may have replaced a higher one that phones now hold.
  progress('Another editor published at the same moment. Publishing again above their version; tell them.');
  return releaseVersion({ bucket, signer }, content, { version, announced: version });
}
