// Edits that are valid one by one, and often not what the editor meant. Each function takes the changed `SheetRow`s.
import { figureSource } from '../../domain/catalog.js';
import { VEHICLE_FIELDS } from '../../domain/vehicleFields.js';
import { isFilled } from '../rowSchemas.js';
import { counted } from '../terminal.js';
import { cellOf, SHEET_FIELDS } from './sheetColumns.js';

/** Whether the column has the same values as before, on other rows. */
function isShuffled(changed, field) {
  const edits = changed.filter(({ changes }) => field in changes);
  const valuesOf = (side) => JSON.stringify(edits.map((edit) => cellOf(edit[side], field)).sort());
  return edits.length > 0 && valuesOf('row') === valuesOf('changes');
}

/** What the editor must confirm. */
export function doubtsAbout(changed) {
  const shuffled = Object.keys(SHEET_FIELDS).filter((field) => isShuffled(changed, field));
  const erased = changed.flatMap(({ changes }) => Object.values(changes).filter((value) => value === null));
  const outdated = changed.filter(({ isOutdated }) => isOutdated);
  return [
    shuffled.length > 0 &&
      `Vehicles would swap their ${shuffled.join(', ')}, as when a column is sorted without the others.`,
    erased.length > 0 && `Empty cells would erase ${counted(erased.length, 'value')}.`,
    outdated.length > 0 &&
      `This would undo changes made to ${counted(outdated.length, 'vehicle')} since the export.`,
  ].filter(Boolean);
}

/** The app shows each figure with its source, so a change to only one of the two may credit it wrongly. */
export function* sourceWarnings(changed) {
  for (const { place, row, changes } of changed) {
    const edited = { ...row, ...changes };
    for (const { name } of VEHICLE_FIELDS.filter((field) => isFilled(edited[field.name]))) {
      const { sourceRef } = figureSource(edited, name);
      const hasNewSource = sourceRef !== figureSource(row, name).sourceRef;
      if (hasNewSource === name in changes) continue;
      const credit = hasNewSource
        ? 'The old figure gets a new source'
        : 'The new figure keeps the old source';
      yield `${place}, ${name}: ${credit}. Check that it is in ${sourceRef}, or give its own in figureSources.`;
    }
  }
}
