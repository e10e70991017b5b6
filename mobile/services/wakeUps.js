import { addNetworkStateListener } from 'expo-network';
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
  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) listener();
  });
  return () => {
    stopForeground();
    network.remove();
  };
};
