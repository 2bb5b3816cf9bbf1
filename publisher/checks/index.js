// What the app would accept but we must not publish. Each check yields `[field, detail]` for one row, from
// `{ table, written, row, bundle, today }`: the row as written, the same row validated, and its whole bundle.
import { CONTENT_TABLES } from '../../domain/bundle/format.js';
import { legalDay } from '../../domain/check/legalDay.js';
import { answerProblems } from '../answerChecks.js';
import { misnamedTownFaults } from '../municipalityRows.js';
import { futureDates, missingTranslations, unknownFields } from './anyRow.js';
import { firstReleaseFaults } from './firstRelease.js';
import { oversizeFields, oversizeTables } from './sizes.js';
import { tableFaults } from './tables.js';

const BUNDLE_CHECKS = [unknownFields, futureDates, oversizeFields, firstReleaseFaults];

const problemsIn = (table, rows, faultsOf) =>
  rows.flatMap((written, row) =>
    [...faultsOf(written, row)].map(([field, detail]) => ({ table, row, field, detail })),
  );

function problemsFrom(checks, writtenTables, bundle) {
  const today = legalDay(new Date());
  const rowProblems = CONTENT_TABLES.flatMap((table) =>
    problemsIn(table, writtenTables[table] ?? [], (written, index) =>
      checks.flatMap((check) => [...check({ table, written, row: bundle[table][index], bundle, today })]),
    ),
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

/** This one needs no validated bundle. */
export const misnamedTowns = (writtenRows) => problemsIn('municipalities', writtenRows, misnamedTownFaults);
