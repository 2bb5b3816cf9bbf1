import { oncePer } from '../utils/oncePer.js';
import { compact, fold } from '../utils/text.js';

const indexById = oncePer((rows) => new Map(rows.map((row) => [row.id, row])));

export const findById = (rows, id) => indexById(rows).get(id) ?? null;

export const isCertified = (vehicle) => vehicle.certificateStatus === 'valid';

export const isSameNumber = (left, right) => compact(left) === compact(right);

export const findByCertificate = (vehicles, number) =>
  vehicles.find(({ certificateNo }) => certificateNo && isSameNumber(certificateNo, number)) ?? null;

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
  fold(model).startsWith(`${fold(brand)} `) ? model : `${brand} ${model}`;
