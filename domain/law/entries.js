import { oncePer } from '../../utils/oncePer.js';
import { isUpcoming } from '../check/legalDay.js';

/**
 * One thing that the Rules tab lists.
 * @typedef {{ id: string, table: 'rules' | 'infractions' | 'guides', row: object }} LawEntry
 */

/** @returns {LawEntry[]} Every rule, infraction and guide, in the editor's order. */
export const lawEntries = oncePer((content) =>
  ['rules', 'infractions', 'guides'].flatMap((table) =>
    content[table].map((row) => ({ id: row.id, table, row })),
  ),
);

export const LAW_SEGMENTS = ['regulations', 'conditions', 'infractions'];

/** Conditions also takes the guides, and rules of a kind that this version does not know. */
export function segmentOf({ table, row }) {
  if (table === 'infractions') return 'infractions';
  return row.kind === 'requirement' ? 'regulations' : 'conditions';
}

export const futureStartOf = (row, day) => (isUpcoming(row, day) ? row.effectiveFrom : null);
