import * as v from 'valibot';

import { day } from '../../domain/bundle/fields.js';
import { parseCertificateNumber } from '../../domain/certificateNumber.js';
import { fold } from '../../utils/text.js';
import { EditorError } from '../terminal.js';
import { guarded, looksLikeValue, looksRewritten, rewrittenFault, unguarded } from './cellGuard.js';
import { garbledFault, tidy } from './csvTable.js';

/**
 * @typedef {object} CellType How one kind of value is written in the spreadsheet. Empty cells never reach it.
 * @property {(value: *, style: { decimalMark: string }) => string} write
 * @property {(cell: string, context: CellContext) => *} read Throws an `EditorError` rather than guess.
 * @property {boolean} [isList]
 *
 * @typedef {object} CellContext
 * @property {*} current The field's value in the catalog.
 * @property {Function[]} dateOrders See `dateOrdersOf`.
 * @property {(message: string) => void} warn
 */

const TEXT_AS_FORMULA = /^="([^"]+)"$/;
const FORMULA_OR_ITS_ERROR = /^=|^#[¿¡]?[\p{Lu}/0]+[!?]$|^#N\/[AD]$|^Err:\d/u;
const FLAG_WORDS = new Map([
  ...['yes', 'y', 'si', 's', 'true', 'verdadero', '1'].map((word) => [word, true]),
  ...['no', 'n', 'false', 'falso', '0'].map((word) => [word, false]),
]);

function refuse(reason) {
  throw new EditorError(reason);
}

function checkUnguarded(cell, { current, warn }) {
  if (FORMULA_OR_ITS_ERROR.test(cell))
    refuse(`"${cell}" comes from a formula. Write an apostrophe before the text.`);
  if (!looksLikeValue(cell)) return;
  const wasCode = [current].flat().some((each) => looksLikeValue(each?.name ?? each ?? ''));
  if (wasCode || looksRewritten(cell)) refuse(rewrittenFault(cell));
  if (/\d/.test(cell))
    warn(`A spreadsheet takes "${cell}" for a number or a date. Check that it has lost no zero.`);
}

/** @type {CellType} */
export const textCell = {
  write: (text) => guarded(tidy(text)),
  read(cell, context) {
    const text = TEXT_AS_FORMULA.exec(cell)?.[1] ?? unguarded(cell);
    if (text === cell) checkUnguarded(cell, context);
    const garbled = garbledFault(text);
    return garbled ? refuse(garbled) : text;
  },
};

/** One of a few fixed words, which the content's checks then judge. */
export const wordCell = { write: (word) => word, read: (cell) => unguarded(cell).toLowerCase() };

export const flagCell = {
  write: (flag) => (flag ? 'yes' : 'no'),
  read: (cell) => FLAG_WORDS.get(fold(cell)) ?? refuse(`Expected yes or no, but found "${cell}".`),
};

export const certificateCell = {
  write: (number) => number,
  read: (cell) =>
    parseCertificateNumber(unguarded(cell))?.number ??
    refuse(`Expected a certificate number such as A1055, but found "${cell}".`),
};

const NUMBER_STYLES = [
  { shape: /^(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$/, thousands: '.' },
  { shape: /^(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/, thousands: ',' },
];

/** "1.500" is read both ways, and the field's range decides: 1500 for watts, and 1.5 for kilograms. */
export const numberCell = ({ unit = '', range: [least, most] = [0, Infinity] }) => ({
  write: (number, { decimalMark }) => String(number).replace('.', decimalMark),
  read(cell) {
    const typed = unguarded(cell).toLowerCase().replaceAll(' ', '').replace(/["”]$/, '″');
    const digits = typed.endsWith(unit.toLowerCase()) ? typed.slice(0, typed.length - unit.length) : typed;
    const readings = NUMBER_STYLES.filter(({ shape }) => shape.test(digits)).map(({ thousands }) =>
      Number(digits.replaceAll(thousands, '').replace(',', '.')),
    );
    const [number, other] = new Set(readings.filter((each) => each >= least && each <= most));
    if (other !== undefined) refuse(`"${cell}" could be ${number} or ${other}. Write one of those.`);
    return number ?? refuse(`Expected a number from ${least} to ${most}, but found "${cell}".`);
  },
});

const DATE_PARTS = /^(\d{1,4})[/.-](\d{1,2})[/.-](\d{1,4})(?:[ T]0?0:00(?::00)?)?$/;
const DATE_ORDERS = [(date, month, year) => [year, month, date], (month, date, year) => [year, month, date]];

function dayIn(cell, order) {
  const parts = DATE_PARTS.exec(unguarded(cell))?.slice(1);
  if (!parts) return null;
  const [year, month, date] = parts[0].length === 4 ? parts : order(...parts);
  const written = `${year.length === 2 ? '20' : ''}${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return v.is(day, written) ? written : null;
}

/** A spreadsheet saves all dates in one order, so a single 22/09/2026 settles that the day comes first. */
export function dateOrdersOf(cells) {
  const dates = [...new Set(cells)].filter((cell) => DATE_ORDERS.some((order) => dayIn(cell, order)));
  const fitting = DATE_ORDERS.filter((order) => dates.every((cell) => dayIn(cell, order)));
  return fitting.length > 0 ? fitting : DATE_ORDERS;
}

export const dayCell = {
  write: (date) => date,
  read(cell, { current, dateOrders }) {
    const readings = new Set(dateOrders.map((order) => dayIn(cell, order)).filter(Boolean));
    if (readings.has(current)) return current;
    const [date, other] = readings;
    if (other) refuse(`"${cell}" could be ${date} or ${other}. Write one of those, with ' before it.`);
    return date ?? refuse(`Expected a date such as 2026-09-22, but found "${cell}".`);
  },
};

/** Several items in one cell, with bars between them. A bar inside an item is written `\|`. */
export const listCell = ({ writeItem = String, readItem = String } = {}) => ({
  isList: true,
  write: (items) => textCell.write(items.map((item) => writeItem(item).replaceAll('|', '\\|')).join(' | ')),
  read: (cell, context) =>
    textCell
      .read(cell, context)
      .split(/(?<!\\)\|/)
      .map((item) => item.replaceAll('\\|', '|').trim())
      .filter(Boolean)
      .map(readItem),
});

export const aliasesCell = listCell({
  writeItem: ({ name, confirmed }) => (confirmed ? name : `${name} (?)`),
  readItem: (item) => ({ name: item.replace(/ ?\(\?\)$/, ''), confirmed: !item.endsWith('(?)') }),
});

export const figureSourcesCell = listCell({
  writeItem: ({ fields, trust, sourceRef }) => `${fields.join(', ')} (${trust}): ${sourceRef}`,
  readItem(item) {
    const [, fields, trust, sourceRef] =
      /^([\w, ]+)\((\w+)\) ?: ?(.+)$/.exec(item) ??
      refuse(`Expected "massKg, powerW (press): https://…", but found "${item}".`);
    return { fields: fields.split(/[, ]+/).filter(Boolean), sourceRef, trust };
  },
});
