// What the app would accept but we must not publish. Each check yields `[field, detail]` for one row, from
// `{ table, written, row, bundle, today }`: the row as written, the same row validated, and its whole bundle.
import { CONTENT_TABLES } from '../../domain/bundle/format.js';
import { legalDay } from '../../domain/check/legalDay.js';
import { futureDates, missingTranslations, unknownFields } from './anyRow.js';
import { firstReleaseFaults } from './firstRelease.js';
import { oversizeFields, oversizeTables } from './sizes.js';
import { tableFaults } from './tables.js';

const BUNDLE_CHECKS = [unknownFields, futureDates, oversizeFields, firstReleaseFaults];

function problemsFrom(checks, writtenTables, bundle) {
  const today = legalDay(new Date());
  const rowProblems = CONTENT_TABLES.flatMap((table) =>
    (writtenTables[table] ?? []).flatMap((written, index) =>
      checks
        .flatMap((check) => [...check({ table, written, row: bundle[table][index], bundle, today })])
        .map(([field, detail]) => ({ table, row: index, field, detail })),
    ),
  );
  return [...oversizeTables(bundle), ...rowProblems];
}

/** For a built bundle, from its JSON. */
export const bundleProblems = (data, bundle) => problemsFrom(BUNDLE_CHECKS, data, bundle);

/** For the content folder, from each file's rows. */
export const contentProblems = (writtenTables, bundle) =>
  problemsFrom([...BUNDLE_CHECKS, missingTranslations, tableFaults], writtenTables, bundle);
