import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { useReveal } from './reveal';
import { useKeyboardTop } from './useKeyboardTop';

/**
 * Wraps a field and its button where that cannot be the screen's footer. The system scrolls only
 * the field into view, and an iPhone's number pad has no Return key to take the button's place.
 */
const AboveKeyboard = ({ children }) => {
  const keyboardTop = useKeyboardTop();
  const [hasFocus, setFocus] = useState(false);
  const [height, setHeight] = useState(0);
  const ref = useReveal(hasFocus && keyboardTop && `${keyboardTop} ${height}`);

  return (
    <View
      ref={ref}
      collapsable={false}
      style={styles.block}
      onFocus={() => setFocus(true)}
      onBlur={() => setFocus(false)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ block: { gap: space.m } });

export default AboveKeyboard;
