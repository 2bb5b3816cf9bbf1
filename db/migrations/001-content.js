export default `
  CREATE TABLE vehicles (
    id TEXT PRIMARY KEY NOT NULL, brand TEXT NOT NULL, model TEXT NOT NULL, version TEXT, aliases TEXT,
    certificateNo TEXT, certificateStatus TEXT NOT NULL, category TEXT, selfBalancing INTEGER,
    maxSpeedKmh REAL, powerW REAL, massKg REAL, wheelInch REAL, brakes INTEGER,
    hasLights INTEGER, hasBell INTEGER, hasReflectors INTEGER, battery TEXT, photoUrl TEXT,
    sourceRef TEXT NOT NULL, verifiedAt TEXT, figuresSourceRef TEXT, figuresTrust TEXT, updatedAt TEXT NOT NULL
  );
  CREATE TABLE rules (
    id TEXT PRIMARY KEY NOT NULL, kind TEXT NOT NULL, title TEXT NOT NULL, body TEXT NOT NULL,
    field TEXT, operator TEXT, value TEXT, appliesTo TEXT,
    legalRef TEXT NOT NULL, effectiveFrom TEXT NOT NULL, effectiveUntil TEXT, translations TEXT
  );
  CREATE TABLE infractions (
    id TEXT PRIMARY KEY NOT NULL, title TEXT NOT NULL, description TEXT NOT NULL, severity TEXT,
    fineRangeText TEXT NOT NULL, legalRef TEXT NOT NULL, effectiveFrom TEXT, relatedRuleIds TEXT, translations TEXT
  );
  CREATE TABLE municipalities (
    ineCode TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL, province TEXT NOT NULL, verified INTEGER NOT NULL,
    verifiedAt TEXT, localRules TEXT, sourceRef TEXT, translations TEXT, searchKey TEXT NOT NULL
  );
  CREATE TABLE news (
    id TEXT PRIMARY KEY NOT NULL, title TEXT NOT NULL, body TEXT NOT NULL, publishedAt TEXT NOT NULL,
    translations TEXT
  );
  CREATE TABLE contentBundle (
    version INTEGER NOT NULL, publishedAt TEXT NOT NULL, etag TEXT NOT NULL, downloadedAt TEXT NOT NULL
  );
`;
