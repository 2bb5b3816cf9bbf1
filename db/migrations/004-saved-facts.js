const entryWhere = (condition) => `json((
  SELECT json_object(
    'id', vehicles.id, 'brand', data->'brand', 'model', data->'model', 'version', data->'version',
    'aliases', data->'aliases', 'certificateNo', data->'certificateNo',
    'certificateStatus', data->'certificateStatus', 'category', data->'category'
  ) FROM vehicles WHERE ${condition} ORDER BY position
))`;

const LINKED_ENTRY = entryWhere('vehicles.id = vehicleId');
const NUMBERED_ENTRY = entryWhere(
  `upper(replace(replace(data->>'certificateNo', '-', ''), ' ', '')) = manualCertificateNo`,
);

// Release 1.0.0 kept only the id of a removed model, and no names in the history: those that can still be found
// are copied now.
export default `
  ALTER TABLE myVehicles ADD COLUMN label TEXT NOT NULL DEFAULT 'null';
  ALTER TABLE myVehicles ADD COLUMN given TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE myVehicles ADD COLUMN doneSteps TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE myVehicles ADD COLUMN seenEntries TEXT NOT NULL DEFAULT '{}';
  UPDATE myVehicles SET seenEntries = json_object(
    'byLink', json(iif(unlinkNoticePending, json_object('id', formerVehicleId), ${LINKED_ENTRY})),
    'byNumber', json(iif(manualCertificateNo IS NULL, NULL, ${NUMBERED_ENTRY}))
  );
  ALTER TABLE myVehicles DROP COLUMN unlinkNoticePending;

  ALTER TABLE checkRecords ADD COLUMN townName TEXT;
  ALTER TABLE checkRecords ADD COLUMN shown TEXT NOT NULL DEFAULT '{}';
  UPDATE checkRecords SET
    townName = (SELECT name FROM municipalities WHERE ineCode = checkRecords.ineCode),
    shown = json_object(
      'nickname', (SELECT nickname FROM myVehicles WHERE id = myVehicleId),
      'model', (
        SELECT iif(instr(lower(data->>'model'), lower(data->>'brand') || ' ') = 1, '', (data->>'brand') || ' ')
          || (data->>'model')
        FROM vehicles WHERE id = vehicleId
      ),
      'number', (SELECT data->>'certificateNo' FROM vehicles WHERE id = vehicleId),
      'state', CASE
        WHEN resultSummary->>'fail' > 0 THEN 'fail'
        WHEN resultSummary->>'unknown' > 0 THEN 'unknown'
        WHEN resultSummary->>'warning' IS NOT NULL THEN 'passIfSameModel'
        ELSE 'pass'
      END
    );
`;
