import MiniSearch from 'minisearch';

import { oncePer } from '../../utils/oncePer.js';
import { foldedWords } from '../../utils/text.js';
import { lawEntries } from '../law/entries.js';
import { translatedText } from '../translations.js';

const FIELDS = ['title', 'keywords', 'gist', 'body', 'description', 'legalRef'];

function buildIndex(entries, language) {
  const index = new MiniSearch({
    fields: FIELDS,
    tokenize: foldedWords,
    extractField: (position, field) =>
      field === 'id' ? position : translatedText(entries[position].row, field, language),
    searchOptions: { prefix: true, fuzzy: 0.2, boost: { title: 4, keywords: 3 } },
  });
  index.addAll([...entries.keys()]);
  return index;
}

const indexesOf = oncePer(() => ({}));

/** @returns {import('../law/entries.js').LawEntry[]} The rules, infractions and guides that match, best first. */
export function searchLaw(content, text, language) {
  const entries = lawEntries(content);
  const index = (indexesOf(content)[language] ??= buildIndex(entries, language));
  return index.search(text).map(({ id }) => entries[id]);
}
