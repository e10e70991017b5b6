import { Pressable, StyleSheet } from 'react-native';
import { useSingleTap } from '../utils/useSingleTap';

/**
 * Anything that can be tapped: it has a role, gives way under the finger, and takes a double tap as
 * one. A control that `repeats`, such as a stepper, counts each.
 */
const Touchable = ({ role = 'button', style, onPress, disabled, repeats, ...props }) => {
  const press = useSingleTap(onPress, { repeats });
  // The web build presses only buttons with Space, but people expect it of a checkbox too.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.98 }], opacity: 0.75 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
