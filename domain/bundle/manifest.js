import * as v from 'valibot';

import { count, moment, orNull, text, versionNumber } from './fields.js';

export const manifestSchema = v.object({
  version: versionNumber,
  publishedAt: moment,
  etag: text,
  url: text,
  sha256: orNull(v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/))),
  bytes: orNull(count),
  schemaVersion: orNull(versionNumber),
  signature: v.fallback(orNull(text), null),
});
