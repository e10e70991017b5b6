import { StyleSheet } from 'react-native';
import { corner, space } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const Pill = ({ icon, label, tone = 'accent' }) => (
  <Row gap={space.xs} style={[styles.pill, { backgroundColor: useTheme().tints[tone] }]}>
    {icon && <Icon name={icon} size={13} tone={tone} />}
    <AppText kind="pill" tone={tone} style={styles.label}>
      {label}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  pill: {
    paddingVertical: space.xs,
    paddingHorizontal: 9,
    borderRadius: corner.pill,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});

export default Pill;
