import { View } from 'react-native';
import { corner, space } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Fill from './Fill';
import Icon from './Icon';
import Touchable from './Touchable';

const CheckRow = ({ icon, label, checked, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={checked} style={styles.row} onPress={onPress}>
      <Icon name={icon} tone={checked ? 'success' : 'secondary'} />
      <Fill>
        <AppText kind="headline">{label}</AppText>
      </Fill>
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check-bold" size={18} tone="card" />}
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: 48 },
  box: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.s,
    borderWidth: 1.5,
    borderColor: theme.secondary,
  },
  checked: { borderColor: theme.success, backgroundColor: theme.success },
}));

export default CheckRow;
