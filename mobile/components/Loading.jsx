import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import Button from './Button';
import EmptyState from './EmptyState';

/** Stands in for a query that has no data yet: it is loading, or it failed and can be retried. */
const Loading = ({ query: { error, isFetching, refetch }, children }) => {
  const theme = useTheme();
  if (!error || isFetching) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading"
        size="large"
        color={theme.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState icon="cloud-off-outline" title="Could not load" message={error.message}>
      <Button label="Try again" onPress={refetch} />
      {children}
    </EmptyState>
  );
};

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });

export default Loading;
