import { startTransition, useEffect, useState } from 'react';

const waiting = new Set();
let nextTurn;

// One part at a time, because a tap throws away whatever is half drawn.
const drawNext = () => {
  clearTimeout(nextTurn);
  const [draw] = waiting;
  if (draw) nextTurn = setTimeout(() => startTransition(draw));
};

/**
 * For what is out of sight at launch. It is built in the background, in slices that give way to a
 * tap, or at once when it `isNeeded`.
 */
const DrawnInTurn = ({ isNeeded, children }) => {
  const [isDrawn, setDrawn] = useState(isNeeded);
  if (isNeeded && !isDrawn) setDrawn(true);

  useEffect(() => {
    if (isDrawn) return undefined;
    const draw = () => setDrawn(true);
    waiting.add(draw);
    drawNext();
    return () => {
      waiting.delete(draw);
      drawNext();
    };
  }, [isDrawn]);

  return isDrawn ? children : null;
};

export default DrawnInTurn;
