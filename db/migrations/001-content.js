// Municipalities are queried by column. The other tables are read whole, so `data` holds each row as JSON.
export default `
  CREATE TABLE vehicles (id TEXT PRIMARY KEY NOT NULL, position INTEGER, data TEXT NOT NULL);
  CREATE TABLE rules (id TEXT PRIMARY KEY NOT NULL, position INTEGER, data TEXT NOT NULL);
  CREATE TABLE infractions (id TEXT PRIMARY KEY NOT NULL, position INTEGER, data TEXT NOT NULL);
  CREATE TABLE news (id TEXT PRIMARY KEY NOT NULL, position INTEGER, data TEXT NOT NULL);
  CREATE TABLE municipalities (
    ineCode TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL, province TEXT NOT NULL,
    verified INTEGER NOT NULL DEFAULT 0, verifiedAt TEXT, localRules TEXT, sourceRef TEXT, translations TEXT,
    searchKey TEXT NOT NULL
  );
  CREATE TABLE contentBundle (
    version INTEGER NOT NULL, publishedAt TEXT NOT NULL, etag TEXT NOT NULL, downloadedAt TEXT NOT NULL,
    changes TEXT NOT NULL
  );
`;
