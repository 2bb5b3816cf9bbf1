// A figure outranks the catalog's in the answer, so one that could be something else is left unread.
import { lineAround, placeOf, textAt } from '../page.js';
import { asDigits } from './numbers.js';

// The plate's "Vmax" is read with its value, since VMAX is a brand too.
const SPEED =
  /((?<![a-km-z0-9])[vy][ .i]{0,2}m\w{0,2}\W*i?)?(?:\b(1[01]\d)|(\d[\dso]|\bz?\d))([.,]\d)?[ .]{0,3}(km[ .]?[/il1]? ?h|kph|mph|k[mn][a-z/]{0,2}\b|k\b)|(?:v[ .]{0,2}max *[:.(]|(?<=personal\W{0,4})vmax)[ :]*(\d\d\b)?/g;
const PER_HOUR = /h$|^km[/il]/;
const KMH_PER_MPH = 1.6;
// A speck may follow it, but not "km" or "kg".
const LONE_SPEED = /^\D*\b((?:1[01]|\d)\d(?:[.,]\d)?)(?: (?!k)[a-z]{1,2})?\W*$/;
const QUANTITY = /^[^a-z0-9]*(?:\(?(k?[gw])\)?[ :]*)?(\d+(?:[.,]\d+)?) ?(k?[gw])?[ .,;|]*$/;
const THOUSANDS = /^([1-9])[.,](\d{3})$/;
/** What a scooter can have. Its maximum load and a neighbouring row's figure fall outside. */
const PLAUSIBLE = {
  mass: { units: { kg: 1 }, least: 7, most: 70 },
  power: { units: { w: 1, kw: 1000 }, least: 150, most: 10_000 },
};
const YES_OR_NO = /^\W*(?:(si|yes)|no)\W*$/;

/** Everything printed like a speed. Its `value` is null where it may be a range: "30 km". */
function speedsWithUnits({ folded }, captions) {
  return [...folded.matchAll(SPEED)].map((match) => {
    const [, vmax, hundreds, digits, decimals = '', unit, bare] = match;
    const place = placeOf(match);
    if (!unit) return { ...place, value: Number(bare) || null };
    const isCaptioned = captions.some(
      ({ field, end }) => field === 'speed' && end <= place.start && place.start - end < 4,
    );
    const figure = Number(asDigits(hundreds ?? digits) + decimals.replace(',', '.'));
    const value = unit === 'mph' ? Math.floor(figure * KMH_PER_MPH) : figure;
    return { ...place, value: vmax || isCaptioned || PER_HOUR.test(unit) ? value : null };
  });
}

/** A figure in a box or a table's cell may be read after its unit, or on the line below or above. */
function speedNear({ folded }, caption) {
  const line = lineAround(folded, caption.start);
  const [after, below, above] = [
    { start: caption.end, end: line.end },
    lineAround(folded, line.end + 1),
    lineAround(folded, Math.max(0, line.start - 1)),
  ];
  const isALoneFigure = (place) =>
    LONE_SPEED.test(textAt(folded, place)) && (place === after || !/[a-z]/.test(textAt(folded, place)));
  const place = [after, below, above].find(isALoneFigure);
  return place
    ? { ...place, value: Number(LONE_SPEED.exec(textAt(folded, place))[1].replace(',', '.')) }
    : [];
}

export function findSpeeds(page, captions) {
  const speeds = speedsWithUnits(page, captions);
  if (speeds.some(({ value }) => value)) return speeds;
  const ofSpeed = captions.filter(({ field }) => field === 'speed');
  return [...speeds, ...ofSpeed.flatMap((caption) => speedNear(page, caption))];
}

/** The vehicle's `mass` or nominal `power`: one plausible figure, alone beside its caption. */
export function findQuantity({ folded }, captions, field) {
  const { units, least, most } = PLAUSIBLE[field];
  const found = captions.flatMap((caption) => {
    const match = caption.field === field && QUANTITY.exec(textAt(folded, caption.value));
    if (!match) return [];
    const unit = match[3] ?? match[1];
    const figure = match[2].replace(THOUSANDS, '$1$2');
    const value = Number(figure.replace(',', '.')) * (unit ? units[unit] : 1);
    return value >= least && value <= most ? { ...caption.value, value } : [];
  });
  return found.every(({ value }) => value === found[0].value) ? found[0] : undefined;
}

export function findSelfBalancing({ folded }, captions) {
  const place = captions.find(({ field }) => field === 'selfBalancing')?.value;
  const match = place && YES_OR_NO.exec(textAt(folded, place));
  return match ? { ...place, value: Boolean(match[1]) } : undefined;
}

/** A year that is no part of a date or a code, with its caption: the ñ of "Año" is seldom read right. */
export function findYear(rest) {
  const match =
    /(?<![a-z0-9/-]|\d\.|\b(?:en|de|in) )(?:a.{0,2}o\W{0,3})?([2z][0o][1-3z][\ds])(?![a-z0-9/-])/.exec(rest);
  return match ? { ...placeOf(match), value: Number(asDigits(match[1])) } : undefined;
}
