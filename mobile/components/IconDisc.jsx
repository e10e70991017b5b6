import { StyleSheet, View } from 'react-native';
import { PICTOGRAMS } from '../constants/pictograms';
import { corner } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';

const IconDisc = ({ name, size = 38, tone = 'accent' }) => (
  <View
    style={[styles.disc, { width: size, height: size, backgroundColor: useTheme().tints[tone] }]}
  >
    <Icon name={name} size={Math.round(size * (name in PICTOGRAMS ? 0.64 : 0.52))} tone={tone} />
  </View>
);

const styles = StyleSheet.create({
  disc: { borderRadius: corner.pill, alignItems: 'center', justifyContent: 'center' },
});

export default IconDisc;
