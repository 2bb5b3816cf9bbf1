import { create } from 'zustand';

import { isCutOff } from '../services/bundleFailure.js';
import { bringUpToDate } from '../services/bundleService.js';
import { queryClient } from './queryClient.js';

// Each step is a render. Only a download can be slow enough to need many.
const PROGRESS_STEPS = { downloading: 100, verifying: 10, applying: 10 };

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
let wasInterrupted = false;

function report(phase, share) {
  const steps = PROGRESS_STEPS[phase];
  const progress = share === null ? null : Math.floor(share * steps) / steps;
  const shown = getState();
  if (phase !== shown.phase || progress !== shown.progress) setState({ phase, progress });
}

const onInstalledRead = ({ hasCatalog, lastCheckAt }) =>
  setState({ hasCatalog, lastCheckAt: getState().lastCheckAt ?? lastCheckAt });

/** The state that one try leaves. */
async function attempt(evenOffline) {
  const lastFailure = getState().failure;
  const { failure, ...success } = await bringUpToDate({ evenOffline, lastFailure, onInstalledRead, report });
  // The system cuts the connections of an app in the background. That try does not count.
  if (failure && wasInterrupted && isCutOff(failure)) return { lastTryAt: null };
  if (failure) return { failure, failedTries: getState().failedTries + 1, lastTryAt: Date.now() };
  // Awaited, so that no screen says "updated" over the old content.
  if (success.outcome === 'updated') await queryClient.invalidateQueries();
  return { ...success, failure: null, failedTries: 0, hasCatalog: true, lastTryAt: Date.now() };
}

/** One update at a time: a second caller joins the first. Never rejects, as the result is in the store. */
function startUpdate({ evenOffline }) {
  if (running) return running;
  wasInterrupted = false;
  running = attempt(evenOffline).then((result) => {
    running = null;
    setState({ ...result, phase: 'idle', progress: null });
  });
  setState({ phase: 'checking', outcome: null });
  return running;
}

export const updateIfConnected = () => startUpdate({ evenOffline: false });

/** The user's request always tries, since the system can be wrong about the connection. */
export const updateNow = () => startUpdate({ evenOffline: true });

export const resetBackOff = () => setState({ failedTries: 0 });

/** Tells a running update that the app has left the foreground. */
export function noteInterruption() {
  wasInterrupted = true;
}
