import { useEffect, useState } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';
import { corner, space } from '../constants/theme';
import { themedStyles, useTheme } from '../context/ThemeContext';
import { inModalTurn, modalTransition } from '../services/modalTurns';
import { nameModal } from '../utils/nameModal';
import AppText from './AppText';
import { useIsAnythingBusy } from './BusyOverlay';

// A quick answer should never flash a spinner.
const SLOW_AFTER_MS = 500;
const LABEL = 'Waiting for the server';

const Panel = ({ onDrawn }) => {
  const styles = useStyles();
  const theme = useTheme();
  useEffect(() => onDrawn?.(), [onDrawn]);
  return (
    <View ref={nameModal(LABEL)} style={styles.centre}>
      <View style={styles.panel}>
        <ActivityIndicator
          accessible
          accessibilityLabel={LABEL}
          size="large"
          color={theme.accent}
        />
        <AppText kind="strong" centered>{`${LABEL}…`}</AppText>
      </View>
    </View>
  );
};

/** A native modal, so it lives above every screen and is never removed with one. */
const BusySpinner = () => {
  const theme = useTheme();
  const isBusy = useIsAnythingBusy();
  const [showing, setShowing] = useState(null);

  useEffect(() => {
    if (!isBusy) return undefined;
    let isWanted = true;
    let hide;
    const stop = () => {
      isWanted = false;
      hide?.();
    };
    const show = async () => {
      if (!isWanted) return;
      const unwanted = new Promise((resolve) => (hide = resolve));
      await new Promise((onDrawn) => setShowing({ onDrawn }));
      await Promise.all([unwanted, modalTransition()]);
      setShowing(null);
    };
    const timer = setTimeout(() => inModalTurn(show, stop), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [isBusy]);

  // A browser stacks its modals in the order in which they were made.
  if (Platform.OS === 'web' && !showing) return null;
  return (
    <Spinner visible={Boolean(showing)} spinnerKey="busy" overlayColor={theme.backdrop}>
      <Panel onDrawn={showing?.onDrawn} />
    </Spinner>
  );
};

const useStyles = themedStyles((theme) => ({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  panel: {
    gap: space.l,
    padding: space.xl,
    maxWidth: '100%',
    borderRadius: corner.xl,
    backgroundColor: theme.card,
  },
}));

export default BusySpinner;
