import { clampTo, rangeOf, readNumber } from '@fitness-benchmark-tracker/rules';
import { StyleSheet } from 'react-native';
import { CAPPED_SCALE, face, scalable } from '../constants/theme';
import { haptics } from '../services/haptics';
import IconButton from './IconButton';
import TextField from './TextField';

const LONGEST_NUMBER = 12;

/** A large number between two steppers. From blank, a stepper starts at `startAt`. */
const NumberField = ({
  limit,
  step = 1,
  startAt,
  large,
  value,
  onChangeText,
  onStep = onChangeText,
  ...props
}) => {
  const stepBy = (change) => {
    // Read without the range, so that a number past the limit steps back inside it.
    const typed = readNumber({ ...limit, min: -Infinity, max: Infinity }, value).value;
    haptics.select();
    onStep(
      String(
        clampTo(
          limit,
          typed === undefined ? (startAt ?? limit.min) : Number((typed + change).toFixed(2)),
        ),
      ),
    );
  };

  const stepper = (icon, verb, change) => (
    <IconButton
      icon={icon}
      label={`${verb} ${(props.name ?? props.label).toLowerCase()}`}
      size={large ? 56 : 52}
      repeats
      onPress={() => stepBy(change)}
    />
  );

  return (
    <TextField
      value={value}
      onChangeText={onChangeText}
      inputMode={limit.whole ? 'numeric' : 'decimal'}
      maxLength={LONGEST_NUMBER}
      maxFontSizeMultiplier={large ? CAPPED_SCALE : undefined}
      selectTextOnFocus
      hint={rangeOf(limit)}
      before={stepper('minus', 'Decrease', -step)}
      after={stepper('plus', 'Increase', step)}
      textStyle={[styles.number, large && styles.large]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  number: {
    fontFamily: face.bold,
    fontSize: scalable(22),
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    paddingHorizontal: 0,
  },
  large: { fontSize: 38, minHeight: 68 },
});

export default NumberField;
