import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;

export const onForeground = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
};

/** Calls back at the moments when the phone may have missed something: foreground, reconnection. */
export const onWakeUp = (listener) => {
  const stopForeground = onForeground(listener);
  // A phone also reports a connection that it already had, starting as soon as anyone listens.
  let wasConnected = true;
  const follow = ({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected;
  };
  getNetworkStateAsync().then(follow, () => {});
  const network = addNetworkStateListener(follow);
  return () => {
    stopForeground();
    network.remove();
  };
};

/** How long to wait after that many failures in a row. */
export const backOffMs = (failures) => Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures);

/** Resolves at the next wake-up, or after `longestMs` without one. */
export const nextWakeUp = (longestMs) =>
  new Promise((resolve) => {
    const wake = () => {
      clearTimeout(timer);
      stopListening();
      resolve();
    };
    const timer = setTimeout(wake, longestMs);
    const stopListening = onWakeUp(wake);
  });
