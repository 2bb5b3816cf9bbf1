import { readView } from './paddle/readView.js';
import { startWorkers } from './paddle/workers.js';

/** PaddleOCR finds lines at any angle, and its time and memory grow with the pixels. */
export const EYESIGHT = { glancePixels: 320_000, mostPixels: 700_000, turns: [] };

export const isReaderAvailable = () =>
  typeof WebAssembly === 'object' && typeof OffscreenCanvas === 'function';

let loading = null;
let progress = null;
let listener;

function report(share) {
  progress = share;
  listener(share);
}

function load() {
  const life = new AbortController();
  life.signal.addEventListener('abort', () => (loading = null));
  progress = 0;
  return startWorkers(life, report)
    .catch((error) => {
      life.abort();
      throw error;
    })
    .finally(() => report(null));
}

/**
 * Gives `withPicture`, as on phones. `onProgress` hears the share downloaded, and null once nothing is loading.
 * A reader that failed to load, or has stopped, is loaded afresh.
 */
export async function loadReader(onProgress) {
  listener = onProgress;
  loading ??= load();
  report(progress);
  const workers = await loading;
  return async ({ uri, width, height }, work) => {
    const size = await workers.detector('open', { uri, width, height });
    try {
      return await work({ ...size, read: (view) => readView(workers, view) });
    } finally {
      await workers.detector('close');
    }
  };
}
