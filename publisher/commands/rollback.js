import { verifyManifest } from '../../domain/bundle/release.js';
import { readLive, readRelease } from '../history.js';
import { isAlreadyLive, openProject, replaceLive } from '../publication.js';
import { unpackBundle } from '../release.js';
import { EditorError } from '../terminal.js';

function doubtAbout({ version, manifest }, live, { publicKeys }) {
  if (manifest) {
    // Otherwise, whoever can write to the bucket could get their own content signed.
    const { fault } = verifyManifest(manifest, publicKeys);
    return fault && `Version ${version} is signed by none of your keys, so it may have been altered since.`;
  }
  const recordsBegin = live.recorded.at(-1) ?? live.version;
  return version > recordsBegin && version !== live.version
    ? `Version ${version} was never live: its publication was interrupted or overtaken.`
    : `Version ${version} may never have been live: there is no record of its publication.`;
}

export async function rollback(version, options) {
  const project = openProject();
  const live = await readLive(project.bucket);
  const earlier = version === live.version ? live : await readRelease(project.bucket, version);
  if (!earlier.body) throw new EditorError(`There is no version ${version} at ${project.bucket.url}.`);
  const content = unpackBundle(`Version ${version}`, earlier.body);
  if (!earlier.bundle) throw new EditorError(`Version ${version} has been altered since it was published.`);
  if (isAlreadyLive(project, live, content)) return `Nothing changed: version ${live.version} stays live.`;

  const doubt = doubtAbout(earlier, live, project.signer);
  const manifest = await replaceLive(project, live, { content, doubt }, options);
  if (!manifest) return 'Dry run: nothing was published.';
  return (
    `Version ${manifest.version} is live.\n` +
    'The content folder is as it was. Correct it, then publish with --overwrite.'
  );
}
