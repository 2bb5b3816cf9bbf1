// Other names need no column: they are part of `searchKey`.
export default `
  ALTER TABLE municipalities ADD COLUMN population INTEGER;
  ALTER TABLE municipalities ADD COLUMN councilUrl TEXT;
`;
