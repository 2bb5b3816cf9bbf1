import * as v from 'valibot';

import {
  infractionSchema,
  manifestSchema,
  municipalitySchema,
  newsItemSchema,
  ruleSchema,
  vehicleSchema,
} from './schema.js';

const bundleSchema = v.object({
  ...v.pick(manifestSchema, ['version', 'publishedAt']).entries,
  vehicles: v.array(vehicleSchema),
  rules: v.array(ruleSchema),
  infractions: v.array(infractionSchema),
  municipalities: v.array(municipalitySchema),
  news: v.array(newsItemSchema),
});

/** Gives the bundle with absent fields as null, or null and the problems found. */
export function validateBundle(data) {
  const { success, output, issues = [] } = v.safeParse(bundleSchema, data);
  const problems = issues.map(({ path = [], message }) => {
    const [table = null, row = null, ...field] = path.map((step) => step.key);
    return { code: 'invalid', table, row, field: field.join('.') || null, detail: message };
  });
  return { bundle: success ? output : null, problems };
}
