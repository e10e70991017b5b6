import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import AppText from './AppText';
import IconDisc from './IconDisc';

const EmptyState = ({ icon, title, message, children }) => (
  <View style={styles.empty}>
    <View style={styles.words}>
      <IconDisc name={icon} size={80} />
      <AppText kind="heading" centered role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText tone="secondary" centered>
        {message}
      </AppText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  empty: { gap: space.m, paddingVertical: space.xl },
  words: { alignItems: 'center', gap: space.m, paddingHorizontal: space.m, paddingBottom: space.s },
});

export default EmptyState;
