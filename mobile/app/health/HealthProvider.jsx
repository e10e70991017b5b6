import { isVerified } from '@fitness-benchmark-tracker/rules';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import { usePreferences } from '../../context/PreferencesContext';
import { useMe } from '../../data/me';
import { deviceHealth } from '../../services/deviceHealth';
import { createFakeHealth } from '../../services/fakeHealth';
import { nowAndOnForeground } from '../../services/foreground';
import { useHealthSync } from './useHealthSync';

const HealthContext = createContext(null);

const statusOf = (hasAccess) => (hasAccess ? 'connected' : 'denied');

/** Health Connect can be installed or removed while the app is in the background. */
const useAvailability = () => {
  const [availability, setAvailability] = useState(null);
  useEffect(() => nowAndOnForeground(() => deviceHealth.availability().then(setAvailability)), []);
  return availability;
};

/** Once the member has asked to connect, the system's settings have the last word. */
const useSystemAccess = (hasStore) => {
  const { health, prefer } = usePreferences();

  useEffect(() => {
    if (!hasStore || health === 'off') return undefined;
    let isCurrent = true;
    const stop = nowAndOnForeground(async () => {
      const status = statusOf(await deviceHealth.hasAccess());
      if (isCurrent && status !== health) prefer({ health: status });
    });
    return () => {
      isCurrent = false;
      stop();
    };
  }, [hasStore, health, prefer]);
};

/** Picks the HealthSource: the phone's store, else the fake if the server is the stand-in. */
export const HealthProvider = ({ children }) => {
  const { isStandIn, user } = useMe();
  const { health, prefer } = usePreferences();
  const availability = useAvailability();
  const [prompt, setPrompt] = useState(null);

  const source = useMemo(() => {
    if (availability === 'available') return deviceHealth;
    if (availability !== 'unavailable' || !isStandIn) return null;
    return createFakeHealth(() => new Promise((answer) => setPrompt({ answer })));
  }, [availability, isStandIn]);

  const status = source ? health : (availability ?? 'unavailable');
  useSystemAccess(source === deviceHealth);
  const syncDay = useHealthSync(status === 'connected' && isVerified(user) ? source : null);

  const value = {
    status,
    storeName: (source ?? deviceHealth).name,
    openSettings: (status === 'installable' ? deviceHealth : source)?.openSettings,
    connect: async () => prefer({ health: statusOf(await source.connect()) }),
    disconnect: () => prefer({ health: 'off' }),
    syncDay,
  };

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

/** `status` is off, connected, denied, installable or unavailable. */
export const useHealth = () => use(HealthContext);
