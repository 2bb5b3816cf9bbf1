export default `
  ALTER TABLE myVehicles ADD COLUMN doneSteps TEXT NOT NULL DEFAULT '[]';
`;
