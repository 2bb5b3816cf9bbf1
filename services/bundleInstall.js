import { bytesToHex } from '@noble/curves/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { installedTables } from '../db/content.js';
import { replaceContent } from '../db/contentReplace.js';
import { verifyRelease } from '../domain/bundle/release.js';
import { UpdateError } from './bundleFailure.js';

// On a phone each pause costs a frame, so pauses go by time worked and not by rows.
const WORK_BETWEEN_PAUSES_MS = 25;

/** Gives a function to await between steps of long work. It lets the UI run when its turn is due. */
function createPacer() {
  let resumedAt = performance.now();
  return async () => {
    if (performance.now() - resumedAt < WORK_BETWEEN_PAUSES_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    resumedAt = performance.now();
  };
}

/** From received bytes to commit, for a manifest that `verifyManifest` gave. Nothing unchecked is written. */
export async function installRelease({ manifest, body }, report) {
  report('verifying', 0);
  const sha256 = bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, body)));
  const installed = await installedTables();
  const pace = createPacer();
  const onStep = (progress) => {
    report('verifying', progress);
    return pace();
  };
  // No keys: the signature, which is slow to check on a phone, was checked before the download.
  const release = await verifyRelease({ manifest, body, sha256 }, { publicKeys: [], installed, onStep });
  if (release.fault) throw new UpdateError(release.fault);

  report('applying', 0);
  const receipt = { etag: manifest.etag, downloadedAt: new Date().toISOString() };
  await replaceContent(release, receipt, (progress) => report('applying', progress));
}
