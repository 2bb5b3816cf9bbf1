import { existsSync } from 'node:fs';
import path from 'node:path';
import { isAlias, isMap, isScalar, isSeq, LineCounter, parseDocument, Scalar, visit } from 'yaml';

import { OPTIONAL_TABLES } from '../domain/bundle/format.js';
import { readUpTo } from './files.js';
import { EditorError } from './terminal.js';

const MAX_FILE_BYTES = 10_000_000;
// Control characters, line ends that YAML does not know, and what accents become in the wrong encoding.
const UNREADABLE = /[\0-\x08\x80-\x9f\u2028\u2029\ufffd]|Ã[¡-¿]|â€/;

/** YAML's own signs, which would drop a part of an unquoted text without any error. */
function swallowedText(node) {
  const sign = (isAlias(node) && '*') || (node.anchor && '&') || (node.tag && '!');
  if (sign) return `A text that starts with ${sign} needs quotes.`;
  const isText = node.type === Scalar.PLAIN && (typeof node.value === 'string' || node.source === '');
  // After quotes or a number, "# note" is meant as a comment and "#1" is not.
  return (
    node.comment &&
    (isText || (isScalar(node) && /^\d/.test(node.comment))) &&
    `"#${node.comment}" would be left out. Put the whole text in quotes, or the comment on a line of its own.`
  );
}

/** One table's YAML file: its rows, its document (comments included), and where each field is written. */
export function readContentFile(folder, table) {
  const file = path.join(folder, `${table}.yaml`);
  const isAbsent = OPTIONAL_TABLES.includes(table) && !existsSync(file);
  // The parser does not take a lone CR as a line's end.
  const text = isAbsent ? '' : readUpTo(file, MAX_FILE_BYTES).toString().replace(/\r\n?/g, '\n');
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false });
  const placeAt = (offset) => `${file}:${lineCounter.linePos(offset).line}`;
  const refuse = (offset, reason) => {
    throw new EditorError(`${placeAt(offset)}: ${reason}`);
  };

  const unreadable = text.search(UNREADABLE);
  if (unreadable >= 0) refuse(unreadable, 'Unreadable character. Save the file as UTF-8, or type it again.');
  const [error] = document.errors;
  if (error) refuse(error.pos[0], `Not valid YAML. ${error.message}`);
  visit(document, {
    Node(_key, node) {
      const reason = swallowedText(node);
      if (reason) refuse(node.range[0], reason);
    },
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
