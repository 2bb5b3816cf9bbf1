// No foreign key points at the catalog: replacing it would unlink even the vehicles that stay.
export default `
  CREATE TABLE myVehicles (
    id TEXT PRIMARY KEY NOT NULL, nickname TEXT NOT NULL, vehicleId TEXT,
    formerVehicleId TEXT, unlinkNoticePending INTEGER NOT NULL DEFAULT 0,
    manualCertificateNo TEXT, purchaseDate TEXT, notes TEXT NOT NULL,
    createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  );
  CREATE TABLE checkRecords (
    id TEXT PRIMARY KEY NOT NULL, vehicleId TEXT, myVehicleId TEXT, ineCode TEXT,
    resultSummary TEXT NOT NULL, createdAt TEXT NOT NULL
  );
  CREATE INDEX checkRecordsByDate ON checkRecords (createdAt);
  CREATE TABLE recentQueries (text TEXT PRIMARY KEY NOT NULL COLLATE NOCASE, at TEXT NOT NULL);
`;
