import { useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { createPresence } from '../utils/presence';

const { useJoin, useIsAny } = createPresence();

// Not a native modal, so that it can open while the spinner is showing.
const PhoneLayer = ({ children }) => {
  useJoin();
  useEffect(() => Keyboard.dismiss(), []);
  return <Portal>{children}</Portal>;
};

// A browser needs a real modal, for its role, its focus trap and Escape.
const BrowserLayer = ({ title, onDismiss, children }) => (
  <Modal transparent aria-label={title} onRequestClose={onDismiss}>
    {children}
  </Modal>
);

export const DialogLayer = Platform.OS === 'web' ? BrowserLayer : PhoneLayer;

/** Wraps the app, to keep screen readers from reaching past an open dialog. Paper's does not. */
export const BehindDialogs = ({ children }) => {
  const isCovered = useIsAny();
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.app}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ app: { flex: 1 } });
