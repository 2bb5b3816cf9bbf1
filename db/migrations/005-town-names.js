export default `
  ALTER TABLE municipalities ADD COLUMN population INTEGER;
`;
