import { BLANK_VEHICLE } from '../domain/savedVehicle.js';
import { withDatabase, withTransaction } from './connection.js';

/** Unlinks the saved vehicles whose catalog entry is gone, and relinks those whose entry is back. */
export const FOLLOW_CATALOG = `
  UPDATE myVehicles SET formerVehicleId = vehicleId, vehicleId = NULL
  WHERE vehicleId IS NOT NULL AND vehicleId NOT IN (SELECT id FROM vehicles);
  UPDATE myVehicles SET vehicleId = formerVehicleId, formerVehicleId = NULL
  WHERE vehicleId IS NULL AND formerVehicleId IN (SELECT id FROM vehicles);`;

const COLUMNS = Object.keys(BLANK_VEHICLE);
const JSON_COLUMNS = ['label', 'given', 'doneSteps', 'seenEntries'];
const PLACEHOLDERS = COLUMNS.map(() => '?');

const toValues = (saved) =>
  COLUMNS.map((column) => (JSON_COLUMNS.includes(column) ? JSON.stringify(saved[column]) : saved[column]));

const fromRow = (row) => ({
  ...row,
  ...Object.fromEntries(JSON_COLUMNS.map((column) => [column, JSON.parse(row[column])])),
});

/** Oldest first. */
export async function listMyVehicles() {
  const rows = await withDatabase((database) =>
    database.getAllAsync('SELECT * FROM myVehicles ORDER BY createdAt, rowid'),
  );
  return rows.map(fromRow);
}

/** Adds a new vehicle. */
export const saveMyVehicle = (vehicle, savedAt) =>
  withTransaction(async (database) => {
    await database.runAsync(
      `INSERT INTO myVehicles (${COLUMNS}, id, createdAt, updatedAt) VALUES (${PLACEHOLDERS}, ?, ?, ?)`,
      [...toValues({ ...BLANK_VEHICLE, ...vehicle }), vehicle.id, savedAt, savedAt],
    );
    // An update may have removed the entry while the form was open.
    await database.execAsync(FOLLOW_CATALOG);
  });

/** Replaces each of the vehicles, as it is stored now, with `change(saved)`. Fails if one has been deleted. */
export const updateMyVehicles = (ids, change, savedAt) =>
  withTransaction(async (database) => {
    for (const id of ids) {
      const row = await database.getFirstAsync('SELECT * FROM myVehicles WHERE id = ?', id);
      if (!row) throw new Error(`The saved vehicle ${id} has been deleted.`);
      await database.runAsync(
        `UPDATE myVehicles SET (${COLUMNS}, updatedAt) = (${PLACEHOLDERS}, ?) WHERE id = ?`,
        [...toValues(change(fromRow(row))), savedAt, id],
      );
    }
    await database.execAsync(FOLLOW_CATALOG);
  });

export const deleteMyVehicle = (id) =>
  withDatabase((database) => database.runAsync('DELETE FROM myVehicles WHERE id = ?', id));
