import { createPresence } from '../utils/presence';

const { useJoin, useIsAny } = createPresence();

export const useIsAnythingBusy = useIsAny;

/** Render it while a call is on its way. The app's one BusySpinner shows if that turns out slow. */
const BusyOverlay = () => {
  useJoin();
  return null;
};

export default BusyOverlay;
