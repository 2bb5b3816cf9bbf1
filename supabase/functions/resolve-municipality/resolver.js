import polyline from 'google-polyline';

import { distanceToBox, measureOutline, planeAround } from './geometry.js';

// A vaguer fix would only lengthen a list that nobody reads to the end.
const WIDEST_MARGIN_METRES = 20_000;
const MOST_CHOICES = 12;

// The boundaries do not say what lies beyond Spain's edge. In these boxes it may be another country.
// prettier-ignore
const LAND_BORDERS = Object.values({
  portugal: [[37.15, -8.9], [42.17, -6.17]],
  franceAndAndorra: [[42.32, -1.81], [43.4, 3.19]],
  gibraltar: [[36.1, -5.37], [36.16, -5.33]],
  moroccoAtCeuta: [[35.86, -5.39], [35.92, -5.335]],
  moroccoAtMelilla: [[35.26, -2.98], [35.33, -2.91]],
});

function areasWithin(margin, toPlane, { areas, lines }) {
  const reachOf = (area) => Math.max(margin, area.marginMetres ?? 0);
  return areas
    .filter((area) => distanceToBox(toPlane, area.box) <= reachOf(area))
    .map((area) => {
      // Lines stay encoded until a look-up needs them, which keeps the function quick to start.
      const outline = area.lines.map((index) => polyline.decode(lines[index]));
      const { inside, toEdge } = measureOutline(toPlane, outline);
      return { ...area, toEdge, distance: inside ? 0 : toEdge };
    })
    .filter((area) => area.distance <= reachOf(area))
    .sort((left, right) => left.distance - right.distance);
}

/**
 * The municipalities that a position may be in, nearest first. `certain` means that there is one, and that no
 * shared land or other country is within the margin either.
 */
export function resolvePosition(boundaries, position) {
  const margin = Math.min(WIDEST_MARGIN_METRES, Math.max(boundaries.marginMetres, position.accuracy ?? 0));
  const toPlane = planeAround(position);
  const areas = areasWithin(margin, toPlane, boundaries);
  const municipalities = areas.flatMap((area) => area.municipalities);
  // The drawn frontier strays beyond the margin in places, and there the cost is another country's law.
  const clearance = margin + boundaries.marginMetres;
  const wellInside = areas.some((area) => area.distance === 0 && area.toEdge > clearance);
  const mayBeAbroad = !wellInside && LAND_BORDERS.some((box) => distanceToBox(toPlane, box) <= margin);
  return {
    municipalities: municipalities.slice(0, MOST_CHOICES),
    certain: municipalities.length === 1 && areas.length === 1 && !mayBeAbroad,
  };
}
