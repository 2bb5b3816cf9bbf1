import { createHash } from 'node:crypto';

import {
  bundleObjectName,
  CONTENT_TABLES,
  MAX_BUNDLE_BYTES,
  SCHEMA_VERSION,
} from '../domain/bundle/format.js';
import { validateBundle } from '../domain/bundle/validate.js';
import { refuseProblems } from './problems.js';
import { EditorError } from './terminal.js';

export const sha256 = (body) => createHash('sha256').update(body).digest('hex');

export function refuseOversize(name, bytes) {
  if (bytes > MAX_BUNDLE_BYTES) {
    throw new EditorError(`${name} takes ${bytes} bytes, and the app accepts up to ${MAX_BUNDLE_BYTES}.`);
  }
}

// The app's validator puts these back.
const withoutDefaults = (key, value) =>
  value === null || (key === 'verified' && !value) || (key === 'aliases' && value.length === 0)
    ? undefined
    : value;

/** The bytes and the manifest that publish a validated bundle. */
export function packRelease(bundle) {
  const { version, publishedAt } = bundle;
  const url = bundleObjectName(version);
  const body = Buffer.from(JSON.stringify(bundle, withoutDefaults));
  refuseOversize('The bundle', body.length);
  const hash = sha256(body);
  return {
    body,
    manifest: {
      version,
      publishedAt,
      etag: hash,
      url,
      sha256: hash,
      bytes: body.length,
      schemaVersion: SCHEMA_VERSION,
    },
  };
}

export function parseJson(name, body) {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch (error) {
    throw new EditorError(`${name} is not JSON: ${error.message}`);
  }
}

/** The validated bundle that a file or a stored object holds. */
export function unpackBundle(name, body) {
  const data = parseJson(name, body);
  const { bundle, problems } = validateBundle(data);
  refuseProblems(problems, data, ({ table }) => (table ? `${name}, ${table}` : name));
  return bundle;
}

export const describeCounts = (bundle) =>
  CONTENT_TABLES.map((table) => `${bundle[table].length} ${table}`).join(', ');
