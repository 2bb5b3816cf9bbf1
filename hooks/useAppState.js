import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function onAppStateChange(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const useAppState = () => useSyncExternalStore(onAppStateChange, () => AppState.currentState);
