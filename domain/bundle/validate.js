import * as v from 'valibot';

import { compact } from '../../utils/text.js';
import { CONTENT_TABLES, countRows, idField, OPTIONAL_TABLES, REQUIRED_TABLES } from './format.js';
import { manifestSchema } from './manifest.js';
import { revisionOf } from './revision.js';
import { schemaOf } from './tables/index.js';

const ROWS_PER_STEP = 200;
const NEVER_EMPTY = ['vehicles', 'rules'];
// Checked even when unchanged, since a row that they cite may be gone.
const CITING_OTHERS = ['infractions'];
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

function dropUnverifiedText(municipality) {
  if (municipality.verified) return;
  municipality.verifiedAt = null;
  municipality.localRules = null;
  municipality.sourceRef = null;
  municipality.translations = null;
}

/** What is left to do for a row whose fields are valid one by one. */
const ROW_REVIEWS = { rules: checkCoherence, municipalities: dropUnverifiedText };

/** Checks of a published row against the others. A change elsewhere can make an installed row fail them. */
function relationChecks(data) {
  // Faulty rules count too, so that their fault is not reported again by each infraction that cites them.
  const ruleIds = new Set(data.rules.map((rule) => rule?.id));
  const certificates = new Set();
  return {
    vehicles({ certificateNo }, report) {
      if (!certificateNo) return;
      const key = compact(certificateNo);
      if (certificates.has(key)) report('duplicate', 'certificateNo', `"${certificateNo}" is used twice`);
      certificates.add(key);
    },
    infractions({ relatedRuleIds }, report) {
      for (const id of relatedRuleIds ?? []) {
        if (!ruleIds.has(id)) report('dangling', 'relatedRuleIds', `No rule has the id "${id}"`);
      }
    },
  };
}

function outlineProblem(issue) {
  const key = v.getDotPath(issue);
  const [table, field] = CONTENT_TABLES.includes(key) ? [key, null] : [null, key];
  return { code: 'invalid', table, row: null, field, detail: issue.message };
}

/** The row as the app stores it, or null if a field is at fault. */
function readRow(table, published, strict, report) {
  const { output, issues } = v.safeParse(schemaOf(table, published, strict), published, ONE_ISSUE_A_FIELD);
  if (issues) {
    for (const issue of issues) report('invalid', v.getDotPath(issue), issue.message);
    return null;
  }
  ROW_REVIEWS[table]?.(output, report);
  return output;
}

/**
 * `validateBundle` in short steps, for a caller that must not hold the thread. Yields the share of rows
 * checked and the problems so far.
 */
export function* validationSteps(data, { strict = false, installed } = {}) {
  const outline = v.safeParse(outlineSchema, data, ONE_ISSUE_A_FIELD);
  if (!outline.success) return { bundle: null, problems: outline.issues.map(outlineProblem) };

  const bundle = outline.output;
  const revisions = installed && {};
  const problems = [];
  const relations = relationChecks(data);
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
    const revision = installed && (revisions[table] = revisionOf(rows, key, installed[table]));
    const isUnchanged = revision === null;
    if (isUnchanged && !CITING_OTHERS.includes(table)) {
      yield { progress: (checked += rows.length) / total, problems };
      continue;
    }

    for (row = 0; row < rows.length; row++) {
      if (++checked % ROWS_PER_STEP === 0) yield { progress: checked / total, problems };
      const published = rows[row];
      if (!isUnchanged && !revision?.isInstalled[row]) {
        const stored = readRow(table, published, strict, report);
        if (!stored) continue;
        bundle[table].push(stored);
      }
      if (ids.has(published[key])) report('duplicate', key, `"${published[key]}" is used twice`);
      ids.add(published[key]);
      relations[table]?.(published, report);
    }
  }
  return { bundle: problems.length === 0 ? bundle : null, problems, revisions };
}

/**
 * Gives the bundle with absent fields as null and no unverified text, or null and every problem found, as
 * `{ code, table, row, field, detail }`. Rows count from 0.
 * @param [options.strict] Makes a problem of a rule that this version cannot apply.
 * @param [options.installed] The installed tables as published, by name. The bundle then holds only the rows
 *   that they lack, and `revisions` has each table's Revision, or null if it is unchanged.
 */
export function validateBundle(data, options) {
  const steps = validationSteps(data, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
