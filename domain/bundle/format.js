export const CONTENT_BUCKET = 'content';
export const MANIFEST_OBJECT = 'manifest.json';
export const SCHEMA_VERSION = 1;
export const CONTENT_TABLES = ['vehicles', 'rules', 'infractions', 'municipalities', 'news'];

export const bundleObjectName = (version) => `bundle-${version}.json`;
