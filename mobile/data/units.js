import { usePreferences } from '../context/PreferencesContext';

export const useLoadUnit = () => usePreferences().loadUnit;
