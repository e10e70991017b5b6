import { useDeferredValue, useState } from 'react';

const MORE_AT_A_TIME = 12;

/**
 * How many rows of a long list to draw: `first`, then more on request. These lists start below the
 * fold, so all rows but one wait until the rest of the screen has been painted.
 */
export const useShownCount = (first) => {
  const [count, setCount] = useState(first);
  return {
    count,
    drawn: useDeferredValue(count, 1),
    showMore: () => setCount(count + MORE_AT_A_TIME),
  };
};
