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
import { bundleProblems } from './checks/index.js';
import { parseJsonFile } from './files.js';
import { refuseProblems } from './problems.js';
import { withoutDefaults } from './rowSchemas.js';
import { EditorError } from './terminal.js';

// Phones take only a higher version, and JSON holds no exact integer after the next one.
const MAX_VERSION = Number.MAX_SAFE_INTEGER - 1;

export const sha256 = (body) => createHash('sha256').update(body).digest('hex');

export function refuseLastVersion(version) {
  if (version <= MAX_VERSION) return;
  throw new EditorError(
    `Versions end at ${MAX_VERSION}, and this one would be ${version}. A phone that took it could never update again.`,
  );
}

const publishedTables = (bundle) =>
  CONTENT_TABLES.filter((table) => REQUIRED_TABLES.includes(table) || bundle[table].length > 0);

/** A validated bundle as it is published, without what the app's validator puts back. */
export function leanBundle({ version, publishedAt, ...content }) {
  const leanTable = (table) => [table, content[table].map((row) => withoutDefaults(ROW_SCHEMAS[table], row))];
  return { version, publishedAt, ...Object.fromEntries(publishedTables(content).map(leanTable)) };
}

export function manifestFor({ version, publishedAt }, body) {
  const hash = sha256(body);
  const url = bundleObjectName(version);
  return {
    version,
    publishedAt,
    etag: hash,
    url,
    sha256: hash,
    bytes: body.length,
    schemaVersion: SCHEMA_VERSION,
  };
}

/** The bytes and the unsigned manifest that publish a validated bundle. */
export function packRelease(bundle) {
  refuseLastVersion(bundle.version);
  const body = Buffer.from(JSON.stringify(leanBundle(bundle)));
  if (body.length > MAX_BUNDLE_BYTES) {
    throw new EditorError(
      `The bundle takes ${body.length} bytes, and the app accepts up to ${MAX_BUNDLE_BYTES}.`,
    );
  }
  return { body, manifest: manifestFor(bundle, body) };
}

/** The validated bundle that a file or a stored object holds, if it is fit to publish. */
export function unpackBundle(name, body) {
  const data = parseJsonFile(name, body);
  const { bundle, problems } = validateBundle(data, { strict: true });
  const placeOf = ({ table }) => (table ? `${name}, ${table}` : name);
  refuseProblems(bundle ? bundleProblems(data, bundle) : problems, data, placeOf);
  return bundle;
}

export const describeCounts = (bundle) =>
  publishedTables(bundle)
    .map((table) => `${bundle[table].length} ${table}`)
    .join(', ');
