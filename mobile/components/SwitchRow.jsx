import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { space, TOUCH_SIZE } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { haptics } from '../services/haptics';
import AppText from './AppText';
import Row from './Row';

const SwitchRow = ({ label, detail, value, disabled, onChange }) => {
  const theme = useTheme();
  const flip = () => {
    haptics.select();
    onChange(!value);
  };

  return (
    <Row gap={space.m}>
      {/* The words widen the target for a finger; keyboards and screen readers get the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.words}
        onPress={disabled ? undefined : flip}
      >
        <AppText kind="headline">{label}</AppText>
        <AppText kind="note" tone="secondary">
          {detail}
        </AppText>
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={flip}
        color={theme.button}
        thumbColor={theme.onFill}
        activeThumbColor={theme.onFill}
        activeTrackColor={theme.button}
        trackColor={{ false: theme.secondary, true: theme.button }}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2, minHeight: TOUCH_SIZE, justifyContent: 'center' },
});

export default SwitchRow;
