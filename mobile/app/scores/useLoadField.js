import { loadIn, loadLimit, readLoad } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import { usePreferences } from '../../context/PreferencesContext';
import { useField } from '../../utils/useField';

const STEPS = { kg: 2.5, lb: 5 };

const shown = (unit, loadKg) => (loadKg === null ? '' : String(loadIn(unit, loadKg)));

/** A load in kg or lb, whose `value` is in kg. What is shown is rounded; what is kept is not. */
export const useLoadField = (initialKg) => {
  const { loadUnit: unit, prefer } = usePreferences();
  // The kg that the text stands for, until the text is changed.
  const [exactKg, setExactKg] = useState(initialKg);
  const field = useField(shown(unit, initialKg), (text) =>
    exactKg === undefined ? readLoad(unit, text) : { value: exactKg },
  );

  const type = (text) => {
    setExactKg(text === shown(unit, initialKg) ? initialKg : undefined);
    field.setText(text);
  };

  const step = (text) => {
    setExactKg(readLoad(unit, text).value);
    field.setText(text);
  };

  // Someone who types 135 and then taps lb means 135 lb, so typed digits stay as they are.
  const setUnit = (loadUnit) => {
    prefer({ loadUnit });
    if (exactKg !== undefined) field.setText(shown(loadUnit, exactKg));
  };

  return {
    value: field.value,
    isChanged: field.value !== initialKg,
    check: field.check,
    unit,
    setUnit,
    input: {
      ...field.input,
      limit: loadLimit(unit),
      step: STEPS[unit],
      onChangeText: type,
      onStep: step,
    },
  };
};
