import { MINUTE_MS } from '@fitness-benchmark-tracker/rules';
import { useEffect, useEffectEvent } from 'react';
import { usePreferences } from '../context/PreferencesContext';
import { onWakeUp } from '../services/wakeUps';
import { useMe } from './me';
import { UnitWriteContext, useLoadUnit, useSendLoadUnit } from './units';

/** Keeps telling the account of this phone's unit until it has heard. */
export const UnitSync = ({ children }) => {
  const { unsentUnit, prefer } = usePreferences();
  const loadUnit = useLoadUnit();
  const hasNone = !useMe().settings.loadUnit;
  const write = useSendLoadUnit({
    onSaved: (_answer, { chosenAt }) => {
      if (chosenAt === unsentUnit?.chosenAt) prefer({ unsentUnit: null });
    },
  });
  const send = useEffectEvent(() => write.run(unsentUnit ?? { loadUnit }));
  const news = unsentUnit ?? hasNone;

  useEffect(() => {
    if (!news) return undefined;
    send();
    const timer = setInterval(() => send(), MINUTE_MS);
    const stopListening = onWakeUp(() => send());
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [news]);

  return <UnitWriteContext value={unsentUnit && write}>{children}</UnitWriteContext>;
};
