import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import AppText from './AppText';
import Row from './Row';

/** List rows under a label, with a count at its right. */
const Group = ({ label, count, children }) => (
  <View style={styles.group}>
    {label && (
      <Row spread wraps style={styles.label}>
        <AppText kind="group" role="heading" aria-level={2}>
          {label}
        </AppText>
        <AppText kind="note" tone="secondary">
          {count}
        </AppText>
      </Row>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  group: { gap: space.s },
  label: { paddingHorizontal: space.xs, paddingTop: space.s },
});

export default Group;
