import { PLACEHOLDER } from '../domain/answer/answer.js';
import { LIMIT_ROWS } from '../domain/answer/limits.js';
import { DATE_VALUES, SITUATIONS } from '../domain/answer/situations.js';
import { INSURANCE_KINDS } from '../domain/answer/steps.js';
import { CONTENT_TABLES } from '../domain/bundle/format.js';
import { findById } from '../domain/catalog.js';
import { httpsHost } from '../domain/sources.js';
import { valuesIn } from './rowSchemas.js';

// The app fills {placeholders} in answers only. Anywhere else, users would see them as they are.
const UNFILLED = /(\$\{|[${](?=[a-z]))[\w+-]*\}?/;
const UNFILLED_IN_ANSWER = /\$[{a-z][\w+-]*\}?|\{[a-z]\w*\b(?!\})/;
const ANSWER_CODES = [...new Set(Object.values(SITUATIONS).map(({ code }) => code))];

/** Every text in a row, with its field's path. */
const textsOf = (row) =>
  valuesIn(null, row).flatMap(({ path, value }) =>
    typeof value === 'string' ? [[path.join('.'), value]] : [],
  );

function* dangling(field, ids, rows) {
  for (const id of ids) if (id && !findById(rows, id)) yield [field, `Nothing has the id "${id}"`];
}

function* unexpected(field, values, expected) {
  for (const value of values) {
    if (value && !expected.includes(value)) yield [field, `"${value}" is not one of ${expected.join(', ')}`];
  }
}

const ROW_FAULTS = {
  *answers(sentence, { rules, infractions }) {
    yield* unexpected('id', [sentence.id], Object.keys(SITUATIONS));
    const known = [...DATE_VALUES, ...(SITUATIONS[sentence.id]?.values ?? [])];
    for (const [field, text] of textsOf(sentence)) {
      const mentioned = [...text.matchAll(PLACEHOLDER)].map(([, name]) => name);
      yield* unexpected(field, mentioned, known);
    }
    yield* dangling('ruleIds', sentence.ruleIds, rules);
    yield* dangling('infractionId', [sentence.infractionId], infractions);
  },
  *steps(step, { rules, infractions }) {
    yield* unexpected('answers', step.answers, ANSWER_CODES);
    yield* unexpected('insurance', [step.insurance], INSURANCE_KINDS);
    if (step.url && !httpsHost(step.url)) yield ['url', 'Expected an address that starts with https://'];
    yield* dangling('ruleIds', step.ruleIds, rules);
    yield* dangling('infractionIds', step.infractionIds, infractions);
  },
  milestones: ({ ruleId }, { rules }) => dangling('ruleId', [ruleId], rules),
};

function* unfilledDates(table, row) {
  const leftover = table === 'answers' ? UNFILLED_IN_ANSWER : UNFILLED;
  if (!leftover.test(JSON.stringify(row))) return;
  for (const [field, text] of textsOf(row)) {
    const [found] = leftover.exec(text) ?? [];
    if (found) yield [field, `"${found}" names no day of limits.yaml. Write one as \${deadline}`];
  }
}

/** Content may have no answers at all, but with some it needs them all, and the limits that they mention. */
function* missingRows({ answers, limits }) {
  if (answers.length === 0) return;
  for (const [id, { code }] of Object.entries(SITUATIONS)) {
    if (code !== 'undated' && !findById(answers, id)) yield ['answers', `The row "${id}" is missing`];
  }
  for (const { id, field } of Object.values(LIMIT_ROWS)) {
    if (!findById(limits, id)?.[field]) yield ['limits', `A row "${id}" with a ${field} is missing`];
  }
}

/** What would leave a gap in an answer, a step or a legal date, as `{ table, row, field, detail }`. */
export const answerProblems = (bundle) => [
  ...CONTENT_TABLES.flatMap((table) =>
    bundle[table].flatMap((fields, row) =>
      [...unfilledDates(table, fields), ...(ROW_FAULTS[table]?.(fields, bundle) ?? [])].map(
        ([field, detail]) => ({
          table,
          row,
          field,
          detail,
        }),
      ),
    ),
  ),
  ...[...missingRows(bundle)].map(([table, detail]) => ({ table, row: null, field: null, detail })),
];
