import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address on iOS and the page's own on the web. Without that probe
// `isInternetReachable` means nothing, so only `isConnected` is read.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** True only when the system says so. It is asked afresh, as iOS sends no events to a suspended app. */
export async function isOffline() {
  const state = await NetInfo.refresh().catch(() => null);
  return state?.isConnected === false;
}

/** Calls the listener each time a lost connection returns. Gives the function that unsubscribes. */
export function onReconnect(listener) {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null) return;
    if (wasOffline && isConnected) listener();
    wasOffline = !isConnected;
  });
}
