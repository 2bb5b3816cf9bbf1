// The encoded polyline format: each coordinate is a step from the last, five bits to a character. Lines stay
// encoded until a look-up needs one, which keeps the function small and quick to start.
const STEPS_PER_DEGREE = 1e5;
const FIRST_CHARACTER = 63;
const MORE_FOLLOWS = 0b100000;
const PAYLOAD = 0b11111;

/** Encodes `[latitude, longitude]` points, to about a metre. */
export function encodePolyline(points) {
  const coordinates = points.flat().map((degrees) => Math.round(degrees * STEPS_PER_DEGREE));
  let text = '';
  coordinates.forEach((coordinate, index) => {
    const step = coordinate - (coordinates[index - 2] ?? 0);
    let bits = step < 0 ? ~(step << 1) : step << 1;
    for (; bits > PAYLOAD; bits >>= 5) {
      text += String.fromCharCode(FIRST_CHARACTER + MORE_FOLLOWS + (bits & PAYLOAD));
    }
    text += String.fromCharCode(FIRST_CHARACTER + bits);
  });
  return text;
}

export function decodePolyline(text) {
  let cursor = 0;
  function readStep() {
    let bits = 0;
    for (let shift = 0, group = MORE_FOLLOWS; group & MORE_FOLLOWS; shift += 5) {
      group = text.charCodeAt(cursor++) - FIRST_CHARACTER;
      bits |= (group & PAYLOAD) << shift;
    }
    return bits & 1 ? ~(bits >> 1) : bits >> 1;
  }
  const points = [];
  for (let latitude = 0, longitude = 0; cursor < text.length;) {
    latitude += readStep();
    longitude += readStep();
    points.push([latitude / STEPS_PER_DEGREE, longitude / STEPS_PER_DEGREE]);
  }
  return points;
}
