import * as v from 'valibot';

import { addDays } from '../domain/answer/limits.js';
import { day as daySchema } from '../domain/bundle/fields.js';

const LEGAL_DATE = /\$\{([a-z-]+?)([+-]\d{1,4})?\}/g;

export const inWords = (day, language, style = { dateStyle: 'long' }) =>
  new Date(day).toLocaleDateString(language === 'en' ? 'en-GB' : language, { ...style, timeZone: 'UTC' });

/**
 * The rows with each `${deadline}` or `${deadline-1}` replaced by that day of limits.yaml: as a date where it is the
 * whole field, and in words inside a text. One that names no day is left, for `answerProblems` to report.
 */
export function withLegalDates(rows, limits) {
  const days = new Map(limits.filter(({ day }) => v.is(daySchema, day)).map(({ id, day }) => [id, day]));

  const fillText = (text, language) =>
    text.replace(LEGAL_DATE, (placeholder, id, offset = 0) => {
      if (!days.has(id)) return placeholder;
      const day = addDays(days.get(id), Number(offset));
      return placeholder === text ? day : inWords(day, language);
    });

  function fill(value, language, isTranslations = false) {
    if (typeof value === 'string') return fillText(value, language);
    if (Array.isArray(value)) return value.map((item) => fill(item, language));
    if (value === null || typeof value !== 'object') return value;
    return Object.fromEntries(
      Object.entries(value).map(([key, inner]) => [
        key,
        fill(inner, isTranslations && /^[a-z]{2}$/.test(key) ? key : language, key === 'translations'),
      ]),
    );
  }
  return rows.map((row) => (JSON.stringify(row).includes('${') ? fill(row, 'en') : row));
}
