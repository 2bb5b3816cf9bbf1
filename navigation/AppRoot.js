import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import { iconFont } from '../components/design-system';
import { useContentQuery } from '../hooks/useContent';
import { useFrameSweep } from '../hooks/useFrameSweep';
import { useStoredPreferences } from '../hooks/useStoredPreferences';
import { useUpdateSchedule } from '../hooks/useUpdateSchedule';
import DatabaseErrorScreen from '../screens/DatabaseErrorScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { usePreferencesStore } from '../stores/preferencesStore';
import { fontFiles } from '../theme';
import { MainTabs } from './MainTabs';

const FONTS = { ...fontFiles, ...iconFont };

/** Start-up waits only for what is on the device, never for the network. */
export function AppRoot() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const preferencesLoaded = useStoredPreferences();
  const acknowledged = usePreferencesStore((preferences) => preferences.disclaimerAcknowledged);
  const { data: content, error, isFetched, refetch } = useContentQuery();
  const isReady = Boolean(fontsLoaded || fontError) && preferencesLoaded && isFetched;
  useUpdateSchedule();
  useFrameSweep();

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  if (content === undefined) return <DatabaseErrorScreen error={error} onRetry={refetch} />;
  return acknowledged ? <MainTabs /> : <WelcomeScreen />;
}
