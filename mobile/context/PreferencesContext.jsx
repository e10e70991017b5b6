import { createContext, use, useEffect, useMemo, useState } from 'react';
import { PREFERENCES_PART } from '../constants/storageKeys';
import { useSignIn } from './SignInContext';

const DEFAULTS = { loadUnit: 'kg', health: 'off' };

const PreferencesContext = createContext(null);

/** Choices that belong to this member on this device. */
export const PreferencesProvider = ({ children }) => {
  const { storage } = useSignIn();
  const [preferences, setPreferences] = useState(null);

  useEffect(() => {
    storage
      .readJson(PREFERENCES_PART)
      .catch(() => null)
      .then((stored) => setPreferences({ ...DEFAULTS, ...stored }));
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
