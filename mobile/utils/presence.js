import { useEffect, useSyncExternalStore } from 'react';

/** Lets one part of the app know whether any of some other parts is on screen. */
export const createPresence = () => {
  const listeners = new Set();
  let count = 0;

  const add = (change) => {
    count += change;
    listeners.forEach((listener) => listener());
  };
  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const isAny = () => count > 0;

  function useJoin() {
    useEffect(() => {
      add(1);
      return () => add(-1);
    }, []);
  }

  function useIsAny() {
    return useSyncExternalStore(subscribe, isAny);
  }

  return { useJoin, useIsAny };
};
