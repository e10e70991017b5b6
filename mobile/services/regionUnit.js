import { getLocales } from 'expo-localization';

const POUND_REGIONS = ['US', 'LR', 'MM'];

/** The unit of the weights where the phone is set up. British gyms, like most, lift in kg. */
export const regionUnit = () => {
  const [{ measurementSystem, regionCode }] = getLocales();
  // A browser knows only the region.
  const usesPounds = measurementSystem
    ? measurementSystem === 'us'
    : POUND_REGIONS.includes(regionCode);
  return usesPounds ? 'lb' : 'kg';
};
