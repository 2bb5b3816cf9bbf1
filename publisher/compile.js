import { CONTENT_TABLES } from '../domain/bundle/format.js';
import { validateBundle } from '../domain/bundle/validate.js';
import { compareKeys } from '../utils/text.js';
import { readContentFile } from './contentFile.js';
import { editorialProblems } from './editorialChecks.js';
import { allMunicipalities } from './municipalityRows.js';
import { readPhotos } from './photos.js';
import { refuseProblems } from './problems.js';
import { progress } from './terminal.js';
import { momentOf, publishedVehicle } from './vehicleRows.js';

// The validator takes whole bundles. Each command sets the real version and date.
const UNRELEASED = { version: 1, publishedAt: '1970-01-01T00:00:00Z' };

/** The content folder as the app will see it, with its photos and files. Stops if anything in it is wrong. */
export function compileContent(folder) {
  progress(`Reading ${folder}…`);
  const files = Object.fromEntries(CONTENT_TABLES.map((table) => [table, readContentFile(folder, table)]));
  const photos = readPhotos(folder, files.vehicles.rows);
  const draft = {
    ...UNRELEASED,
    ...Object.fromEntries(CONTENT_TABLES.map((table) => [table, files[table].rows])),
    vehicles: files.vehicles.rows.map((row) => ({
      ...publishedVehicle(row),
      photoUrl: photos.get(row.id)?.name,
    })),
    municipalities: allMunicipalities(files.municipalities.rows),
    news: files.news.rows.map((row) => ({ ...row, publishedAt: momentOf(row.publishedAt) })),
  };
  const placeOf = (problem) => files[problem.table].placeOf(problem);

  const { bundle, problems } = validateBundle(draft);
  refuseProblems(bundle ? editorialProblems(files, bundle) : problems, draft, placeOf);

  bundle.municipalities.sort((left, right) => compareKeys(left.ineCode, right.ineCode));
  return { content: bundle, photos: [...photos.values()], files };
}
