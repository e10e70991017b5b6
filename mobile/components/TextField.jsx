import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import AppText from './AppText';
import FieldNote from './FieldNote';
import InputBox from './InputBox';
import Row from './Row';

/**
 * An input with its label and its note. `before` and `after` flank the input,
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
  ...props
}) => (
  <View style={styles.field}>
    <Row spread wraps>
      <AppText kind="eyebrow" tone="secondary" aria-hidden>
        {label}
      </AppText>
      {aside}
    </Row>
    <Row>
      {before}
      <InputBox name={name} isFaulty={Boolean(problem)} {...props} />
      {after}
    </Row>
    <FieldNote hint={hint} problem={problem} checks={checks} />
  </View>
);

const styles = StyleSheet.create({ field: { gap: 6, paddingBottom: space.xs } });

export default TextField;
