import { createContext, use, useEffect, useMemo, useState } from 'react';
import { PREFERENCES_PART } from '../constants/storageKeys';
import { useSignIn } from './SignInContext';

const DEFAULTS = { health: 'off', startingUnit: null, unsentUnit: null };

// The first release kept `loadUnit` here, and wrote kg whether or not anyone chose it. So pounds
// are a choice that the account has yet to hear of, and kg only stands in for the region's unit.
const upgraded = ({ loadUnit, ...preferences }) => ({
  ...preferences,
  ...(loadUnit === 'lb' && { unsentUnit: { loadUnit, chosenAt: 0 } }),
  ...(loadUnit === 'kg' && { startingUnit: loadUnit }),
});

const PreferencesContext = createContext(null);

/** Choices that belong to this member on this device. */
export const PreferencesProvider = ({ children }) => {
  const { storage } = useSignIn();
  const [preferences, setPreferences] = useState(null);

  useEffect(() => {
    storage
      .readJson(PREFERENCES_PART)
      .catch(() => null)
      .then((stored) => setPreferences(upgraded({ ...DEFAULTS, ...stored })));
  }, [storage]);

  useEffect(() => {
    // If the write fails, the choice still holds until the app is closed.
    if (preferences) storage.writeJson(PREFERENCES_PART, preferences).catch(() => {});
  }, [storage, preferences]);

  const value = useMemo(
    () => ({
      ...preferences,
      prefer: (changes) => setPreferences((last) => ({ ...last, ...changes })),
    }),
    [preferences],
  );

  return preferences && <PreferencesContext value={value}>{children}</PreferencesContext>;
};

export const usePreferences = () => use(PreferencesContext);
