import { CONTENT_TABLES } from '../domain/bundle/format.js';
import { isCertified } from '../domain/catalog.js';
import { hasEnded, isUpcoming } from '../domain/check/legalDay.js';
import { describeGroup, rowsById } from './difference.js';
import { isFilled } from './rowSchemas.js';

const ceases = (holds) => (before, after, day) => holds(before, day) && !holds(after, day);

const isInForce = (row, day) => !isUpcoming(row, day) && !hasEnded(row, day);

const isCutShort = (before, after, day) =>
  (isUpcoming(after, day) && after.effectiveFrom > before.effectiveFrom) ||
  (after.effectiveUntil && !(before.effectiveUntil && before.effectiveUntil <= after.effectiveUntil));

const hasNewConditions = (before, after) =>
  after.appliesTo && JSON.stringify(after.appliesTo) !== JSON.stringify(before.appliesTo);

/** What a row can lose while it stays in its table. The first that fits is reported. */
const ROW_LOSSES = {
  vehicles: {
    'no longer certified': ceases(isCertified),
    'no longer over the speed limit': ceases(({ category }) => category === 'other'),
  },
  rules: {
    'no longer in force': ceases(isInForce),
    'no longer tested': ceases(({ kind, field }) => kind === 'requirement' && field),
    'starting later or ending sooner': isCutShort,
    'limited to other vehicles': hasNewConditions,
  },
  infractions: { 'no longer in force': ceases(isInForce) },
  municipalities: { 'left without local rules': ceases(({ localRules }) => localRules) },
};

function lossOf(table, before, after, day) {
  if (!after) return 'removed';
  const [loss] = Object.entries(ROW_LOSSES[table] ?? {}).find(([, fits]) => fits(before, after, day)) ?? [];
  const emptied = Object.keys(before).filter((field) => isFilled(before[field]) && !isFilled(after[field]));
  return loss ?? (emptied.length > 0 && `left without ${emptied.join(', ')}`);
}

function tableLosses(table, live, content, day) {
  const after = rowsById(content, table);
  const groups = {};
  for (const [id, before] of rowsById(live, table)) {
    const loss = lossOf(table, before, after.get(id), day);
    if (loss) (groups[loss] ??= []).push([id, before]);
  }
  return Object.entries(groups).flatMap(([loss, rows]) => describeGroup(table, loss, rows));
}

/** What users have in the live bundle and would not have in `content`, in words. */
export const describeLosses = (live, content, day) =>
  CONTENT_TABLES.flatMap((table) => tableLosses(table, live, content, day)).join('\n');
