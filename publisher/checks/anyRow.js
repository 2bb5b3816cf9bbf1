import { isFilled, translatableFields } from '../rowSchemas.js';

const EDITOR_ONLY_FIELDS = { vehicles: ['use'] };
// verifiedAt, updatedAt, publishedAt and their like say when something happened.
const PAST_EVENT = /At$|^sourceDate$/;
const EARLIEST_YEAR = '1990';
const languageNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });

function droppedFields(written, kept) {
  if (!written || !kept || typeof written !== 'object') return [];
  return Object.keys(written).flatMap((key) =>
    Object.hasOwn(kept, key) ? droppedFields(written[key], kept[key]).map((inner) => `${key}.${inner}`) : key,
  );
}

/** The app ignores a field that it does not know, but here it is a typing mistake. */
export function* unknownFields({ table, written, row }) {
  for (const field of droppedFields(written, row)) {
    if (!EDITOR_ONLY_FIELDS[table]?.includes(field)) yield [field, 'There is no such field'];
  }
  for (const language of Object.keys(row.translations ?? {})) {
    if (!/^[a-z]{2,3}$/.test(language) || !languageNames.of(language)) {
      yield [`translations.${language}`, 'There is no such language. Spanish is es'];
    }
  }
}

export function* impossibleDates({ values, today }) {
  for (const { path, value } of values) {
    const day = PAST_EVENT.test(path.at(-1)) && /^\d{4}-\d\d-\d\d/.exec(value)?.[0];
    if (day && day > today) yield [path.join('.'), `${day} is in the future`];
    if (day && day < EARLIEST_YEAR) yield [path.join('.'), `${day} is before ${EARLIEST_YEAR}`];
  }
}

export function* missingTranslations({ values }) {
  for (const { path, value, schema } of values) {
    for (const field of translatableFields(schema)) {
      const [hasEnglish, hasSpanish] = [value[field], value.translations?.es?.[field]].map(isFilled);
      if (hasSpanish && !hasEnglish) yield [[...path, field].join('.'), 'The English text is missing'];
      if (hasEnglish && !hasSpanish) {
        yield [[...path, 'translations.es', field].join('.'), 'The Spanish text is missing'];
      }
    }
  }
}
