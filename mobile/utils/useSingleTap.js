import { useId } from 'react';

const DOUBLE_TAP_MS = 400;
// Two rows' centres are further apart than this, and a finger that taps twice drifts less.
const SAME_SPOT = 30;

// One for the whole app, since the second tap may land on another screen or a dialog.
let lastTap = null;

/** The event's own time is when the finger lifted, however long the app then took to hear of it. */
const tapOf = (event) => {
  const { pageX, pageY, timestamp, timeStamp, detail } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses what has the focus, wherever that is drawn.
  const isFinger = pageX !== undefined && detail !== 0;
  return isFinger ? { x: pageX, y: pageY, at: timestamp ?? timeStamp } : null;
};

const isSecondOfTwo = (event, control, repeats) => {
  const [last, tap] = [lastTap, tapOf(event)];
  if (!tap) return false;
  const isSoon = last !== null && Math.abs(tap.at - last.at) <= DOUBLE_TAP_MS;
  const isIgnored =
    isSoon &&
    (last.control === control ? !repeats : Math.hypot(tap.x - last.x, tap.y - last.y) <= SAME_SPOT);
  lastTap = { ...tap, control };
  return isIgnored;
};

/**
 * Wraps a press handler so that a double tap is one action: the second tap is ignored on the same
 * control, unless that `repeats`, and on any other that has come under the finger.
 */
export const useSingleTap = (onPress, { repeats = false } = {}) => {
  const control = useId();
  return (event) => {
    if (!isSecondOfTwo(event, control, repeats)) onPress();
  };
};
