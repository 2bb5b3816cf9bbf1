import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

export const useCheckStore = create(() => ({ checkId: null, choice: null }));

/** `choice` is `{ myVehicleId }`, or `{ vehicleId, warning }` with the scanner's warning if there was one. */
export const chooseVehicleToCheck = (choice) => useCheckStore.setState({ checkId: randomUUID(), choice });
