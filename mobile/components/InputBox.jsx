import { useState } from 'react';
import { TextInput } from 'react-native-paper';
import { corner, face, scalable, space } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';

/** Paper's input alone, with the `name` that a screen reader gives it. */
const InputBox = ({ name, isFaulty, textStyle, selectTextOnFocus, ...props }) => {
  const styles = useStyles();
  // Selecting comes a moment after the focus, and would take a quick first digit with it.
  const [wasBlankAtFocus, setBlankAtFocus] = useState(false);
  return (
    <TextInput
      mode="outlined"
      aria-label={name}
      aria-invalid={isFaulty}
      error={isFaulty}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus={selectTextOnFocus && props.value !== '' && !wasBlankAtFocus}
      onFocus={() => setBlankAtFocus(props.value === '')}
      onBlur={() => setBlankAtFocus(false)}
      style={styles.box}
      outlineStyle={styles.outline}
      contentStyle={[styles.text, props.multiline && styles.paragraph, textStyle]}
      {...props}
    />
  );
};

const useStyles = themedStyles((theme) => ({
  box: { flex: 1, minWidth: 0, backgroundColor: 'transparent' },
  outline: { borderRadius: corner.m, backgroundColor: theme.well },
  // A browser gives an input a width of its own, which would push the row past a small screen.
  text: {
    fontFamily: face.medium,
    fontSize: scalable(16),
    height: 'auto',
    minHeight: 52,
    width: '100%',
  },
  paragraph: { minHeight: 140, paddingTop: space.m, paddingBottom: space.m },
}));

export default InputBox;
