import { withDeadline } from '../deadline.js';

// Not a limit on the whole: 30 MB take minutes on a slow connection.
const SILENCE_DEADLINE_MS = 30_000;

async function fetchOwnFile(name, signal) {
  // Checked with the server each time, so that an outdated copy in the cache cannot defeat a retry.
  const request = () => fetch(`/ocr/${name}`, { cache: 'no-cache', signal });
  const response = await withDeadline(SILENCE_DEADLINE_MS, request);
  if (!response.ok) throw new Error(`${name}: HTTP ${response.status}`);
  return response;
}

/** Gives the reader's files by name, as blobs, and reports the share that has arrived, by whole percents. */
export async function downloadReaderFiles(signal, onProgress) {
  const sizes = Object.entries(await (await fetchOwnFile('sizes.json', signal)).json());
  const total = sizes.reduce((sum, [, size]) => sum + size, 0);
  let received = 0;

  async function download([name, size]) {
    const body = (await fetchOwnFile(name, signal)).body.getReader();
    const chunks = [];
    for (let length = 0; length < size;) {
      const { done, value } = await withDeadline(SILENCE_DEADLINE_MS, () => body.read());
      if (done) throw new Error(`${name}: only ${length} of ${size} bytes`);
      chunks.push(value);
      length += value.length;
      received += value.length;
      onProgress(Math.floor((100 * received) / total) / 100);
    }
    return [name, new Blob(chunks, { type: name.endsWith('.wasm') ? 'application/wasm' : '' })];
  }

  return Object.fromEntries(await Promise.all(sizes.map(download)));
}
