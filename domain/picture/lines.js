import { boxAround, leanOf, offsetFrom } from './boxes.js';

/** @typedef {import('./boxes.js').Box & { text: string }} Line Its text is empty when it was seen but not read. */

const MAX_LEAN_IN_A_ROW = 20;
// In line heights. A data sheet leaves wide gaps between a caption and its value, and between its sections.
const MAX_GAP_ALONG = 8;
const MAX_GAP_ACROSS = 6;
const MAX_HEIGHT_RATIO = 6;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
// The longer a line, the truer its angle.
const weightOf = ({ width, height }) => width * width * height;

/** The way that most of the text runs. Lines that cross it, as up the sides of a register label, do not count. */
export function directionOf(lines) {
  const { degrees } = lines.reduce((heaviest, line) =>
    weightOf(line) > weightOf(heaviest) ? line : heaviest,
  );
  const along = lines.filter((line) => Math.abs(leanOf(line, degrees)) <= MAX_LEAN_IN_A_ROW);
  return (
    degrees + sum(along.map((line) => leanOf(line, degrees) * weightOf(line))) / sum(along.map(weightOf))
  );
}

/** One printed row a line, so that a value follows its caption in whatever order the reader gave them. */
export function textOf(lines) {
  const read = lines.filter((line) => line.text);
  if (read.length === 0) return '';
  const page = { x: 0, y: 0, degrees: directionOf(read) };
  const rows = [];
  const placed = read.map((line) => ({ ...line, ...offsetFrom(page, line) }));
  for (const line of placed.sort((above, below) => above.y - below.y)) {
    const row = rows.find(
      ([first]) =>
        line.y - first.y < Math.min(line.height, first.height) / 2 &&
        Math.abs(leanOf(line, first.degrees)) <= MAX_LEAN_IN_A_ROW,
    );
    if (row) row.push(line);
    else rows.push([line]);
  }
  const rowText = (row) => row.sort((left, right) => left.x - right.x).map((line) => line.text);
  return rows.map((row) => rowText(row).join(' ')).join('\n');
}

function areNeighbours(line, other) {
  const { x, y } = offsetFrom(line, other);
  const { width, height } = boxAround([other], line.degrees);
  const unit = Math.min(line.height, other.height);
  return (
    Math.max(line.height, other.height) < MAX_HEIGHT_RATIO * unit &&
    Math.abs(x) - (line.width + width) / 2 < MAX_GAP_ALONG * unit &&
    Math.abs(y) - (line.height + height) / 2 < MAX_GAP_ACROSS * unit
  );
}

// A label's certificate, year and serial number each hold four digits in a row; an advert's prose seldom does.
const likenessToLabel = (block) =>
  sum(block.map(({ text }) => (/\d{4}/.test(text) ? 10 : 0) + (text === '' ? 2 : 0))) +
  Math.min(block.length, 5);

/** Groups lines that stand together. The block most like a label comes first. */
export function blocksOf(lines) {
  let blocks = [];
  for (const line of lines) {
    const touched = blocks.filter((block) => block.some((other) => areNeighbours(line, other)));
    blocks = [...blocks.filter((block) => !touched.includes(block)), [line, ...touched.flat()]];
  }
  return blocks.sort((first, second) => likenessToLabel(second) - likenessToLabel(first));
}
