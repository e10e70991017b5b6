import { emptyHabitDay, habitDaysWithPending } from '@fitness-benchmark-tracker/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { ME, useMe, useMeQuery } from './me';
import { useOutbox, useOutboxState } from './outbox';

const selectHabitDays = ({ habitDays }) => habitDays;

// A change of goal first pins the old one on the day before. So a day with no record had the goal
// of the next day that has one.
const dayAmong = (days, date, settings) => {
  const [next] = days.filter((day) => day.date >= date).sort((a, b) => (a.date < b.date ? -1 : 1));
  return next?.date === date ? next : emptyHabitDay(date, (next ?? settings).waterGoalMl);
};

/** The server's days with this phone's waiting edits on top. */
export const useHabitDays = () => {
  const { settings } = useMe();
  const { data: confirmed } = useMeQuery({ select: selectHabitDays });
  const { items } = useOutboxState();
  const days = useMemo(() => habitDaysWithPending(confirmed, items), [confirmed, items]);
  return { days, dayOn: (date) => dayAmong(days, date, settings) };
};

/** `edit(date, valuesFor)` queues the fields that `valuesFor(day)` returns for the day as it now is. */
export const useEditHabitDay = () => {
  const outbox = useOutbox();
  const cache = useQueryClient();

  return useCallback(
    (date, valuesFor, mark) =>
      outbox.add((items, stampAfter) => {
        const { habitDays, settings } = cache.getQueryData(ME);
        const day = dayAmong(habitDaysWithPending(habitDays, items), date, settings);
        const changes = Object.entries(valuesFor(day)).map(([field, value]) => [
          field,
          // After the stamp on show, or a slow clock would lose to the value that it is changing.
          { value, editedAt: stampAfter(day.stamps[field]), ...mark },
        ]);
        if (changes.length === 0) return null;
        const { waterGoalMl } = day;
        return { kind: 'habitDay', id: date, waterGoalMl, changes: Object.fromEntries(changes) };
      }),
    [outbox, cache],
  );
};
