import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 700;

/** Climbs from `from` to `to`, slowing as it arrives. */
export const useRisingNumber = (from, to) => {
  const isStill = useReducedMotion();
  const [progress, setProgress] = useState(isStill ? 1 : 0);

  useEffect(() => {
    if (isStill) return undefined;
    let startedAt;
    let frame = requestAnimationFrame(function step(time) {
      startedAt ??= time;
      const share = Math.min(1, (time - startedAt) / DURATION_MS);
      setProgress(1 - (1 - share) ** 3);
      if (share < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [isStill]);

  return Math.round(from + (to - from) * progress);
};
