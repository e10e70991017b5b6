import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { corner, face, scalable, space } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import AppText from './AppText';
import FieldNote from './FieldNote';
import Row from './Row';

/**
 * Paper's input, with a label that screen readers get too. `before` and `after` flank the input,
 * and `aside` sits at the right of the label.
 */
const TextField = ({
  label,
  name = label,
  hint,
  problem,
  checks,
  before,
  after,
  aside,
  textStyle,
  ...props
}) => {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Row spread wraps>
        <AppText kind="eyebrow" tone="secondary" aria-hidden>
          {label}
        </AppText>
        {aside}
      </Row>
      <Row>
        {before}
        <TextInput
          mode="outlined"
          aria-label={name}
          aria-invalid={Boolean(problem)}
          error={Boolean(problem)}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.box}
          outlineStyle={styles.outline}
          contentStyle={[styles.text, props.multiline && styles.paragraph, textStyle]}
          {...props}
        />
        {after}
      </Row>
      <FieldNote hint={hint} problem={problem} checks={checks} />
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  field: { gap: 6, paddingBottom: space.xs },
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

export default TextField;
