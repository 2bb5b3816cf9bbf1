import * as v from 'valibot';

/** A figure as people type it, with a decimal comma or point. An empty field gives null. Messages are codes. */
export const typedAmount = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^(\d+([.,]\d*)?|[.,]\d+)?$/, 'notANumber'),
  // "1.000" is a thousand in Spain and one elsewhere.
  v.check((text) => !/[.,]\d{3}$/.test(text), 'ambiguousNumber'),
  v.transform((text) => (text === '' ? null : Number(text.replace(',', '.')))),
);
