import { useShallow } from 'zustand/react/shallow';

import { updateNow, useUpdateStore } from '../stores/updateStore.js';

/** `progress` is that of the current phase. `failure` stays set while a retry runs. */
export function useUpdateStatus() {
  return useUpdateStore(
    useShallow(({ phase, progress, failure, outcome, lastCheckAt }) => ({
      phase,
      progress,
      failure,
      outcome,
      lastCheckAt,
      updateNow,
    })),
  );
}

/** When the installed content was last found to be the newest, or null. */
export const useLastCheckAt = () => useUpdateStore(({ lastCheckAt }) => lastCheckAt);

/** Whether the running update has accepted a manifest, which makes the last try's failure old news. */
export const hasFoundContent = (phase) => phase !== 'idle' && phase !== 'checking';
