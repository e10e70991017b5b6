import {
  addDays,
  checkBenchmarkWeek,
  daysBetween,
  LONGEST_WEEK_DAYS,
  readNumber,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import { useMoveWeek, useResetWeek } from '../../data/program';
import { hasFields } from '../../data/write';
import { useField } from '../../utils/useField';

export const WEEK_LENGTH = {
  label: 'The week',
  min: 1,
  max: LONGEST_WEEK_DAYS,
  unit: 'days',
  whole: true,
};

/** One cycle's week as it is being picked. It follows the saved one until then. */
export const useWeekForm = (cycle) => {
  const [picked, setPicked] = useState(null);
  const savedDays = daysBetween(cycle.benchmarkWeekStart, cycle.benchmarkWeekEnd) + 1;
  const length = useField(String(savedDays), (text) => readNumber(WEEK_LENGTH, text));
  const days = length.value ?? savedDays;
  const start = picked ?? cycle.benchmarkWeekStart;
  const week = { benchmarkWeekStart: start, benchmarkWeekEnd: addDays(start, days - 1) };

  const follow = () => {
    setPicked(null);
    length.reset();
  };
  // A late answer must not wipe what has been picked since the save.
  const move = useMoveWeek({ onSaved: (answer) => hasFields(answer.cycle, week) && follow() });
  const reset = useResetWeek({ onSaved: follow });

  return {
    cycle,
    week,
    days,
    length,
    pick: setPicked,
    isChanged: length.value === undefined || !hasFields(cycle, week),
    problem: checkBenchmarkWeek(cycle, week)?.reason,
    move,
    reset,
    save: () => {
      reset.reset();
      move.run({ cycleId: cycle.id, week });
    },
    resetWeek: () => {
      move.reset();
      reset.run({ cycleId: cycle.id });
    },
  };
};
