import { readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';

import { EditorError } from './terminal.js';

/** The file's bytes. One that is too large is refused unread. */
export function readUpTo(file, maxBytes) {
  if (statSync(file).size > maxBytes) {
    const size = maxBytes < 1e6 ? `${maxBytes / 1e3} KB` : `${maxBytes / 1e6} MB`;
    throw new EditorError(`${file}: This file may take up to ${size}.`);
  }
  return readFileSync(file);
}

/** Renamed into place, so that an interruption cannot leave half a file. */
export function writeWhole(file, body) {
  writeFileSync(`${file}.new`, body);
  renameSync(`${file}.new`, file);
}

export function parseJsonFile(name, body) {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch (error) {
    throw new EditorError(`${name} is not JSON: ${error.message}`);
  }
}
