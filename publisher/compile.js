import * as v from 'valibot';

import { CONTENT_TABLES } from '../domain/bundle/format.js';
import { municipalitySchema } from '../domain/bundle/tables/municipalities.js';
import { ruleSchema } from '../domain/bundle/tables/rules.js';
import { validateBundle } from '../domain/bundle/validate.js';
import { compareKeys } from '../utils/text.js';
import { contentProblems, misnamedTowns } from './checks/index.js';
import { readContentFile } from './contentFile.js';
import { withLegalDates } from './legalDates.js';
import { allMunicipalities } from './municipalityRows.js';
import { readPhotos } from './photos.js';
import { refuseProblems } from './problems.js';
import { progress } from './terminal.js';
import { momentOf, publishedVehicles } from './vehicleRows.js';

// The validator takes whole bundles. Each command sets the real version and date.
const UNRELEASED = { version: 1, publishedAt: '1970-01-01T00:00:00Z' };
const TOWN_DEFAULTS = v.getDefaults(municipalitySchema);

const byTable = (valueFor) => Object.fromEntries(CONTENT_TABLES.map((table) => [table, valueFor(table)]));

/** The content that the files' rows make, with the folder's photos. Stops if anything in it is wrong. */
export function compileFiles(folder, files) {
  const written = byTable((table) => withLegalDates(files[table].rows, files.limits.rows));
  const photos = readPhotos(folder, written.vehicles);
  const validRules = written.rules.filter((rule) => v.is(ruleSchema, rule));
  const editedTowns = allMunicipalities(written.municipalities);
  // Thousands of rows that no editor wrote, and that need no checking.
  const atlasTowns = editedTowns.splice(written.municipalities.length);
  const draft = {
    ...UNRELEASED,
    ...written,
    vehicles: publishedVehicles(written.vehicles, validRules).map((row) => ({
      ...row,
      photoUrl: photos.get(row.id)?.name,
    })),
    municipalities: editedTowns,
    news: written.news.map((row) => ({ ...row, publishedAt: momentOf(row.publishedAt) })),
  };
  const placeOf = (problem) => files[problem.table].placeOf(problem);

  const { bundle, problems } = validateBundle(draft, { strict: true });
  // A wrong code explains whatever else is wrong with a town's row.
  refuseProblems(misnamedTowns(written.municipalities), draft, placeOf);
  refuseProblems(bundle ? contentProblems(written, bundle) : problems, draft, placeOf);

  bundle.municipalities.push(...atlasTowns.map((town) => ({ ...TOWN_DEFAULTS, ...town })));
  bundle.municipalities.sort((left, right) => compareKeys(left.ineCode, right.ineCode));
  return { content: bundle, photos: [...photos.values()], files };
}

/** The content folder as the app will see it, with its photos and its files. */
export function compileContent(folder) {
  progress(`Reading ${folder}…`);
  const files = byTable((table) => readContentFile(folder, table));
  return compileFiles(folder, files);
}
