/** The lines of `text` that a range touches, each cut into marked and unmarked pieces. Ranges are sorted. */
export function highlightedLines(text, ranges) {
  return [...text.matchAll(/[^\r\n]+/g)].flatMap(({ 0: line, index: lineStart }) => {
    const lineEnd = lineStart + line.length;
    const touching = ranges.filter(({ start, end }) => start < lineEnd && end > lineStart);
    if (touching.length === 0) return [];
    const edges = touching.flatMap(({ start, end }) => [Math.max(start, lineStart), Math.min(end, lineEnd)]);
    const pieces = [lineStart, ...edges].map((start, position) => ({
      start,
      text: text.slice(start, edges[position] ?? lineEnd),
      isMarked: position % 2 === 1,
    }));
    return [pieces.filter((piece) => piece.text !== '')];
  });
}
