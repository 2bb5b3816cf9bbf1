import { withDatabase, withTransaction } from './connection.js';

/**
 * @typedef {object} CheckRecord A result as Check showed it. Nothing in it changes afterwards.
 * @property {string} id
 * @property {?string} vehicleId
 * @property {?string} myVehicleId
 * @property {?string} ineCode
 * @property {?string} townName
 * @property {{ pass: number, fail: number, unknown: number }} resultSummary
 * @property {object} shown The vehicle's `nickname`, `model` and `number`, the technical `state`, and the
 *   `answer` as `{ code, tone, wording }`, with its words in each language. Release 1.0.0 had no answer.
 */

/** A result that is already in the history moves to its top. */
export const saveCheckRecord = ({ id, vehicleId, myVehicleId, ineCode, resultSummary, shown }, savedAt) =>
  withTransaction(async (database) => {
    const columns = 'vehicleId, myVehicleId, ineCode, resultSummary, shown';
    const result = [vehicleId, myVehicleId, ineCode, JSON.stringify(resultSummary), JSON.stringify(shown)];
    await database.runAsync(`DELETE FROM checkRecords WHERE (${columns}) IS (?, ?, ?, ?, ?)`, result);
    await database.runAsync(
      `INSERT INTO checkRecords (${columns}, id, createdAt, townName)
       VALUES (?, ?, ?, ?, ?, ?, ?, (SELECT name FROM municipalities WHERE ineCode = ?))`,
      [...result, id, savedAt, ineCode],
    );
  });

/** Newest first. `isVehicleRemoved` once the saved vehicle is deleted, or an unsaved one leaves the catalog. */
export async function listCheckRecords({ limit, offset }) {
  const rows = await withDatabase((database) =>
    database.getAllAsync(
      `SELECT *, CASE
         WHEN myVehicleId IS NOT NULL THEN myVehicleId NOT IN (SELECT id FROM myVehicles)
         WHEN vehicleId IS NOT NULL THEN vehicleId NOT IN (SELECT id FROM vehicles)
       END AS isVehicleRemoved
       FROM checkRecords ORDER BY createdAt DESC, rowid DESC LIMIT ? OFFSET ?`,
      [limit, offset],
    ),
  );
  return rows.map((row) => ({
    ...row,
    resultSummary: JSON.parse(row.resultSummary),
    shown: JSON.parse(row.shown),
    isVehicleRemoved: Boolean(row.isVehicleRemoved),
  }));
}

export const clearCheckRecords = () =>
  withDatabase((database) => database.runAsync('DELETE FROM checkRecords'));
