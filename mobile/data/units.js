import { createContext, use } from 'react';
import { usePreferences } from '../context/PreferencesContext';
import { regionUnit } from '../services/regionUnit';
import { amendMe, useMe } from './me';
import { defineWrite } from './write';

const REGION_UNIT = regionUnit();

/** 'kg' or 'lb': a choice on its way to the account, else the account's, else this phone's. */
export const useLoadUnit = () => {
  const { unsentUnit, startingUnit } = usePreferences();
  const { settings } = useMe();
  return unsentUnit?.loadUnit ?? settings.loadUnit ?? startingUnit ?? REGION_UNIT;
};

/** Takes effect at once, with or without a connection. `UnitSync` tells the account. */
export const useChooseLoadUnit = () => {
  const { prefer } = usePreferences();
  return (loadUnit) => prefer({ unsentUnit: { loadUnit, chosenAt: Date.now() } });
};

/** Without `chosenAt` the unit is only where the account starts, and gives way to any choice. */
export const useSendLoadUnit = defineWrite('sendLoadUnit', {
  send: ({ api }, { loadUnit, chosenAt }) =>
    api.patch('settings', chosenAt === undefined ? { startingLoadUnit: loadUnit } : { loadUnit }),
  keep: ({ cache }, { settings: { loadUnit } }) =>
    amendMe(cache, ({ settings }) => ({ settings: { ...settings, loadUnit } })),
});

export const UnitWriteContext = createContext(null);

/** The write that carries a choice to the account, or null once it is there. */
export const useUnitWrite = () => use(UnitWriteContext);
