import { View } from 'react-native';
import { corner, space } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Fill from './Fill';
import Icon from './Icon';
import Touchable from './Touchable';

/** Looks like a field, and opens a list or a calendar. */
const PickerButton = ({ label, text, placeholder, icon = 'chevron-down', isOpen, onPress }) => {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText kind="eyebrow" tone="secondary" aria-hidden>
        {label}
      </AppText>
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        aria-expanded={isOpen}
        style={styles.box}
        onPress={onPress}
      >
        <Fill>
          <AppText kind={text ? 'headline' : 'body'} tone={text ? 'text' : 'secondary'}>
            {text ?? placeholder}
          </AppText>
        </Fill>
        <Icon name={icon} tone="secondary" />
      </Touchable>
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  field: { gap: 6, paddingBottom: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: 52,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: corner.m,
    backgroundColor: theme.well,
  },
}));

export default PickerButton;
