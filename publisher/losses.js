import { CONTENT_TABLES } from '../domain/bundle/format.js';
import { isCertified } from '../domain/catalog.js';
import { hasEnded, isUpcoming } from '../domain/check/legalDay.js';
import { describeGroup, rowsById } from './difference.js';

/** What a row can lose while it stays in its table. */
const STANDINGS = {
  vehicles: { 'no longer certified': isCertified },
  rules: {
    'no longer in force': (rule, day) => !isUpcoming(rule, day) && !hasEnded(rule, day),
    'no longer tested': ({ kind, field }) => kind === 'requirement' && field,
  },
  infractions: { 'no longer in force': (infraction, day) => !isUpcoming(infraction, day) },
  municipalities: { 'left without local rules': ({ localRules }) => localRules },
};

function tableLosses(table, live, content, day) {
  const after = rowsById(content, table);
  const before = [...rowsById(live, table)];
  const lost = (has) =>
    before.filter(([id, row]) => after.has(id) && has(row, day) && !has(after.get(id), day));
  return [
    ['removed', before.filter(([id]) => !after.has(id))],
    ...Object.entries(STANDINGS[table] ?? {}).map(([loss, has]) => [loss, lost(has)]),
  ].flatMap(([loss, rows]) => describeGroup(table, loss, rows));
}

/** What users have in the live bundle and would not have in `content`, in words. */
export const describeLosses = (live, content, day) =>
  CONTENT_TABLES.flatMap((table) => tableLosses(table, live, content, day)).join('\n');
