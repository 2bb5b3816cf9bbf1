import * as v from 'valibot';

import { ROW_SCHEMAS } from '../../../domain/bundle/tables/index.js';
import { readContentFile } from '../../../publisher/contentFile.js';
import { withLegalDates } from '../../../publisher/legalDates.js';

const written = (table) => readContentFile('content', table).rows;
const published = (table) =>
  v.parse(v.array(ROW_SCHEMAS[table]), withLegalDates(written(table), written('limits')));

/** The editor's rules, infractions and guides, as the app holds them. */
export const realLaw = {
  rules: published('rules'),
  infractions: published('infractions'),
  guides: published('guides'),
};
