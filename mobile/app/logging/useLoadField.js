import { loadIn, loadLimit, readLoad } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import { useLoadUnit } from '../../data/units';
import { useField } from '../../utils/useField';

/**
 * A load in kg or lb, whose `value` is in kg. What is shown is rounded; what is kept is not.
 * Typed digits stay as they are when the unit changes: 135 and then lb means 135 lb.
 * `faultyText` opens the field on something that was typed earlier and is no load.
 */
export const useLoadField = (savedKg, faultyText = null) => {
  const unit = useLoadUnit();
  const [steppedKg, setSteppedKg] = useState(null);
  const exactKg = steppedKg ?? savedKg;
  const faulty = steppedKg === null ? faultyText : null;
  const field = useField(
    faulty ?? (exactKg === null ? '' : String(loadIn(unit, exactKg))),
    (text, isTyped) => (isTyped || faulty !== null ? readLoad(unit, text) : { value: exactKg }),
  );

  const settleOn = (loadKg) => {
    setSteppedKg(loadKg);
    field.reset();
  };

  return {
    value: field.value,
    isChanged: field.value !== savedKg,
    check: field.check,
    reset: () => settleOn(null),
    unit,
    input: {
      ...field.input,
      limit: loadLimit(unit),
      onStep: (text) => settleOn(readLoad(unit, text).value),
    },
  };
};
