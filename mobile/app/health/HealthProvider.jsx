import {
  clampTo,
  daysEndingOn,
  HABIT_LIMITS,
  HEALTH_FIELDS,
  isVerified,
} from '@fitness-benchmark-tracker/rules';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import { deviceHealth } from '../../services/deviceHealth';
import { createFakeHealth } from '../../services/fakeHealth';
import { onForeground } from '../../services/wakeUps';
import { useEditHabitDay } from '../../data/habits';
import { useMe } from '../../data/me';
import { usePreferences } from '../../context/PreferencesContext';
import { useToday } from '../../context/TodayContext';

const DAYS_SYNCED = 7;

const HealthContext = createContext(null);

/** No data never wipes a figure, and a day with a typed figure is left alone. */
const newFigures = (day, reading) =>
  Object.fromEntries(
    HEALTH_FIELDS.filter((field) => day.source === 'health' && reading[field] !== null)
      .map((field) => [field, clampTo(HABIT_LIMITS[field], reading[field])])
      .filter(([field, value]) => value !== day[field]),
  );

const useHealthSync = (source) => {
  const editDay = useEditHabitDay();
  const today = useToday();

  useEffect(() => {
    if (!source) return undefined;
    const sync = async () => {
      for (const reading of await source.read(daysEndingOn(today, DAYS_SYNCED))) {
        await editDay(reading.date, (day) => newFigures(day, reading), { source: 'health' });
      }
    };
    // A locked phone refuses the read. The figures stand until the next foreground.
    const syncQuietly = () => sync().catch(() => {});
    syncQuietly();
    return onForeground(syncQuietly);
  }, [source, editDay, today]);
};

/** Picks the HealthSource: the phone's store, else the fake if the server is the stand-in. */
export const HealthProvider = ({ children }) => {
  const { isStandIn, user } = useMe();
  const { health, prefer } = usePreferences();
  const [hasStore, setHasStore] = useState(null);
  const [prompt, setPrompt] = useState(null);

  useEffect(() => {
    deviceHealth.isAvailable().then(setHasStore, () => setHasStore(false));
  }, []);

  const source = useMemo(() => {
    if (hasStore) return deviceHealth;
    if (hasStore === null || !isStandIn) return null;
    return createFakeHealth(() => new Promise((answer) => setPrompt({ answer })));
  }, [hasStore, isStandIn]);

  const status = source ? health : 'unavailable';
  useHealthSync(status === 'connected' && isVerified(user) ? source : null);

  const value = useMemo(
    () => ({
      status,
      openSettings: source?.openSettings,
      connect: async () => prefer({ health: (await source.connect()) ? 'connected' : 'denied' }),
      disconnect: () => prefer({ health: 'off' }),
    }),
    [status, source, prefer],
  );

  const answer = (isAllowed) => {
    prompt.answer(isAllowed);
    setPrompt(null);
  };

  return (
    <HealthContext value={value}>
      {children}
      {prompt && (
        <ConfirmDialog
          icon="heart-pulse"
          title="Allow steps and sleep?"
          message="This demo has no health store, so it gives fixed figures for today."
          confirmLabel="Allow"
          cancelLabel="Don’t allow"
          onConfirm={() => answer(true)}
          onCancel={() => answer(false)}
        />
      )}
    </HealthContext>
  );
};

export const useHealth = () => use(HealthContext);
