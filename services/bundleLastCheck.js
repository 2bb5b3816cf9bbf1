import AsyncStorage from '@react-native-async-storage/async-storage';

// For display only: AsyncStorage cannot join the transaction, so it can be lost or out of step.
const STORAGE_KEY = 'lastContentCheck';

export const rememberCheck = (etag, checkedAt) =>
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ etag, checkedAt })).catch(() => {});

/** When the installed bundle was last found to be the newest, or null. */
export async function recallCheck(installed) {
  try {
    const { etag, checkedAt } = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
    return etag === installed?.etag && Date.parse(checkedAt) <= Date.now() ? checkedAt : null;
  } catch {
    return null;
  }
}
