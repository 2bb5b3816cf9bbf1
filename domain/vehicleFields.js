/** A vehicle's technical fields, in the sheet's order. A certificate vouches for those marked `guaranteed`. */
export const VEHICLE_FIELDS = [
  { name: 'maxSpeedKmh', type: 'amount', unit: 'km/h' },
  { name: 'powerW', type: 'amount', unit: 'W' },
  { name: 'massKg', type: 'amount', unit: 'kg' },
  { name: 'wheelInch', type: 'amount', unit: '″' },
  { name: 'brakes', type: 'count' },
  { name: 'hasLights', type: 'flag', guaranteed: true },
  { name: 'hasBell', type: 'flag', guaranteed: true },
  { name: 'hasReflectors', type: 'flag', guaranteed: true },
  { name: 'battery', type: 'text' },
];
