import { useMutation } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';

import { mayHaveCamera, openSettings } from '../services/cameraPlatform';
import { isReaderAvailable } from '../services/pictureReader';
import { useAppState } from './useAppState';

async function accessFrom(readPermission) {
  try {
    if (!isReaderAvailable()) return 'noReader';
    return (await mayHaveCamera()) ? (await readPermission()).status : 'noCamera';
  } catch {
    return 'noCamera';
  }
}

/** `access` is null at first, then 'granted', 'undetermined', 'denied', 'noCamera' or 'noReader'. */
export function useCameraAccess(isFocused) {
  const [access, setAccess] = useState(null);
  const [, requestPermission, readPermission] = useCameraPermissions({ get: false });
  const appState = useAppState();
  const settings = useMutation({ mutationFn: () => openSettings() });

  // Read again on every return: the user may have changed it in the settings meanwhile.
  useEffect(() => {
    if (isFocused) accessFrom(readPermission).then(setAccess);
  }, [appState, isFocused, readPermission]);

  return {
    access,
    // Offered even after a denial, since Android's `canAskAgain` is wrong after "Ask every time".
    request: () => accessFrom(requestPermission).then(setAccess),
    openSettings: settings.mutate,
    settingsFailed: settings.isError,
  };
}
