import { withDatabase, withTransaction } from './connection.js';

/** Unlinks the saved vehicles whose catalog entry is gone, and relinks those whose entry is back. */
export const FOLLOW_CATALOG = `
  UPDATE myVehicles SET formerVehicleId = vehicleId, vehicleId = NULL, unlinkNoticePending = 1
  WHERE vehicleId IS NOT NULL AND vehicleId NOT IN (SELECT id FROM vehicles);
  UPDATE myVehicles SET vehicleId = formerVehicleId, formerVehicleId = NULL, unlinkNoticePending = 0
  WHERE vehicleId IS NULL AND formerVehicleId IN (SELECT id FROM vehicles);`;

export const listMyVehicles = () =>
  withDatabase((database) => database.getAllAsync('SELECT * FROM myVehicles ORDER BY createdAt, rowid'));

/** Creates or edits. Choosing a catalog vehicle replaces the link that an update had removed. */
export const saveMyVehicle = (
  { id, nickname, vehicleId, manualCertificateNo, purchaseDate, notes },
  savedAt,
) =>
  withTransaction(async (database) => {
    await database.runAsync(
      `INSERT INTO myVehicles (id, nickname, vehicleId, manualCertificateNo, purchaseDate, notes, createdAt, updatedAt)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         nickname = excluded.nickname, vehicleId = excluded.vehicleId,
         manualCertificateNo = excluded.manualCertificateNo, purchaseDate = excluded.purchaseDate,
         notes = excluded.notes, updatedAt = excluded.updatedAt,
         formerVehicleId = iif(excluded.vehicleId IS NULL, formerVehicleId, NULL),
         unlinkNoticePending = unlinkNoticePending AND excluded.vehicleId IS NULL`,
      [id, nickname, vehicleId, manualCertificateNo, purchaseDate, notes, savedAt, savedAt],
    );
    // An update may have removed the entry while the form was open.
    await database.execAsync(FOLLOW_CATALOG);
  });

export const deleteMyVehicle = (id) =>
  withDatabase((database) => database.runAsync('DELETE FROM myVehicles WHERE id = ?', id));

export const dismissUnlinkNotices = (ids) =>
  withDatabase((database) =>
    database.runAsync(
      'UPDATE myVehicles SET unlinkNoticePending = 0 WHERE id IN (SELECT value FROM json_each(?))',
      JSON.stringify(ids),
    ),
  );
