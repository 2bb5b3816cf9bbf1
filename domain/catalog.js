import { oncePer } from '../utils/oncePer.js';
import { compact, fold } from '../utils/text.js';

const indexById = oncePer((rows) => new Map(rows.map((row) => [row.id, row])));

export const findById = (rows, id) => indexById(rows).get(id) ?? null;

export const isCertified = (vehicle) => vehicle.certificateStatus === 'valid';

/** No certificate covers a faster vehicle. */
export const MAX_CERTIFIED_KMH = 25;

export const isSameNumber = (left, right) => compact(left) === compact(right);

const indexByCertificate = oncePer((vehicles) => {
  const index = new Map();
  for (const vehicle of vehicles) {
    const key = vehicle.certificateNo && compact(vehicle.certificateNo);
    if (key && !index.has(key)) index.set(key, vehicle);
  }
  return index;
});

export const findByCertificate = (vehicles, number) =>
  indexByCertificate(vehicles).get(compact(number)) ?? null;

/** The date of our copy of the list of certified models. */
export const certifiedListDate = oncePer((vehicles) =>
  vehicles
    .filter(isCertified)
    .reduce(
      (newest, { verifiedAt }) => (verifiedAt && verifiedAt > (newest ?? '') ? verifiedAt : newest),
      null,
    ),
);

/** Some makers repeat the brand in the model, which would give "XIAOMI Xiaomi 5". */
export const vehicleName = ({ brand, model }) =>
  `${fold(model)} `.startsWith(`${fold(brand)} `) ? model : `${brand} ${model}`;

/** Most trusted first. A comparison site's figures are shown as unofficial. */
export const FIGURE_TRUSTS = ['manufacturer', 'press', 'comparator'];

/**
 * Where one of a vehicle's figures comes from: its own entry in `figureSources`, or else the row's source.
 * @returns {{ sourceRef: string | null, trust: 'manufacturer' | 'press' | 'comparator' | null }}
 */
export function figureSource(vehicle, field) {
  const own = vehicle.figureSources?.find(({ fields }) => fields.includes(field));
  return own
    ? { sourceRef: own.sourceRef, trust: own.trust }
    : { sourceRef: vehicle.figuresSourceRef, trust: vehicle.figuresTrust };
}

/** Release 1.0.0 applies `figuresTrust` to every figure, so it must be the least trusted of the row's sources. */
export const overstatesTrust = ({ figuresTrust, figureSources }) =>
  figureSources.some(({ trust }) => FIGURE_TRUSTS.indexOf(trust) > FIGURE_TRUSTS.indexOf(figuresTrust));
