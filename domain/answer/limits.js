import { oncePer } from '../../utils/oncePer.js';
import { findById } from '../catalog.js';

const DAY_MS = 86_400_000;

/** The rows of the `limits` table that the app reads, and the field that each one needs. */
export const LIMIT_ROWS = {
  deadline: { id: 'deadline', field: 'day' },
  cutOff: { id: 'cut-off', field: 'day' },
  insuranceMassKg: { id: 'insurance-mass', field: 'value' },
  insuranceSpeedKmh: { id: 'insurance-speed', field: 'value' },
  nearMassFromKg: { id: 'near-insurance-mass-from', field: 'value' },
  nearMassToKg: { id: 'near-insurance-mass-to', field: 'value' },
};

export const addDays = (day, days) => new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The content's dates and thresholds by name. Each is null when the content lacks it. */
export const limitsOf = oncePer(({ limits }) => {
  const named = Object.fromEntries(
    Object.entries(LIMIT_ROWS).map(([name, { id, field }]) => [name, findById(limits, id)?.[field] ?? null]),
  );
  const { deadline } = named;
  return { ...named, lastDay: deadline && addDays(deadline, -1), banDay: deadline && addDays(deadline, 1) };
});
