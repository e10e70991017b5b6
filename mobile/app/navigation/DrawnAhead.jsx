import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

// By then the first screen has finished rising into place.
const QUIET_AFTER_MS = 700;

/**
 * Builds a tab before it is opened, so that the first visit only has to show it. A transition is
 * drawn in slices, and gives way to a tap.
 */
const DrawnAhead = ({ children }) => {
  const isFocused = useIsFocused();
  const [isDrawn, setDrawn] = useState(isFocused);
  if (isFocused && !isDrawn) setDrawn(true);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDrawn(true)), QUIET_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return isDrawn ? children : null;
};

export default DrawnAhead;
