import { replaceContent } from '../../db/contentReplace.js';
import { validateBundle } from '../../domain/bundle/validate.js';
import { madeUpBundle, madeUpMunicipality } from './madeUpContent.js';

/** Installs a bundle whose municipalities are given as `[ineCode, name, province, otherFields]`. */
export function storeMunicipalities(rows) {
  const municipalities = rows.map(([ineCode, name, province, otherFields]) =>
    madeUpMunicipality({ ineCode, name, province, ...otherFields }),
  );
  return replaceContent(validateBundle(madeUpBundle({ municipalities }), { installed: {} }), {
    etag: 'test',
    downloadedAt: '2027-01-07T09:00:00Z',
  });
}
