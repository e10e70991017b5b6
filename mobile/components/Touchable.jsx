import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped: it has a role, and gives way under the finger. */
const Touchable = ({ role = 'button', style, onPress, disabled, ...props }) => {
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
      onPress={() => onPress()}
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
