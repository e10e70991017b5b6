import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';
import { corner, space } from '../constants/theme';
import { themedStyles, useTheme } from '../context/ThemeContext';
import { nameModal } from '../utils/nameModal';
import AppText from './AppText';

// A quick answer should never flash a spinner.
const SLOW_AFTER_MS = 500;
const LABEL = 'Waiting for the server';

/** Render it while a call is on its way. It shows only if the call turns out slow. */
const BusyOverlay = () => {
  const styles = useStyles();
  const theme = useTheme();
  const [isSlow, setSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) return null;
  return (
    <Spinner visible spinnerKey="busy" overlayColor={theme.backdrop}>
      <View ref={nameModal(LABEL)} style={styles.centre}>
        <View style={styles.panel}>
          <ActivityIndicator aria-label={LABEL} size="large" color={theme.accent} />
          <AppText kind="strong" centered>{`${LABEL}…`}</AppText>
        </View>
      </View>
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

export default BusyOverlay;
