import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';

/** Side by side. With `wraps`, what does not fit moves down, as it must when text is large. */
const Row = ({ gap = space.s, rowGap = gap, spread, wraps, style, ...props }) => (
  <View
    style={[
      styles.row,
      { columnGap: gap, rowGap },
      spread && styles.spread,
      wraps && styles.wraps,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wraps: { flexWrap: 'wrap' },
});

export default Row;
