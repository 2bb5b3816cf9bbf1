import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect, useState } from 'react';

import { languageForDevice, translator } from '../i18n';
import { loadPlace } from '../stores/placeStore';
import { loadPreferences, usePreferencesStore } from '../stores/preferencesStore';

/** Loads the preferences and keeps the app in the chosen language. True once they are loaded. */
export function useStoredPreferences() {
  const [isLoaded, setIsLoaded] = useState(false);
  const locales = useLocales();
  const language = usePreferencesStore((preferences) => preferences.language) ?? languageForDevice(locales);

  useEffect(() => {
    Promise.all([loadPreferences(), loadPlace()]).then(() => setIsLoaded(true));
  }, []);

  useLayoutEffect(() => {
    translator.changeLanguage(language);
  }, [language]);

  return isLoaded;
}
