import { createInterface } from 'node:readline';

const MAX_LISTED = 20;

/** A failure that the editor can act on, shown without a stack trace. */
export class EditorError extends Error {}

/** Progress and warnings go to standard error, which leaves standard output to results. */
export const progress = (message) => console.error(message);

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const alternatives = (words) => new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(words);

export const indented = (lines) => lines.map((line) => `  ${line}`).join('\n');

export const shortened = (lines) =>
  lines.length > MAX_LISTED
    ? [...lines.slice(0, MAX_LISTED), `… and ${lines.length - MAX_LISTED} more`]
    : lines;

/** Anything but a yes is a no, and so is having nobody to ask. */
export async function confirm(question, { yes }) {
  if (yes) return true;
  if (!process.stdin.isTTY) {
    progress(`${question} No terminal to ask in; pass --yes to confirm.`);
    return false;
  }
  process.stderr.write(`${question} [y/N] `);
  const answers = createInterface({ input: process.stdin });
  const { value = '' } = await answers[Symbol.asyncIterator]().next();
  answers.close();
  return /^(y|yes|s|s[ií])$/i.test(value.trim());
}
