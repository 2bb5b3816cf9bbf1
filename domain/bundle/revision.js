/**
 * How a table differs from the one installed.
 * @typedef {object} Revision
 * @property {string} published Its rows as published, one a line, which the next update is compared with.
 * @property {boolean[]} isInstalled For each row, whether the installed table has it, letter for letter.
 * @property {string[]} ids The id of each row.
 */

/** @returns {Revision | null} Null when the rows, and their order, are those of the `installed` text. */
export function revisionOf(rows, idField, installed) {
  const lines = rows.map((row) => JSON.stringify(row));
  const published = lines.join('\n');
  if (published === installed) return null;
  const installedLines = installed ? new Set(installed.split('\n')) : null;
  return {
    published,
    isInstalled: installedLines ? lines.map((line) => installedLines.has(line)) : [],
    ids: rows.map((row) => row?.[idField]),
  };
}
