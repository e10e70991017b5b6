import { RefreshControl } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useAction } from '../utils/useAction';
import IconButton from './IconButton';

/** A header's `action` and a screen's `refreshControl`, which both run `refresh`. */
export const useRefreshControls = (refresh) => {
  const theme = useTheme();
  const { busy, run } = useAction(refresh);
  return {
    action: (
      <IconButton
        icon="refresh"
        label="Refresh"
        tone={busy ? 'accent' : 'secondary'}
        onPress={run}
      />
    ),
    refreshControl: (
      <RefreshControl refreshing={busy} tintColor={theme.secondary} onRefresh={run} />
    ),
  };
};
