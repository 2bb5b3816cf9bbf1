import { withDatabase } from './connection.js';

/** Saving the same check again completes its record instead of adding another. */
export const saveCheckRecord = ({ id, vehicleId, myVehicleId, ineCode, resultSummary }, savedAt) =>
  withDatabase((database) =>
    database.runAsync(
      `INSERT INTO checkRecords (id, vehicleId, myVehicleId, ineCode, resultSummary, createdAt) VALUES (?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET ineCode = excluded.ineCode`,
      [id, vehicleId, myVehicleId, ineCode, JSON.stringify(resultSummary), savedAt],
    ),
  );

/** Newest first. `nickname` is null once the saved vehicle has been deleted. */
export async function listCheckRecords({ limit, offset }) {
  const rows = await withDatabase((database) =>
    database.getAllAsync(
      `SELECT checkRecords.*, myVehicles.nickname, municipalities.name AS municipalityName
       FROM checkRecords
       LEFT JOIN myVehicles ON myVehicles.id = checkRecords.myVehicleId
       LEFT JOIN municipalities USING (ineCode)
       ORDER BY checkRecords.createdAt DESC, checkRecords.rowid DESC LIMIT ? OFFSET ?`,
      [limit, offset],
    ),
  );
  return rows.map((row) => ({ ...row, resultSummary: JSON.parse(row.resultSummary) }));
}
