import { installedBundle } from '../db/content.js';
import { verifyManifest } from '../domain/bundle/release.js';
import { parsePublicKeys } from '../domain/bundle/signature.js';
import { downloadBundle, downloadManifest } from './bundleDownload.js';
import { failureOf, UpdateError } from './bundleFailure.js';
import { installRelease } from './bundleInstall.js';
import { recallCheck, rememberCheck } from './bundleLastCheck.js';
import { isOffline } from './network.js';
import { settingsProblems } from './supabaseClient.js';

const MAY_BE_CACHED = ['damaged', 'invalid'];

/** The keys that may sign content. A malformed one stops updates: it never means that none is needed. */
function readTrustedKeys() {
  const publicKeys = parsePublicKeys(process.env.EXPO_PUBLIC_CONTENT_PUBLIC_KEYS);
  const settings = [...settingsProblems(), ...(publicKeys ? [] : ['EXPO_PUBLIC_CONTENT_PUBLIC_KEYS'])];
  if (settings.length > 0) throw new UpdateError('settings', { settings });
  return publicKeys;
}

async function installIfNeeded(installed, { evenOffline, lastFailure, report }) {
  const publicKeys = readTrustedKeys();
  if (!evenOffline && (await isOffline())) throw new UpdateError('offline');

  const { manifest, fault } = verifyManifest(await downloadManifest(), publicKeys);
  if (fault) throw new UpdateError(fault);
  // An old manifest keeps its good signature, and says nothing of whether our content is still the newest.
  if (installed && manifest.version < installed.version) throw new UpdateError('replayed');
  if (installed?.isComplete && manifest.version === installed.version) {
    return { outcome: 'upToDate', etag: installed.etag };
  }

  const skipCaches = MAY_BE_CACHED.includes(lastFailure?.code);
  const body = await downloadBundle(manifest, { skipCaches }, (share) => report('downloading', share));
  await installRelease({ manifest, body }, report);
  return { outcome: 'updated', etag: manifest.etag };
}

/**
 * One try at making the stored content the live one. It never rejects.
 * @param options.onInstalledRead Gets `{ hasCatalog, lastCheckAt }` before the network is used.
 * @param options.report Gets each phase and the share of it that is done, or null if that is unknown.
 * @returns {Promise<{ outcome: 'updated' | 'upToDate', lastCheckAt: string } | { failure: object }>}
 */
export async function bringUpToDate({ onInstalledRead, ...options }) {
  try {
    const installed = await installedBundle();
    onInstalledRead({ hasCatalog: installed !== null, lastCheckAt: await recallCheck(installed) });
    const { outcome, etag } = await installIfNeeded(installed, options);
    const lastCheckAt = new Date().toISOString();
    await rememberCheck(etag, lastCheckAt);
    return { outcome, lastCheckAt };
  } catch (error) {
    const failure = failureOf(error);
    return { failure: failure.code === 'unreachable' && (await isOffline()) ? { code: 'offline' } : failure };
  }
}
