import {
  checkFilled,
  GUIDE_TEXTS,
  readNumber,
  shownLoadKg,
  TARGET_FIGURES,
  targetLimit,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import { changedFields } from '../../data/write';
import { useChangeEntry, useResetEntry } from '../../data/program';
import { useLoadUnit } from '../../data/units';
import { allValid, checkedBy, useField } from '../../utils/useField';
import { useLoadField } from '../logging/useLoadField';

/** The fields of one target and its guide, and the two writes that change them. */
export const useEntryForm = (movement, entry) => {
  const [from, setFrom] = useState('next');
  const saved = {
    ...entry.guide,
    targetValue: entry[from].targetValue,
    recommendedLoadKg: shownLoadKg(movement, entry[from], useLoadUnit()),
  };
  const fields = {
    targetValue: useField(String(saved.targetValue), (text) =>
      readNumber(targetLimit(movement), text),
    ),
    recommendedLoadKg: useLoadField(saved.recommendedLoadKg),
    body: useField(
      saved.body,
      checkedBy((text) => checkFilled(text, 'the text of the guide')),
    ),
    scalingNotes: useField(saved.scalingNotes, (text) => ({ value: text })),
  };
  const typed = Object.fromEntries(
    Object.entries(fields).map(([name, { value }]) => [name, value]),
  );
  const changes = changedFields(typed, saved);
  const isChanged = Object.keys(changes).length > 0;

  // A late answer must not wipe what has been typed since the save.
  const follow = (names) => names.forEach((name) => fields[name].reset());
  const change = useChangeEntry({
    onSaved: (_, { fields: sent }) =>
      follow(Object.keys(sent).filter((name) => typed[name] === sent[name])),
  });
  const reset = useResetEntry({
    onSaved: (_, { part }) => follow(part === 'guide' ? GUIDE_TEXTS : TARGET_FIGURES),
  });

  const key = { movementId: entry.movementId, division: entry.division, from };
  return {
    from,
    setFrom,
    fields,
    isChanged,
    change,
    reset,
    save: () => {
      if (!allValid(...Object.values(fields))) return;
      reset.reset();
      change.run({ ...key, fields: changes });
    },
    resetPart: (part) => {
      change.reset();
      reset.run({ ...key, part });
    },
  };
};
