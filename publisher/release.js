import { createHash } from 'node:crypto';

import {
  bundleObjectName,
  CONTENT_TABLES,
  MAX_BUNDLE_BYTES,
  REQUIRED_TABLES,
  SCHEMA_VERSION,
} from '../domain/bundle/format.js';
import { ROW_SCHEMAS } from '../domain/bundle/tables/index.js';
import { validateBundle } from '../domain/bundle/validate.js';
import { refuseProblems } from './problems.js';
import { withoutDefaults } from './rowSchemas.js';
import { EditorError } from './terminal.js';

export const sha256 = (body) => createHash('sha256').update(body).digest('hex');

export function refuseOversize(name, bytes) {
  if (bytes > MAX_BUNDLE_BYTES) {
    throw new EditorError(`${name} takes ${bytes} bytes, and the app accepts up to ${MAX_BUNDLE_BYTES}.`);
  }
}

function leanBundle({ version, publishedAt, ...content }) {
  const tables = CONTENT_TABLES.filter(
    (table) => REQUIRED_TABLES.includes(table) || content[table].length > 0,
  );
  const leanRows = (table) => content[table].map((row) => withoutDefaults(ROW_SCHEMAS[table], row));
  return { version, publishedAt, ...Object.fromEntries(tables.map((table) => [table, leanRows(table)])) };
}

/** The bytes and the manifest that publish a validated bundle. */
export function packRelease(bundle) {
  const { version, publishedAt } = bundle;
  const url = bundleObjectName(version);
  const body = Buffer.from(JSON.stringify(leanBundle(bundle)));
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
