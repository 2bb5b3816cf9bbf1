export { openSettings } from 'expo-linking';

/** A phone reports a missing camera only when the preview fails to mount. */
export const mayHaveCamera = async () => true;
