import { useSyncExternalStore } from 'react';

import { dayInForce, legalDay } from '../domain/check/legalDay';
import { onAppStateChange } from './useAppState';
import { useContent } from './useContent';

const RECHECK_MS = 30_000;

function onTimePassing(listener) {
  const timer = setInterval(listener, RECHECK_MS);
  const unsubscribe = onAppStateChange(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Today in Madrid by the device's clock, which may be wrong. */
export const useDeviceDay = () => useSyncExternalStore(onTimePassing, () => legalDay(Date.now()));

/** Today in Spanish law, never before the content's publication. A screen left open overnight moves on. */
export function useLegalDay() {
  const deviceDay = useDeviceDay();
  const content = useContent();
  return content ? dayInForce(deviceDay, content.bundle.publishedAt) : deviceDay;
}
