import {
  clampTo,
  daysEndingOn,
  HABIT_LIMITS,
  HEALTH_FIELDS,
} from '@fitness-benchmark-tracker/rules';
import { useCallback, useEffect } from 'react';
import { useToday } from '../../context/TodayContext';
import { useKeepSyncedFigures } from '../../data/habits';
import { nowAndOnForeground } from '../../services/foreground';

const DAYS_SYNCED = 7;

/** No data never wipes a figure, and a day with a typed figure is left alone. */
const newFigures = (day, reading) =>
  Object.fromEntries(
    HEALTH_FIELDS.filter((field) => day.source === 'health' && reading[field] !== null)
      .map((field) => [field, clampTo(HABIT_LIMITS[field], reading[field])])
      .filter(([field, value]) => value !== day[field]),
  );

/** Syncs the last week at each return to the app, and gives a way to sync one day at once. */
export const useHealthSync = (source) => {
  const keepFigures = useKeepSyncedFigures();
  const today = useToday();

  const sync = useCallback(
    async (dates) => {
      for (const reading of (await source?.read(dates)) ?? []) {
        await keepFigures(reading.date, (day) => newFigures(day, reading));
      }
    },
    [source, keepFigures],
  );

  // A locked phone refuses the read. The figures stand until the next foreground.
  useEffect(() => nowAndOnForeground(() => sync(daysEndingOn(today, DAYS_SYNCED))), [sync, today]);

  return (date) => sync([date]).catch(() => {});
};
