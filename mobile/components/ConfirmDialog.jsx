import { useEffect } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { space } from '../constants/theme';
import { useSingleTap } from '../utils/useSingleTap';
import AppText from './AppText';
import Button from './Button';
import IconDisc from './IconDisc';
import Row from './Row';

// A browser needs a real modal, for its role, its focus trap and Escape. On iOS one would clash
// with the spinner's, since only one can be presented at a time.
const Layer = ({ title, onCancel, children }) =>
  Platform.OS === 'web' ? (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      {children}
    </Modal>
  ) : (
    <Portal>{children}</Portal>
  );

/** Open for as long as it is rendered. */
const ConfirmDialog = ({
  icon,
  title,
  message,
  destructive,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  children,
}) => {
  const dismiss = useSingleTap(onCancel);
  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  return (
    <Layer title={title} onCancel={onCancel}>
      <Dialog visible style={styles.dialog} onDismiss={dismiss}>
        <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
          <IconDisc name={icon} tone={destructive ? 'danger' : 'accent'} />
          <AppText kind="figure" centered role="heading" aria-level={2}>
            {title}
          </AppText>
          {children}
          {message ? (
            <AppText tone="secondary" centered>
              {message}
            </AppText>
          ) : null}
          <Row wraps style={styles.buttons}>
            <Button kind="quiet" label={cancelLabel} grows onPress={onCancel} />
            <Button
              kind={destructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              grows
              onPress={onConfirm}
            />
          </Row>
        </ScrollView>
      </Dialog>
    </Layer>
  );
};

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 320,
    maxHeight: '90%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: 20,
  },
  // Paper gives its first child a top margin.
  scroll: { marginTop: 0 },
  content: { alignItems: 'center', gap: space.m, padding: 20 },
  buttons: { alignSelf: 'stretch', marginTop: space.xs },
});

export default ConfirmDialog;
