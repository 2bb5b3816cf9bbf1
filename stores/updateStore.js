import { create } from 'zustand';

import { installedBundle } from '../db/content.js';
import { failureOf, UpdateError } from '../services/bundleFailure.js';
import { recallCheck, rememberCheck } from '../services/bundleLastCheck.js';
import { fetchBundle, fetchManifest, installBundle } from '../services/bundleService.js';
import { isOffline } from '../services/network.js';
import { settingsProblems } from '../services/supabaseClient.js';
import { queryClient } from './queryClient.js';

const PROGRESS_STEPS = 10;

export const useUpdateStore = create(() => ({
  phase: 'idle',
  progress: null,
  failure: null,
  outcome: null,
  lastCheckAt: null,
  // What the schedule goes by.
  lastTryAt: null,
  failedTries: 0,
  hasCatalog: false,
}));

const { getState, setState } = useUpdateStore;

let running = null;

function report(phase, share) {
  const progress = share === null ? null : Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS;
  const shown = getState();
  if (phase !== shown.phase || progress !== shown.progress) setState({ phase, progress });
}

async function bringUpToDate({ evenOffline }) {
  const installed = await installedBundle();
  setState({
    hasCatalog: installed !== null,
    lastCheckAt: getState().lastCheckAt ?? (await recallCheck(installed)),
  });

  const settings = settingsProblems();
  if (settings.length > 0) throw new UpdateError('settings', { settings });
  if (!evenOffline && (await isOffline())) throw new UpdateError('offline');

  const manifest = await fetchManifest();
  if (installed && manifest.version <= installed.version)
    return { outcome: 'upToDate', etag: installed.etag };

  const skipCaches = ['damaged', 'invalid'].includes(getState().failure?.code);
  await installBundle(await fetchBundle(manifest, { skipCaches }, report), manifest, report);
  // Awaited, so that no screen says "updated" over the old content.
  await queryClient.invalidateQueries();
  return { outcome: 'updated', etag: manifest.etag };
}

async function attempt(options) {
  try {
    const { outcome, etag } = await bringUpToDate(options);
    const lastCheckAt = new Date().toISOString();
    await rememberCheck(etag, lastCheckAt);
    return { outcome, lastCheckAt, failure: null, failedTries: 0, hasCatalog: true };
  } catch (error) {
    let failure = failureOf(error);
    if (failure.code === 'unreachable' && (await isOffline())) failure = { code: 'offline' };
    return { failure, failedTries: getState().failedTries + 1 };
  }
}

/** One update at a time: a second caller joins the first. Never rejects, as the result is in the store. */
function startUpdate(options) {
  if (running) return running;
  running = attempt(options).then((result) => {
    running = null;
    setState({ ...result, phase: 'idle', progress: null, lastTryAt: Date.now() });
  });
  setState({ phase: 'checking', outcome: null });
  return running;
}

export const updateIfConnected = () => startUpdate({ evenOffline: false });

/** The user's request always tries, since the system can be wrong about the connection. */
export const updateNow = () => startUpdate({ evenOffline: true });

export const resetBackOff = () => setState({ failedTries: 0 });
