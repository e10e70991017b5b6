import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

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
