// A spreadsheet runs a cell that starts like a formula, and rewrites one that looks like a number or a date:
// 07304 becomes 7304, and 3-4 the third of April. After an apostrophe, a cell stays text.

const FORMULA_OR_GUARD = /^[=+\-@#＝＋－＠'’]/;
const MONTHS =
  'jan(uary)?|feb(ruary|rero)?|mar(ch|zo)?|a[pb]r(il)?|mayo?|june?|july?|ju[nl]io|aug(ust)?|ago(sto)?|' +
  'sept?(ember|iembre)?|oct(ober|ubre)?|nov(ember|iembre)?|dec(ember)?|dic(iembre)?|ene(ro)?';
const WORD_OF_A_VALUE = new RegExp(`^([etz]|[ap]m?|true|false|verdadero|falso|${MONTHS})$`, 'i');
const STARTS_LIKE_A_CODE = /^\p{L}\d/u;
const REWRITTEN_CODE = /^\d([.,]\d+)?E[+-]\d+$|^\d{1,4}([/-])\d{1,2}\2\d{2,4}$|^\d{1,2}-\p{L}{3,4}\.?$/iu;

export const looksLikeValue = (text) =>
  text !== '' &&
  !STARTS_LIKE_A_CODE.test(text) &&
  (text.match(/\p{L}+/gu) ?? []).every((word) => WORD_OF_A_VALUE.test(word));

/** Scientific notation or a date, which is no model's name. */
export const looksRewritten = (cell) => REWRITTEN_CODE.test(cell);

export const rewrittenFault = (cell) =>
  `The spreadsheet may have made "${cell}" out of a code. Write the code with ' before it, as in '07304.`;

export const guarded = (text) => (FORMULA_OR_GUARD.test(text) || looksLikeValue(text) ? `'${text}` : text);

export const unguarded = (cell) => cell.replace(/^['’]/, '');
