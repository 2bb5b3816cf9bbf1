// tesseract.js loads these from a CDN unless the browser build serves them itself.
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const READER_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

const { resolve } = createRequire(import.meta.url);
const target = path.join(import.meta.dirname, '../public/ocr');

mkdirSync(target, { recursive: true });
for (const file of READER_FILES) copyFileSync(resolve(file), path.join(target, path.basename(file)));
