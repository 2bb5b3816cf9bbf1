// What the app would accept but we must not publish. Each check takes a `CheckedRow`, and yields `[field, detail]`.
import { CONTENT_TABLES } from '../../domain/bundle/format.js';
import { ROW_SCHEMAS } from '../../domain/bundle/tables/index.js';
import { legalDay } from '../../domain/check/legalDay.js';
import { answerProblems } from '../answerChecks.js';
import { misnamedTownFaults } from '../municipalityRows.js';
import { valuesIn } from '../rowSchemas.js';
import { impossibleDates, missingTranslations, unknownFields } from './anyRow.js';
import { firstReleaseFaults } from './firstRelease.js';
import { oversizeFields, oversizeTables } from './sizes.js';
import { tableFaults } from './tables.js';

/**
 * @typedef {object} CheckedRow
 * @property {string} table
 * @property {object} written The row as it was written.
 * @property {object} row The same row, validated.
 * @property {{ path: string[], value: *, schema: object }[]} values Everything in `row`, at any depth.
 * @property {object} bundle
 * @property {string} today
 */

const BUNDLE_CHECKS = [unknownFields, impossibleDates, oversizeFields, firstReleaseFaults];

const problemsIn = (table, rows, faultsOf) =>
  rows.flatMap((written, row) =>
    [...faultsOf(written, row)].map(([field, detail]) => ({ table, row, field, detail })),
  );

function problemsFrom(checks, writtenTables, bundle) {
  const today = legalDay(new Date());
  const rowProblems = CONTENT_TABLES.flatMap((table) =>
    problemsIn(table, writtenTables[table] ?? [], (written, index) => {
      const row = bundle[table][index];
      const checked = { table, written, row, values: valuesIn(ROW_SCHEMAS[table], row), bundle, today };
      return checks.flatMap((check) => [...check(checked)]);
    }),
  );
  return [...oversizeTables(bundle), ...rowProblems];
}

/** For a built bundle, from its JSON. */
export const bundleProblems = (data, bundle) => problemsFrom(BUNDLE_CHECKS, data, bundle);

/** For the content folder, from each file's rows. */
export const contentProblems = (writtenTables, bundle) => [
  ...problemsFrom([...BUNDLE_CHECKS, missingTranslations, tableFaults], writtenTables, bundle),
  ...answerProblems(bundle),
];

/** Reads the rows as written, so it can run on content that is not valid. */
export const misnamedTowns = (writtenRows) => problemsIn('municipalities', writtenRows, misnamedTownFaults);
