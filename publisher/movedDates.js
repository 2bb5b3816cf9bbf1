import { addDays } from '../domain/answer/limits.js';
import { CONTENT_TABLES } from '../domain/bundle/format.js';
import { describeGroup, rowsById } from './difference.js';
import { inWords } from './legalDates.js';

const monthOf = (day) => day.slice(0, 7);
const daysAround = (day) => [-1, 0, 1].map((offset) => addDays(day, offset));

/** A test for rows that give the `former` day, the day before or after it, or its month if that changes too. */
function mentionTest(former, current) {
  const days = daysAround(former).filter((day) => day === former || !daysAround(current).includes(day));
  const phrases = ['en', 'es'].flatMap((language) => [
    ...days.map((day) => inWords(day, language)),
    ...(monthOf(former) === monthOf(current)
      ? []
      : [inWords(former, language, { month: 'long', year: 'numeric' })]),
  ]);
  const inText = new RegExp(`(?<!\\d)(${phrases.join('|')})`, 'i');
  return (row) =>
    [row.effectiveFrom, row.effectiveUntil, row.day].some((day) => days.includes(day)) ||
    inText.test(JSON.stringify(row));
}

/** Each day of limits.yaml that has moved while some row still gives the old one, with those rows, in words. */
export function describeOutdatedMentions(live, content) {
  const liveLimits = rowsById(live, 'limits');
  return content.limits
    .flatMap(({ id, day }) => {
      const former = liveLimits.get(id)?.day;
      if (!day || !former || day === former) return [];
      const mentions = mentionTest(former, day);
      const groups = CONTENT_TABLES.flatMap((table) => {
        const rows = [...rowsById(content, table)].filter(([, row]) => mentions(row));
        return describeGroup(table, 'to read again', rows);
      });
      const heading = `"${id}" moves from ${former} to ${day}, and these may still give the old date:`;
      return groups.length > 0 ? [heading, ...groups] : [];
    })
    .join('\n');
}
