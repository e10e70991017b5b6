import { readNumber, scoreLimit } from '@fitness-benchmark-tracker/rules';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDraftStore } from '../../data/drafts';
import { allValid, useField } from '../../utils/useField';
import { useLoadField } from './useLoadField';

/** The state of the value and load fields. `read()` gives their figures, or shows their problems. */
export const useScoreFields = (movement, { valueText = '', loadKg, faultyLoadText }) => {
  const value = useField(valueText, (text) => readNumber(scoreLimit(movement), text));
  const load = useLoadField(movement.weighted ? loadKg : null, faultyLoadText);
  return {
    value,
    load,
    isChanged: value.isChanged || load.isChanged,
    read: () => (allValid(value, load) ? { value: value.value, loadKg: load.value } : null),
  };
};

/**
 * Score fields that keep each change as the draft under `key`, and open on it again. Without one,
 * the load is `suggestedKg`. The draft stays until its owner removes it, or the fields are emptied.
 */
export const useDraftedFields = (movement, key, suggestedKg) => {
  const drafts = useDraftStore();
  const [opened] = useState(() => drafts.get(key));
  const fields = useScoreFields(movement, opened ?? { loadKg: suggestedKg });
  const valueText = fields.value.text;
  const loadKg = fields.load.value;
  const faultyLoadText = loadKg === undefined ? fields.load.input.value : null;

  const keep = useEffectEvent((draft) => {
    const isBlank = draft.valueText === '' && loadKg === (movement.weighted ? suggestedKg : null);
    if (isBlank) drafts.remove(key);
    else drafts.set(key, draft);
  });
  useEffect(() => {
    keep({ valueText, loadKg: loadKg ?? null, faultyLoadText });
  }, [valueText, loadKg, faultyLoadText]);

  return fields;
};
