export { openSettings } from 'expo-linking';

export const PREVIEW_FIT = 'cover';

/** A phone reports a missing camera only when the preview fails to mount. */
export const mayHaveCamera = async () => true;
