// The steps that `publish` and `rollback` share.
import { MANIFEST_OBJECT } from '../domain/bundle/format.js';
import { isSignedBy } from '../domain/bundle/signature.js';
import { legalDay } from '../domain/check/legalDay.js';
import { openBucket } from './bucket.js';
import { describeDifference } from './difference.js';
import { describeLosses } from './losses.js';
import { describeOutdatedMentions } from './movedDates.js';
import { describeCounts, refuseLastVersion } from './release.js';
import { readProjectSettings, readSigner } from './settings.js';
import { publicKeyOf } from './signing.js';
import { confirm, EditorError, progress } from './terminal.js';
import { recordRelease, releaseVersion, sameContent } from './versions.js';

const MAX_CLOCK_ERROR_MS = 3_600_000;

/** The project that the settings name: its content bucket, and who signs for it. */
export const openProject = () => ({ bucket: openBucket(readProjectSettings()), signer: readSigner() });

const isNewKey = ({ privateKey }, { manifest }) =>
  Boolean(privateKey) && !(manifest && isSignedBy(manifest, [publicKeyOf(privateKey)]));

export const isAlreadyLive = ({ signer }, live, content) =>
  sameContent(live.bundle, content) && live.announced === live.version && !isNewKey(signer, live);

function refuseUnfitRelease({ bucket, signer }, live) {
  refuseLastVersion(live.version + 1);
  if (live.wasSigned && !signer.privateKey) {
    throw new EditorError(
      "This project's releases are signed, and phones would refuse an unsigned one. Set CONTENT_SIGNING_KEY.",
    );
  }
  // Phones apply the law of no day before the publication's.
  if (Math.abs(bucket.clockErrorMs()) > MAX_CLOCK_ERROR_MS) {
    throw new EditorError("This computer's clock is over an hour from the server's. Set it, and run again.");
  }
}

function describeManifest({ signer }, live) {
  const { version, announced } = live;
  const state = announced === 0 ? 'is missing' : `has gone back to version ${announced}`;
  const key = signer.privateKey && publicKeyOf(signer.privateKey);
  return [
    announced !== version &&
      `${MANIFEST_OBJECT} ${state}. Continuing from version ${version}, which phones may hold.`,
    !key && 'The release is unsigned, since CONTENT_SIGNING_KEY is not set.',
    isNewKey(signer, live) &&
      `Signing with a new key, ${key}. An app built with other keys only will refuse it.`,
  ].filter(Boolean);
}

/** A key that is being replaced stays in the app's list. Without it, these settings are out of date or made anew. */
const doubtAboutKeys = ({ appKeys }, { version, manifest }) =>
  appKeys.length > 0 &&
  manifest?.signature &&
  !isSignedBy(manifest, appKeys) &&
  `Version ${version} is signed with a key that your EXPO_PUBLIC_CONTENT_PUBLIC_KEYS lacks. ` +
    'Phones that have only that key would get no more content.';

/** What publishing would change, and the doubts that the editor must settle first. */
function reviewContent(live, content) {
  if (live.version === 0) return { summary: `First version: ${describeCounts(content)}.`, doubts: [] };
  if (!live.bundle) {
    return {
      summary: `New content: ${describeCounts(content)}.`,
      doubts: [
        `Live version ${live.version} is missing or damaged, so you would publish without seeing the difference.`,
      ],
    };
  }
  const difference =
    describeDifference(live.bundle, content) ||
    (sameContent(live.bundle, content) ? 'The content is the same.' : 'Only the order of the rows differs.');
  const losses = describeLosses(live.bundle, content, legalDay(new Date()));
  return {
    summary: `Difference from version ${live.version}:\n${difference}`,
    doubts: [losses && `Users would lose this:\n${losses}`, describeOutdatedMentions(live.bundle, content)],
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

/** Shows the difference, asks about any doubt, and makes the content live. Gives its manifest, or null in a dry run. */
export async function replaceLive(project, live, { content, photos = [], doubt }, options) {
  refuseUnfitRelease(project, live);
  const review = reviewContent(live, content);
  const doubts = [doubt, doubtAboutKeys(project.signer, live), ...review.doubts].filter(Boolean).join('\n');
  console.log([...describeManifest(project, live), review.summary].join('\n'));
  if (doubts) progress(doubts);
  if (options.dryRun) return null;
  if (doubts && !(await confirm('Publish?', options))) throw new EditorError('Nothing was published.');

  if (live.manifest && !live.recorded.includes(live.version))
    await recordRelease(project.bucket, live.manifest);
  await uploadPhotos(project.bucket, photos, live);
  return releaseVersion(project, content, live);
}
