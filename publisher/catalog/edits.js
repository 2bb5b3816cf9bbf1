import { compileFiles } from '../compile.js';
import { nameWithVersion } from '../difference.js';
import { writeWhole } from '../files.js';
import { indented } from '../terminal.js';

/**
 * @typedef {object} CatalogEdit
 * @property {number} [index] The row of vehicles.yaml. Absent for a new one.
 * @property {object | null} changes New values by field, where null erases one. Null removes the row.
 * @property {string} [place] The line of the imported file that asks for it.
 */

export const listedName = (row) => `${row.certificateNo ?? row.id}  ${nameWithVersion(row)}`;

export const section = (title, lines) => `${title}: ${lines.length}\n${indented(lines)}`.trimEnd();

/**
 * Checks the content as it would be after the edits, and gives the function that saves them. They are made in the
 * YAML document, which keeps its comments, its order and every other field.
 * @param {CatalogEdit[]} edits
 */
export function prepareEdits(folder, files, edits) {
  const { file, document } = files.vehicles;
  const { contents } = document;
  const places = new Map();
  const removed = new Set();
  for (const { index = contents.items.length, changes, place } of edits) {
    const node = (contents.items[index] ??= Object.assign(document.createNode({}), { spaceBefore: true }));
    places.set(node, place);
    if (!changes) removed.add(node);
    for (const [field, value] of Object.entries(changes ?? {})) {
      if (value === null) node.delete(field);
      else node.set(field, value);
    }
  }
  contents.items = contents.items.filter((node) => !removed.has(node));

  const placeOf = ({ row }) => places.get(contents.items[row]) ?? file;
  compileFiles(folder, { ...files, vehicles: { rows: document.toJS(), placeOf } });
  return () => writeWhole(file, document.toString({ lineWidth: 0 }));
}
