import { use, useSyncExternalStore } from 'react';

import { DaysContext } from '../context/ContentContext';
import { dayInForce, legalDay } from '../domain/check/legalDay';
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

/** Follows the clock, so that a screen left open overnight moves to the new day's rules. */
export function usePassingDays(publishedAt) {
  const deviceDay = useSyncExternalStore(onTimePassing, () => legalDay(Date.now()));
  return { deviceDay, legalDay: publishedAt ? dayInForce(deviceDay, publishedAt) : deviceDay };
}

/** Today in Madrid by the device's clock, which may be wrong. */
export const useDeviceDay = () => use(DaysContext).deviceDay;

/** Today in Spanish law, never before the content's publication. */
export const useLegalDay = () => use(DaysContext).legalDay;
