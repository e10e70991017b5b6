import { loadIn, loadLimit, readLoad } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import { usePreferences } from '../../context/PreferencesContext';
import { useField } from '../../utils/useField';

const STEPS = { kg: 2.5, lb: 5 };

/**
 * A load in kg or lb, whose `value` is in kg. What is shown is rounded; what is kept is not.
 * Typed digits stay as they are when the unit changes: 135 and then lb means 135 lb.
 */
export const useLoadField = (savedKg) => {
  const { loadUnit: unit, prefer } = usePreferences();
  const [steppedKg, setSteppedKg] = useState(null);
  const exactKg = steppedKg ?? savedKg;
  const field = useField(exactKg === null ? '' : String(loadIn(unit, exactKg)), (text, isTyped) =>
    isTyped ? readLoad(unit, text) : { value: exactKg },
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
    setUnit: (loadUnit) => prefer({ loadUnit }),
    input: {
      ...field.input,
      limit: loadLimit(unit),
      step: STEPS[unit],
      onStep: (text) => settleOn(readLoad(unit, text).value),
    },
  };
};
