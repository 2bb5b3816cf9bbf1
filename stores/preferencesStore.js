import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `language` is null while the app follows the device. */
export const usePreferencesStore = create(
  persist(() => ({ disclaimerAcknowledged: false, language: null }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const loadPreferences = () => usePreferencesStore.persist.rehydrate();
export const acknowledgeDisclaimer = () => usePreferencesStore.setState({ disclaimerAcknowledged: true });
export const chooseLanguage = (language) => usePreferencesStore.setState({ language });
