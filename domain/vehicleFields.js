/**
 * @typedef {object} VehicleField
 * @property {string} name
 * @property {'amount' | 'count' | 'flag' | 'text'} type
 * @property {string} [unit]
 * @property {[number, number]} [range] Users can give this figure, within these bounds.
 * @property {boolean} [decisive] It can change the answer or the insurance, so even the short form asks for it.
 * @property {boolean} [filtered] The advanced search has a range for it.
 * @property {boolean} [guaranteed] A certificate vouches for it.
 */

/** @type {VehicleField[]} A vehicle's technical fields, in the sheet's order. */
export const VEHICLE_FIELDS = [
  { name: 'maxSpeedKmh', type: 'amount', unit: 'km/h', range: [1, 200], decisive: true, filtered: true },
  { name: 'powerW', type: 'amount', unit: 'W', range: [20, 30000], filtered: true },
  { name: 'massKg', type: 'amount', unit: 'kg', range: [1, 500], decisive: true, filtered: true },
  { name: 'wheelInch', type: 'amount', unit: '″', range: [2, 30] },
  { name: 'brakes', type: 'count', range: [0, 6] },
  { name: 'hasLights', type: 'flag', guaranteed: true },
  { name: 'hasBell', type: 'flag', guaranteed: true },
  { name: 'hasReflectors', type: 'flag', guaranteed: true },
  { name: 'battery', type: 'text' },
];

export const vehicleField = (name) => VEHICLE_FIELDS.find((field) => field.name === name);

/** All that can be known of a unit, and so all that a rule can test besides its certificate. */
export const FACT_NAMES = [...VEHICLE_FIELDS.map(({ name }) => name), 'selfBalancing', 'seat'];
