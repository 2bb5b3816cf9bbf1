import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { iconFont } from '../components/design-system';
import { DoubleTapGuard } from '../components/DoubleTapGuard';
import { useContentQuery } from '../hooks/useContent';
import { useFrameSweep } from '../hooks/useFrameSweep';
import { useStoredPreferences } from '../hooks/useStoredPreferences';
import { useUpdateSchedule } from '../hooks/useUpdateSchedule';
import DatabaseErrorScreen from '../screens/DatabaseErrorScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { acknowledgeDisclaimer, usePreferencesStore } from '../stores/preferencesStore';
import { fontFiles } from '../theme';
import { ContentProvider } from './ContentProvider';
import { MainTabs } from './MainTabs';

const FONTS = { ...fontFiles, ...iconFont };

/** Start-up waits only for what is on the device, never for the network. */
export function AppRoot() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const preferencesLoaded = useStoredPreferences();
  const acknowledged = usePreferencesStore((preferences) => preferences.disclaimerAcknowledged);
  const [justAcknowledged, setJustAcknowledged] = useState(false);
  const { data: content, error, isFetched, refetch } = useContentQuery();
  const isReady = Boolean(fontsLoaded || fontError) && preferencesLoaded && isFetched;
  useUpdateSchedule();
  useFrameSweep();

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  function acknowledge() {
    acknowledgeDisclaimer();
    setJustAcknowledged(true);
  }

  if (!isReady) return null;
  if (content === undefined) return <DatabaseErrorScreen isRetrying={!error} onRetry={refetch} />;
  if (!acknowledged) return <WelcomeScreen onAcknowledge={acknowledge} />;
  return (
    <ContentProvider content={content}>
      <MainTabs />
      {justAcknowledged && <DoubleTapGuard />}
    </ContentProvider>
  );
}
