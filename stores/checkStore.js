import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

/** `place` is null until one is chosen; its `ineCode` is null when the location matched no municipality. */
export const useCheckStore = create(() => ({ checkId: null, choice: null, place: null }));

/** `choice` is `{ myVehicleId }`, or `{ vehicleId, warning }` with the scanner's warning if there was one. */
export const chooseVehicleToCheck = (choice) => useCheckStore.setState({ checkId: randomUUID(), choice });

/** The first municipality completes the current check; a different one after that starts another. */
export const chooseMunicipality = (ineCode) =>
  useCheckStore.setState(({ checkId, place }) => ({
    checkId: place?.ineCode && place.ineCode !== ineCode ? randomUUID() : checkId,
    place: { ineCode },
  }));
