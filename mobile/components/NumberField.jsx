import { clampTo, rangeOf, readNumber } from '@fitness-benchmark-tracker/rules';
import { StyleSheet } from 'react-native';
import { CAPPED_SCALE, face, scalable } from '../constants/theme';
import { haptics } from '../services/haptics';
import IconButton from './IconButton';
import TextField from './TextField';

const LONGEST_NUMBER = 12;

// Without the range, so that a number past the limit steps back inside it. A fraction is read too
// where only whole numbers are allowed, so that plus on 30.5 gives 31.
const numberIn = (text, limit) => {
  const anyNumber = { ...limit, min: -Infinity, max: Infinity };
  return (
    readNumber(anyNumber, text).value ?? readNumber({ ...anyNumber, whole: false }, text).value
  );
};

const evenSteps = (step) => (number, direction) =>
  direction > 0 ? Math.floor(number) + step : Math.ceil(number) - step;

/**
 * A large number between two steppers. From blank, a stepper starts at `startAt`. Where steps are
 * uneven, `stepFrom(number, direction)` gives the next number up (1) or down (-1).
 */
const NumberField = ({
  limit,
  step = 1,
  stepFrom,
  startAt,
  large,
  value,
  onChangeText,
  onStep = onChangeText,
  ...props
}) => {
  const stepIn = (direction) => {
    const typed = numberIn(value, limit);
    const next = typed === undefined ? startAt : (stepFrom ?? evenSteps(step))(typed, direction);
    haptics.select();
    onStep(String(clampTo(limit, next ?? limit.min)));
  };

  const stepper = (icon, verb, direction) => (
    <IconButton
      icon={icon}
      label={`${verb} ${(props.name ?? props.label).toLowerCase()}`}
      size={large ? 56 : 52}
      repeats
      onPress={() => stepIn(direction)}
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
      before={stepper('minus', 'Decrease', -1)}
      after={stepper('plus', 'Increase', 1)}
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
