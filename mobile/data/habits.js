import {
  habitDayAmong,
  habitDayItem,
  habitDaysWithPending,
  hydrationTaps,
  WATER_STEP_ML,
  withHabitDay,
} from '@fitness-benchmark-tracker/rules';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useDeferredValue, useMemo } from 'react';
import { useToday } from '../context/TodayContext';
import { amendMe, freshMe, ME, useMe, useMeQuery } from './me';
import { useOutbox, useOutboxState, useOutboxTools } from './outbox';
import { defineWrite } from './write';

const selectHabitDays = ({ habitDays }) => habitDays;

/** The server's days with this phone's waiting edits on top. */
export const useHabitDays = () => {
  const { settings } = useMe();
  const { data: confirmed } = useMeQuery({ select: selectHabitDays });
  const { items } = useOutboxState();
  const days = useMemo(() => habitDaysWithPending(confirmed, items), [confirmed, items]);
  return { days, dayOn: (date) => habitDayAmong(days, date, settings.waterGoalMl) };
};

/** With no `date`, today. */
export const useHabitDay = (date) => {
  const today = useToday();
  return useHabitDays().dayOn(date ?? today);
};

/** For rings, streaks and the calendar, which redraw once the tap itself has been painted. */
export const useHabitHistory = () => useDeferredValue(useHabitDays().days);

// A tap's id has only to differ from the day's other taps.
const withId = (tap) => ({ id: randomUUID().slice(-12), ...tap });

/** Queues `editFor(day)`, which sees the day with every earlier edit on it. */
const queueEdit = ({ outbox, cache }, date, editFor) =>
  outbox.add((items, stampAfter) => {
    const { habitDays, settings } = cache.getQueryData(ME);
    const day = habitDayAmong(habitDaysWithPending(habitDays, items), date, settings.waterGoalMl);
    const edit = editFor(day);
    return habitDayItem(day, { ...edit, taps: edit.taps?.map(withId) }, stampAfter);
  });

export const useTickHabit = defineWrite('tickHabit', {
  useTools: useOutboxTools,
  send: (tools, { date, habitId, isDone }) =>
    queueEdit(tools, date, (day) =>
      habitId === 'hydration'
        ? { taps: hydrationTaps(day, isDone) }
        : { values: { [habitId]: isDone } },
    ),
});

/** `action` is add or remove. */
export const useTapWater = defineWrite('tapWater', {
  useTools: useOutboxTools,
  repeats: true,
  send: (tools, { date, action }) =>
    queueEdit(tools, date, () => ({ taps: [{ action, ml: WATER_STEP_ML }] })),
});

export const useTypeFigures = defineWrite('typeFigures', {
  useTools: useOutboxTools,
  send: (tools, { date, values }) => queueEdit(tools, date, () => ({ values })),
});

/** `edit(date, figuresFor)` queues what `figuresFor(day)` gives, as read from the health store. */
export const useKeepSyncedFigures = () => {
  const outbox = useOutbox();
  const cache = useQueryClient();
  return useCallback(
    (date, figuresFor) =>
      queueEdit({ outbox, cache }, date, (day) => ({ values: figuresFor(day), source: 'health' })),
    [outbox, cache],
  );
};

export const useSetWaterGoal = defineWrite('setWaterGoal', {
  send: ({ api }, wanted) => api.put('water-goal', wanted),
  keep: ({ cache }, { waterGoalMl, habitDays: changed }) =>
    amendMe(cache, ({ settings, habitDays }) => ({
      settings: { ...settings, waterGoalMl },
      habitDays: changed.reduce(withHabitDay, habitDays),
    })),
  findOut: async ({ cache }, { date, waterGoalMl }) => {
    const { settings, habitDays } = await freshMe(cache);
    const goals = [settings, habitDayAmong(habitDays, date, settings.waterGoalMl)];
    return (
      goals.every((each) => each.waterGoalMl === waterGoalMl) && { waterGoalMl, habitDays: [] }
    );
  },
});
