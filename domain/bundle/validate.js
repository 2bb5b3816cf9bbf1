import * as v from 'valibot';

import { compact } from '../../utils/text.js';
import { CONTENT_TABLES, countRows, idField, OPTIONAL_TABLES, REQUIRED_TABLES } from './format.js';
import { manifestSchema } from './manifest.js';
import { schemaOf } from './tables/index.js';

const ROWS_PER_STEP = 200;
const NEVER_EMPTY = ['vehicles', 'rules'];
const ONE_ISSUE_A_FIELD = { abortPipeEarly: true };

const rowList = v.custom(Array.isArray, 'Expected a list of rows');
const outlineSchema = v.object({
  ...v.pick(manifestSchema, ['version', 'publishedAt']).entries,
  ...v.entriesFromList(REQUIRED_TABLES, rowList),
  ...v.entriesFromList(
    OPTIONAL_TABLES,
    v.nullish(rowList, () => []),
  ),
});

function checkCoherence({ field, operator, value, effectiveFrom, effectiveUntil }, report) {
  if (operator && !field) report('incoherent', 'field', `The operator "${operator}" needs a field`);
  if (operator === 'eq' && value === null) report('incoherent', 'value', 'The operator "eq" needs a value');
  if (['lte', 'lt', 'gte'].includes(operator) && typeof value !== 'number') {
    report('incoherent', 'value', `The operator "${operator}" needs a number`);
  }
  if (effectiveUntil && effectiveUntil < effectiveFrom) {
    report('incoherent', 'effectiveUntil', `The rule ends before it starts, on ${effectiveFrom}`);
  }
}

/** What is left to do, in each table, for a row whose fields are valid one by one. */
function rowReviews(data) {
  // From the raw rows, so that a rule's own fault is not reported again by each infraction that cites it.
  const ruleIds = new Set(data.rules.map((rule) => rule?.id));
  const certificates = new Set();
  return {
    vehicles({ certificateNo }, report) {
      if (certificateNo === null) return;
      const key = compact(certificateNo);
      if (certificates.has(key)) report('duplicate', 'certificateNo', `"${certificateNo}" is used twice`);
      certificates.add(key);
    },
    rules: checkCoherence,
    infractions({ relatedRuleIds }, report) {
      for (const id of relatedRuleIds) {
        if (!ruleIds.has(id)) report('dangling', 'relatedRuleIds', `No rule has the id "${id}"`);
      }
    },
    municipalities(municipality) {
      if (municipality.verified) return;
      municipality.verifiedAt = null;
      municipality.localRules = null;
      municipality.sourceRef = null;
      municipality.translations = null;
    },
  };
}

function outlineProblem(issue) {
  const key = v.getDotPath(issue);
  const [table, field] = CONTENT_TABLES.includes(key) ? [key, null] : [null, key];
  return { code: 'invalid', table, row: null, field, detail: issue.message };
}

/**
 * `validateBundle` in short steps, for a caller that must not hold the thread. Yields the share of rows
 * checked and the problems so far.
 */
export function* validationSteps(data, { strict = false } = {}) {
  const outline = v.safeParse(outlineSchema, data, ONE_ISSUE_A_FIELD);
  if (!outline.success) return { bundle: null, problems: outline.issues.map(outlineProblem) };

  const bundle = outline.output;
  const problems = [];
  const reviews = rowReviews(data);
  const total = countRows(bundle);
  let checked = 0;

  for (const table of CONTENT_TABLES) {
    const rows = bundle[table];
    const key = idField(table);
    const ids = new Set();
    let row = null;
    const report = (code, field, detail) => problems.push({ code, table, row, field, detail });

    if (rows.length === 0 && NEVER_EMPTY.includes(table)) report('empty', null, `There are no ${table}`);
    bundle[table] = [];
    for (row = 0; row < rows.length; row++) {
      const { output, issues } = v.safeParse(
        schemaOf(table, rows[row], strict),
        rows[row],
        ONE_ISSUE_A_FIELD,
      );
      if (issues) {
        for (const issue of issues) report('invalid', v.getDotPath(issue), issue.message);
      } else {
        if (ids.has(output[key])) report('duplicate', key, `"${output[key]}" is used twice`);
        ids.add(output[key]);
        reviews[table]?.(output, report);
        bundle[table].push(output);
      }
      if (++checked % ROWS_PER_STEP === 0) yield { progress: checked / total, problems };
    }
  }
  return { bundle: problems.length === 0 ? bundle : null, problems };
}

/**
 * Gives the bundle with absent fields as null and no unverified text, or null and every problem found, as
 * `{ code, table, row, field, detail }`. Rows count from 0.
 */
export function validateBundle(data, options) {
  const steps = validationSteps(data, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
