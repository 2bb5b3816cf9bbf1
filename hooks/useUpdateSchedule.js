import { useEffect } from 'react';
import { AppState } from 'react-native';

import { msUntilCheck } from '../domain/updateSchedule.js';
import { onReconnect } from '../services/network.js';
import { noteInterruption, resetBackOff, updateIfConnected, useUpdateStore } from '../stores/updateStore.js';

/** Keeps the content fresh while the app is in the foreground. Mount it once; it never causes a render. */
export function useUpdateSchedule() {
  useEffect(() => {
    let timer;

    function checkWhenDue() {
      clearTimeout(timer);
      const status = useUpdateStore.getState();
      if (status.phase !== 'idle' || AppState.currentState === 'background') return;
      const wait = msUntilCheck(status, Date.now());
      if (wait === 0) updateIfConnected();
      else timer = setTimeout(checkWhenDue, wait);
    }

    const stopFollowingStatus = useUpdateStore.subscribe(checkWhenDue);
    const stopFollowingNetwork = onReconnect(resetBackOff);
    const appStateChanges = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') noteInterruption();
      if (appState === 'active' && !useUpdateStore.getState().hasCatalog) resetBackOff();
      checkWhenDue();
    });
    checkWhenDue();

    return () => {
      clearTimeout(timer);
      stopFollowingStatus();
      stopFollowingNetwork();
      appStateChanges.remove();
    };
  }, []);
}
