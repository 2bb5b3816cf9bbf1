import { withDatabase } from './connection.js';

export const listMyVehicles = () =>
  withDatabase((database) => database.getAllAsync('SELECT * FROM myVehicles ORDER BY createdAt, rowid'));

/** Creates or edits. Choosing a catalog vehicle replaces the link that an update had removed. */
export const saveMyVehicle = (
  { id, nickname, vehicleId, manualCertificateNo, purchaseDate, notes },
  savedAt,
) =>
  withDatabase((database) =>
    database.runAsync(
      `INSERT INTO myVehicles (id, nickname, vehicleId, manualCertificateNo, purchaseDate, notes, createdAt, updatedAt)
       VALUES ($id, $nickname, $vehicleId, $manualCertificateNo, $purchaseDate, $notes, $savedAt, $savedAt)
       ON CONFLICT (id) DO UPDATE SET
         nickname = $nickname, vehicleId = $vehicleId, manualCertificateNo = $manualCertificateNo,
         purchaseDate = $purchaseDate, notes = $notes, updatedAt = $savedAt,
         formerVehicleId = iif($vehicleId IS NULL, formerVehicleId, NULL),
         unlinkNoticePending = unlinkNoticePending AND $vehicleId IS NULL`,
      {
        $id: id,
        $nickname: nickname,
        $vehicleId: vehicleId,
        $manualCertificateNo: manualCertificateNo,
        $purchaseDate: purchaseDate,
        $notes: notes,
        $savedAt: savedAt,
      },
    ),
  );

export const deleteMyVehicle = (id) =>
  withDatabase((database) => database.runAsync('DELETE FROM myVehicles WHERE id = ?', id));

export const dismissUnlinkNotices = (ids) =>
  withDatabase((database) =>
    database.runAsync(
      'UPDATE myVehicles SET unlinkNoticePending = 0 WHERE id IN (SELECT value FROM json_each(?))',
      JSON.stringify(ids),
    ),
  );
