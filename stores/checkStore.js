import { create } from 'zustand';

/** `choiceCount` tells a new choice from more facts about the same one. */
export const useCheckStore = create(() => ({ choice: null, choiceCount: 0, awaitsDocument: false }));

/** `choice` is the clues of a scooter, or `{ myVehicleId }` for a saved one, which keeps its own. */
export const chooseVehicleToCheck = (choice) =>
  useCheckStore.setState(({ choiceCount }) => ({
    choice,
    choiceCount: choiceCount + 1,
    awaitsDocument: false,
  }));

export const amendChoice = (changes) =>
  useCheckStore.setState(({ choice }) => ({ choice: { ...choice, ...changes } }));

/** While Check has sent the user to scan a data sheet, the scanner's review offers to bring it back. */
export const setAwaitsDocument = (awaitsDocument) => useCheckStore.setState({ awaitsDocument });
