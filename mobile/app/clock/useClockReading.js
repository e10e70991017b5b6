import { clockReading } from '@fitness-benchmark-tracker/rules';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { haptics } from '../../services/haptics';
import { sound } from '../../services/sound';
import { onForeground } from '../../services/wakeUps';

const FEEL = { count: 'commit', start: 'alert', mark: 'alert', end: 'alert' };

const signal = ({ cue, secondsLeft }) => {
  sound.play(cue);
  haptics[FEEL[cue]]();
  const words = { start: 'Go', mark: `${secondsLeft} seconds left`, end: 'Time' }[cue];
  if (words) AccessibilityInfo.announceForAccessibility(words);
};

/**
 * Reads the clock each second and on return to the foreground, and gives that second's cue. Cues
 * that fell while the app was asleep are not made up for. `onEnd` comes a second after the last.
 */
export const useClockReading = (startedAt, onEnd) => {
  const [reading, setReading] = useState(() => clockReading(0));
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    let timer;
    let lastSecond = 0;

    const read = () => {
      clearTimeout(timer);
      const elapsedMs = Date.now() - startedAt;
      const second = Math.floor(elapsedMs / 1000);
      const next = clockReading(elapsedMs);
      if (next.phase === 'over' && !next.cue) return end();
      timer = setTimeout(read, (second + 1) * 1000 - elapsedMs);
      if (second === lastSecond) return undefined;
      lastSecond = second;
      if (next.cue) signal(next);
      return setReading(next);
    };

    read();
    const stopListening = onForeground(read);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [startedAt]);

  return reading;
};
