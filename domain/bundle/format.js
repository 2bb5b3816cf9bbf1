export const CONTENT_BUCKET = 'content';
export const MANIFEST_OBJECT = 'manifest.json';
export const SCHEMA_VERSION = 1;
export const REQUIRED_TABLES = ['vehicles', 'rules', 'infractions', 'municipalities', 'news'];
export const OPTIONAL_TABLES = ['brands', 'answers', 'steps', 'milestones', 'limits', 'guides', 'sources'];
export const CONTENT_TABLES = [...REQUIRED_TABLES, ...OPTIONAL_TABLES];
export const MAX_MANIFEST_BYTES = 16_000;
export const MAX_BUNDLE_BYTES = 16_000_000;

export const bundleObjectName = (version) => `bundle-${version}.json`;

/** The field that identifies a row of the table. */
export const idField = (table) => (table === 'municipalities' ? 'ineCode' : 'id');

export const countRows = (bundle) => CONTENT_TABLES.reduce((sum, table) => sum + bundle[table].length, 0);
