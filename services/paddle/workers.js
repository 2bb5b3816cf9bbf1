import { downloadReaderFiles } from './download.js';

const ANSWER_DEADLINE_MS = 60_000;
// WebAssembly threads need headers that not every host sends, so lines are shared among workers instead.
// Each costs about 90 MB.
const MAX_WORKERS = 2;

/** Gives a function that runs a command of public/readerWorker.js. Each must end before the next is given. */
function startWorker(life) {
  const worker = new Worker('/readerWorker.js', { type: 'module' });
  let answer;
  worker.onmessage = ({ data }) => answer(data);
  worker.onerror = () => life.abort();
  life.signal.addEventListener('abort', () => {
    worker.terminate();
    answer?.({ error: 'The text reader stopped' });
  });

  return async (command, argument) => {
    life.signal.throwIfAborted();
    worker.postMessage({ command, argument });
    const hang = setTimeout(() => life.abort(), ANSWER_DEADLINE_MS);
    const { result, error } = await new Promise((resolve) => (answer = resolve));
    clearTimeout(hang);
    if (error) throw new Error(error);
    return result;
  };
}

/**
 * Starts the `recognizers`, which read lines. The first is also the `detector`: it holds the picture and finds them.
 * `life` is an AbortController: aborting it ends them all, and one that crashes or hangs aborts it.
 */
export async function startWorkers(life, onProgress) {
  const count = Math.min(MAX_WORKERS, navigator.hardwareConcurrency);
  const recognizers = Array.from({ length: count }, () => startWorker(life));
  const [detector] = recognizers;
  const files = await downloadReaderFiles(life.signal, onProgress);
  await detector('startDetector', files);
  await Promise.all(recognizers.map((run) => run('startRecognizer', files)));
  return { detector, recognizers };
}
