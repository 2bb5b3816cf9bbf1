// With all three paths set, tesseract.js loads nothing from a CDN.
const OWN_FILES = {
  workerPath: '/ocr/worker.min.js',
  corePath: '/ocr/tesseract-core-simd-lstm.wasm.js',
  langPath: '/ocr',
  workerBlobURL: false,
};

let reader = null;

async function startReader() {
  const { createWorker, OEM } = await import('tesseract.js');
  // A failure to load the language data reaches only `errorHandler`, and leaves the promise pending.
  const worker = await new Promise((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, { ...OWN_FILES, errorHandler: reject }).then(resolve, reject);
  });
  return async (uri) => (await worker.recognize(uri)).data.text;
}

export const isReaderAvailable = () => typeof WebAssembly === 'object';

/** Gives the function that reads a picture. A failed load is tried afresh on the next call. */
export const loadReader = () =>
  (reader ??= startReader().catch((error) => {
    reader = null;
    throw error;
  }));
