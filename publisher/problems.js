import { idField } from '../domain/bundle/format.js';
import { counted, EditorError, indented } from './terminal.js';

// How Valibot words an absent field.
const ABSENT = /^Invalid key: .* received undefined$/;

/** Stops with each problem's file, row and field. `placeOf(problem)` names the file, and its line if it can. */
export function refuseProblems(problems, data, placeOf) {
  if (problems.length === 0) return;
  const lines = problems.map((problem) => {
    const { table, row, field, detail } = problem;
    const id = data?.[table]?.[row]?.[idField(table)];
    const rowName = row !== null && `row ${row + 1}${id ? ` (${id})` : ''}`;
    return `${[placeOf(problem), rowName, field].filter(Boolean).join(', ')}: ${detail.replace(ABSENT, 'It is missing')}`;
  });
  throw new EditorError(`${counted(problems.length, 'problem')} found:\n${indented(lines)}`);
}
