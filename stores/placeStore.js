import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `place` is null until one is chosen; its `ineCode` is null when the location matched no municipality. */
export const usePlaceStore = create(
  persist(() => ({ place: null }), {
    name: 'place',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ place }) => ({ place: place?.ineCode ? place : null }),
    skipHydration: true,
  }),
);

export const loadPlace = () => usePlaceStore.persist.rehydrate();
export const chooseMunicipality = (ineCode) => usePlaceStore.setState({ place: { ineCode } });
export const forgetMunicipality = () => usePlaceStore.setState({ place: null });
