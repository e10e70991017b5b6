import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { space, TOUCH_SIZE } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { haptics } from '../services/haptics';
import { useSingleTap } from '../utils/useSingleTap';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

const SwitchRow = ({ label, detail, value, disabled, onChange }) => {
  const theme = useTheme();
  const flip = () => {
    haptics.select();
    onChange(!value);
  };
  const tapWords = useSingleTap(flip);

  return (
    <Row gap={space.m}>
      {/* The words widen the target for a finger; keyboards and screen readers get the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.words}
        onPress={disabled ? undefined : tapWords}
      >
        <AppText kind="headline">{label}</AppText>
        <AppText kind="note" tone="secondary">
          {detail}
        </AppText>
      </Pressable>
      {/* The switch only draws: it takes no name on a phone, and cannot tell a double tap. */}
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        disabled={disabled}
        style={styles.target}
        onPress={flip}
      >
        <View inert aria-hidden style={styles.drawing}>
          <Switch
            value={value}
            color={theme.button}
            thumbColor={theme.onFill}
            activeThumbColor={theme.onFill}
            activeTrackColor={theme.button}
            trackColor={{ false: theme.secondary, true: theme.button }}
          />
        </View>
      </Touchable>
    </Row>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  target: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  drawing: { pointerEvents: 'none' },
});

export default SwitchRow;
