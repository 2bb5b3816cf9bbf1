// About 100 m: a block, not a doorway.
const DECIMALS = 3;
const ACCURACY_STEP_METRES = 25;
// A smaller figure would tell how close to the rounded point someone is.
const BEST_ACCURACY_METRES = 50;
const METRES_PER_DEGREE = 111_195;

const round = (degrees) => Number(degrees.toFixed(DECIMALS));

/** All of a location fix that leaves the device. Its accuracy grows by as much as rounding moved it. */
export function roundedPosition(fix) {
  const latitude = round(fix.latitude);
  const longitude = round(fix.longitude);
  const east = (longitude - fix.longitude) * Math.cos((latitude * Math.PI) / 180);
  const moved = Math.hypot(latitude - fix.latitude, east) * METRES_PER_DEGREE;
  const steps = Math.ceil((Math.max(0, fix.accuracy ?? 0) + moved) / ACCURACY_STEP_METRES);
  return { latitude, longitude, accuracy: Math.max(BEST_ACCURACY_METRES, steps * ACCURACY_STEP_METRES) };
}
