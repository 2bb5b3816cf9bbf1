// What the tool reads from the tables' schemas, so that a new field or table needs no change here.
import { isDeepStrictEqual } from 'node:util';
import * as v from 'valibot';

const isObject = (value) => typeof value === 'object' && value !== null;

export const isFilled = (value) => (value ?? '').length !== 0;

/** The schema that describes this value, past `orNull`, `listOf` and unions. */
function schemaOf(schema, value) {
  if (schema?.wrapped) return schemaOf(schema.wrapped, value);
  if (!['union', 'variant'].includes(schema?.type)) return schema;
  const fitting = schema.options.find((option) => v.is(option, value));
  return schemaOf(fitting, value);
}

/** The schema of an object's field, a list's item or a map's value. */
const partOf = (schema, key) => schema?.entries?.[key] ?? schema?.item ?? schema?.value ?? schema?.rest;

/** The value and everything inside it that is not null, as `{ path, value, schema }`. */
export function valuesIn(declared, value, path = [], found = []) {
  const schema = schemaOf(declared, value);
  found.push({ path, value, schema });
  for (const [key, inner] of isObject(value) ? Object.entries(value) : []) {
    if (inner !== null) valuesIn(partOf(schema, key), inner, [...path, key], found);
  }
  return found;
}

/** The fields of an object that its `translations` may hold. */
export function translatableFields(schema) {
  const spanish = partOf(schemaOf(schema?.entries?.translations), 'es');
  return Object.keys(schemaOf(spanish)?.entries ?? {});
}

/** A validated value without what the validator puts back: nulls, empty lists, defaults and derived fields. */
export function withoutDefaults(declared, value) {
  const schema = isObject(value) && schemaOf(declared, value);
  if (schema?.item) return value.map((item) => withoutDefaults(schema.item, item));
  if (!schema?.entries && !schema?.value) return value;

  const kept = {};
  for (const [key, inner] of Object.entries(value)) {
    const part = partOf(schema, key);
    if (part && !isDeepStrictEqual(inner, v.getDefault(part))) kept[key] = withoutDefaults(part, inner);
  }
  return kept;
}
