/**
 * Follows `wanted` from index `at` to its end (`step` 1) or its start (`step` -1) along `text` from
 * `position`. Gives the fewest edits within `budget` and the first position not used, or null.
 */
export function align(wanted, at, text, position, step, budget) {
  let next = at;
  let reached = position;
  const stop = step > 0 ? wanted.length : -1;
  while (next !== stop && wanted[next] === text[reached]) {
    next += step;
    reached += step;
  }
  if (next === stop) return { edits: 0, reached };
  if (budget === 0) return null;

  let best = null;
  if (reached >= 0 && reached < text.length) {
    best = align(wanted, next + step, text, reached + step, step, budget - 1);
    const spare = (best ? best.edits : budget) - 1;
    if (spare >= 0) best = align(wanted, next, text, reached + step, step, spare) ?? best;
  }
  const spare = (best ? best.edits : budget) - 1;
  if (spare >= 0) best = align(wanted, next + step, text, reached, step, spare) ?? best;
  return best && { edits: best.edits + 1, reached: best.reached };
}

/** Equal, or apart by one changed, lost or added character. */
export const withinOneEdit = (left, right) =>
  Math.abs(left.length - right.length) <= 1 && align(`${left}$`, 0, `${right}$`, 0, 1, 1) !== null;
