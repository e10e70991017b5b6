import { StyleSheet, Text } from 'react-native';
import { scalable, textStyles } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

// Text inside a fixed shape (a ring, the tab bar) may grow only this much with the system's size.
const FIXED_SHAPE_SCALE = 1.2;

const sheetWith = (sized) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(textStyles).map(([name, { size, line, ...style }]) => [
        name,
        { ...style, fontSize: sized(size), lineHeight: line && sized(line), maxWidth: '100%' },
      ]),
    ),
  );

const growing = sheetWith(scalable);
const fixed = sheetWith((size) => size);

/** `kind` names a text style, and `tone` a colour of the theme. */
const AppText = ({ kind = 'body', tone = 'text', centered, inFixedShape, style, ...props }) => (
  <Text
    maxFontSizeMultiplier={inFixedShape ? FIXED_SHAPE_SCALE : undefined}
    style={[
      (inFixedShape ? fixed : growing)[kind],
      { color: useTheme()[tone] },
      centered && styles.centered,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

export default AppText;
