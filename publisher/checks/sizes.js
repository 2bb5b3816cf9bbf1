// The most that a phone's screens are made to show. docs/editing-content.md states these limits.
import MarkdownIt from 'markdown-it';

import { CONTENT_TABLES } from '../../domain/bundle/format.js';

const MAX_ROWS = { vehicles: 20_000, municipalities: 10_000 };
const MAX_OTHER_ROWS = 1000;
const MAX_LIST_ITEMS = 100;
const MAX_NAME_LENGTH = 200;
const MAX_TEXT_LENGTH = 10_000;
const MAX_MARKDOWN_DEPTH = 16;
const NAME_FIELDS = [
  'id',
  'title',
  'name',
  'province',
  'brand',
  'model',
  'version',
  'battery',
  'factoryCodes',
  'otherNames',
  'spellings',
  'lines',
  'optionalWords',
  'headline',
  'gist',
];

const markdown = new MarkdownIt();

function markdownDepth(text) {
  let depth = 0;
  let deepest = 0;
  for (const { nesting } of markdown.parse(text, {}).flatMap((token) => token.children ?? token)) {
    depth += nesting;
    deepest = Math.max(deepest, depth);
  }
  return deepest;
}

function textExcess(text, path) {
  const limit = path.some((key) => NAME_FIELDS.includes(key)) ? MAX_NAME_LENGTH : MAX_TEXT_LENGTH;
  if (text.length > limit) return `It has ${text.length} characters, and the limit is ${limit}`;
  const mayNest = /[*_>~]|[-+.)]\s/.test(text);
  const isTooDeep = mayNest && markdownDepth(text) > MAX_MARKDOWN_DEPTH;
  return (
    isTooDeep && `Its lists, quotes or emphasis are nested past the limit of ${MAX_MARKDOWN_DEPTH} levels`
  );
}

export function* oversizeFields({ values }) {
  for (const { path, value } of values) {
    if (Array.isArray(value) && value.length > MAX_LIST_ITEMS) {
      yield [path.join('.'), `It has ${value.length} items, and the limit is ${MAX_LIST_ITEMS}`];
    }
    const excess = typeof value === 'string' && textExcess(value, path);
    if (excess) yield [path.join('.'), excess];
  }
}

export const oversizeTables = (bundle) =>
  CONTENT_TABLES.flatMap((table) => {
    const limit = MAX_ROWS[table] ?? MAX_OTHER_ROWS;
    const detail = `There are ${bundle[table].length} ${table}, and the limit is ${limit}`;
    return bundle[table].length > limit ? { table, row: null, field: null, detail } : [];
  });
