import { alternatives } from '../terminal.js';

export function* needed(row, fields, reason) {
  for (const field of fields) if (row[field] === null) yield [field, reason];
}

/** For an optional field. */
export function* oneOf(row, field, choices) {
  if (!choices.includes(row[field] ?? choices[0])) yield [field, `Expected ${alternatives(choices)}`];
}
