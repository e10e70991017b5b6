import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { space } from '../constants/theme';
import { useSingleTap } from '../utils/useSingleTap';
import AppText from './AppText';
import Button from './Button';
import { DialogLayer } from './DialogLayer';
import IconDisc from './IconDisc';
import Row from './Row';

/** Open for as long as it is rendered. `onDismiss` is for the backdrop, Escape and system back. */
const ConfirmDialog = ({
  icon,
  title,
  message,
  destructive,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  onDismiss = onCancel,
  children,
}) => {
  const dismiss = useSingleTap(onDismiss);

  return (
    <DialogLayer title={title} onDismiss={onDismiss}>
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
    </DialogLayer>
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
