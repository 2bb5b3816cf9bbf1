import { useSyncExternalStore } from 'react';

import { legalDay } from '../domain/check/legalDay';
import { onAppStateChange } from './useAppState';

const RECHECK_MS = 30_000;

function onTimePassing(listener) {
  const timer = setInterval(listener, RECHECK_MS);
  const unsubscribe = onAppStateChange(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Today in Spanish law. A screen left open overnight moves to the new day's rules. */
export const useLegalDay = () => useSyncExternalStore(onTimePassing, () => legalDay(Date.now()));
