import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isMap, isSeq, LineCounter, parseDocument, visit } from 'yaml';

import { OPTIONAL_TABLES } from '../domain/bundle/format.js';
import { EditorError } from './terminal.js';

/** One table's YAML file: its rows, its document (comments included), and where each field is written. */
export function readContentFile(folder, table) {
  const file = path.join(folder, `${table}.yaml`);
  const text = OPTIONAL_TABLES.includes(table) && !existsSync(file) ? '' : readFileSync(file, 'utf8');
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false });
  const placeAt = (offset) => `${file}:${lineCounter.linePos(offset).line}`;
  const refuse = (offset, reason) => {
    throw new EditorError(`${placeAt(offset)}: ${reason}`);
  };

  if (text.includes('\uFFFD'))
    refuse(text.indexOf('\uFFFD'), 'Unreadable character. Save the file as UTF-8.');
  const [error] = document.errors;
  if (error) refuse(error.pos[0], `Not valid YAML. ${error.message}`);
  visit(document, {
    Alias: (_key, { range }) => refuse(range[0], 'A text that starts with * needs quotes.'),
  });
  document.contents ??= document.createNode([]);
  if (!isSeq(document.contents)) refuse(0, 'Expected a list of rows, each starting with "- ".');
  const { items } = document.contents;
  const stray = items.find((item) => !isMap(item));
  if (stray) refuse(stray.range[0], 'Expected a row of "field: value" lines.');

  function placeOf({ row, field }) {
    const node = (field && items[row]?.getIn(field.split('.'), true)) || items[row];
    return node?.range ? placeAt(node.range[0]) : file;
  }
  return { file, document, rows: document.toJS(), placeOf };
}
