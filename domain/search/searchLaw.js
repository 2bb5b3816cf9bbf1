import { oncePer } from '../../utils/oncePer.js';
import { fold } from '../../utils/text.js';
import { hasEnded } from '../check/legalDay.js';
import { translatedText } from '../translations.js';

const TEXT_FIELDS = ['title', 'body', 'description', 'fineRangeText', 'legalRef'];

const ofKinds = (rules, kinds) => kinds.flatMap((kind) => rules.filter((rule) => rule.kind === kind));

const ROWS_OF_SEGMENT = {
  regulations: ({ rules }) => ofKinds(rules, ['requirement']),
  conditions: ({ rules }) => ofKinds(rules, ['permitted', 'prohibited', 'restriction']),
  infractions: ({ infractions }) => infractions,
};

export const LAW_SEGMENTS = Object.keys(ROWS_OF_SEGMENT);

const foldedTextsOf = oncePer(() => ({}));

const foldedText = (row, language) =>
  (foldedTextsOf(row)[language] ??= fold(
    TEXT_FIELDS.map((field) => translatedText(row, field, language)).join(' '),
  ));

/** The rules or infractions of a segment that hold every word of the query. Ended rules are left out. */
export function searchLaw(content, { segment, query, language, day }) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return ROWS_OF_SEGMENT[segment](content).filter(
    (row) => !hasEnded(row, day) && words.every((word) => foldedText(row, language).includes(word)),
  );
}
