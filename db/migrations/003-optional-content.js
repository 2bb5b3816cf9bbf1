export default `
  ALTER TABLE contentBundle ADD COLUMN installer TEXT;
  CREATE TABLE publishedTables (name TEXT PRIMARY KEY NOT NULL, published TEXT NOT NULL);
`;
