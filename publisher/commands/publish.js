import { diffContent } from '../../domain/bundle/diff.js';
import { bundleObjectName } from '../../domain/bundle/format.js';
import { isCertified } from '../../domain/catalog.js';
import { openBucket } from '../bucket.js';
import { compileContent } from '../compile.js';
import { describeDifference } from '../difference.js';
import { describeCounts, sha256, unpackBundle } from '../release.js';
import { confirm, counted, EditorError, progress } from '../terminal.js';
import { readLiveManifest, releaseVersion, sameContent, usableBundle } from '../versions.js';

const MANY_VEHICLES = 10;
const LARGE_SHARE = 0.1;

/** The live version (0 before the first), and its bundle unless phones cannot use it. */
async function readLive(bucket) {
  progress(`Reading what is live at ${bucket.url}…`);
  const manifest = await readLiveManifest(bucket);
  if (!manifest) return { version: 0, bundle: null };
  const body = await bucket.read(bundleObjectName(manifest.version));
  const isDamaged = body && manifest.sha256 && manifest.sha256 !== sha256(body);
  return { version: manifest.version, bundle: isDamaged ? null : usableBundle(body) };
}

function countUncertified(before, after) {
  const certified = new Set(before.vehicles.filter(isCertified).map(({ id }) => id));
  return after.vehicles.filter((vehicle) => certified.has(vehicle.id) && !isCertified(vehicle)).length;
}

/** What publishing would change, and the question to ask first if that is drastic. */
function review(live, content) {
  if (live.version === 0) return { summary: `First version: ${describeCounts(content)}.` };
  if (!live.bundle) {
    return {
      summary: `Live version ${live.version} is missing or damaged. New content: ${describeCounts(content)}.`,
      question: 'Publish without seeing the difference?',
    };
  }
  const difference = diffContent(live.bundle, content);
  const lost = difference.vehicles.removed.length + countUncertified(live.bundle, content);
  const isMany = lost >= MANY_VEHICLES || lost > live.bundle.vehicles.length * LARGE_SHARE;
  return {
    summary: `Difference from live version ${live.version}:\n${describeDifference(difference, live.bundle, content)}`,
    question:
      isMany && `${counted(lost, 'vehicle')} will be removed or no longer show as certified. Publish?`,
  };
}

async function uploadPhotos(bucket, photos, live) {
  const stored = new Set(live.bundle?.vehicles.map(({ photoUrl }) => photoUrl));
  const pending = photos.filter(({ name }) => !stored.has(name));
  for (const [index, { name, body }] of pending.entries()) {
    progress(`Uploading ${name} (${index + 1} of ${pending.length})…`);
    await bucket.create(name, body, 'image/jpeg');
  }
}

async function publishContent(bucket, { content, photos = [] }, options) {
  const live = await readLive(bucket);
  if (sameContent(live.bundle, content)) return `Nothing changed: version ${live.version} stays live.`;

  const { summary, question } = review(live, content);
  console.log(summary);
  if (options.dryRun) return 'Dry run: nothing was published.';
  if (question && !(await confirm(question, options))) throw new EditorError('Nothing was published.');

  await uploadPhotos(bucket, photos, live);
  return `Version ${await releaseVersion(bucket, content, live.version)} is live.`;
}

export const publish = (options) => publishContent(openBucket(), compileContent(options.content), options);

export async function rollback(version, options) {
  const bucket = openBucket();
  const name = bundleObjectName(version);
  const body = await bucket.read(name);
  if (!body) throw new EditorError(`There is no version ${version} at ${bucket.url}.`);
  const outcome = await publishContent(bucket, { content: unpackBundle(name, body) }, options);
  return `${outcome}\nThe content folder is as it was: correct it before you next publish.`;
}
