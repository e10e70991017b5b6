import { StyleSheet, Text } from 'react-native';
import { CAPPED_SCALE, scalable, textStyles } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { unbroken } from '../utils/unbroken';

const ALREADY_LARGE = 26;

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
const capped = sheetWith((size) => size);

/** `kind` names a text style, and `tone` a colour of the theme. */
const AppText = ({
  kind = 'body',
  tone = 'text',
  centered,
  inFixedShape,
  style,
  children,
  ...props
}) => {
  const theme = useTheme();
  const isCapped = inFixedShape || textStyles[kind].size >= ALREADY_LARGE;
  return (
    <Text
      maxFontSizeMultiplier={isCapped ? CAPPED_SCALE : undefined}
      style={[
        (isCapped ? capped : growing)[kind],
        { color: theme[tone] },
        centered && styles.centered,
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? unbroken(children) : children}
    </Text>
  );
};

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

export default AppText;
