const METRES_PER_DEGREE = 111_195;

/** Maps `[latitude, longitude]` to metres east and north of a position, taking the ground near it as flat. */
export function planeAround({ latitude, longitude }) {
  const metresEastPerDegree = METRES_PER_DEGREE * Math.cos((latitude * Math.PI) / 180);
  return (point) => ({
    x: (point[1] - longitude) * metresEastPerDegree,
    y: (point[0] - latitude) * METRES_PER_DEGREE,
  });
}

/** Metres from the plane's origin to a box given by its south-west and north-east corners; 0 inside it. */
export function distanceToBox(toPlane, box) {
  const low = toPlane(box[0]);
  const high = toPlane(box[1]);
  return Math.hypot(Math.max(low.x, -high.x, 0), Math.max(low.y, -high.y, 0));
}

function distanceToSegment(from, to) {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const squaredLength = dx * dx + dy * dy;
  const along = squaredLength && Math.min(1, Math.max(0, -(from.x * dx + from.y * dy) / squaredLength));
  return Math.hypot(from.x + along * dx, from.y + along * dy);
}

const passesDueEast = (from, to) =>
  from.y > 0 !== to.y > 0 && from.x - (from.y * (to.x - from.x)) / (to.y - from.y) > 0;

/**
 * Whether the plane's origin is inside an outline, and the metres to its edge. Counting crossings covers holes
 * and exclaves, and does not depend on the order or direction of the lines.
 */
export function measureOutline(toPlane, lines) {
  let inside = false;
  let toEdge = Infinity;
  for (const line of lines) {
    const points = line.map(toPlane);
    for (let end = 1; end < points.length; end++) {
      if (passesDueEast(points[end - 1], points[end])) inside = !inside;
      toEdge = Math.min(toEdge, distanceToSegment(points[end - 1], points[end]));
    }
  }
  return { inside, toEdge };
}
