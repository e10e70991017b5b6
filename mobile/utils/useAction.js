import { useRef, useState } from 'react';

/** Runs one async job at a time, and holds its failure for the screen to show. */
export const useAction = (job) => {
  const [state, setState] = useState({ busy: false, error: null });
  // State lags a render behind, which is long enough for a second tap.
  const isRunning = useRef(false);

  const run = async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true, error: null });
    let error = null;
    try {
      await job(...args);
    } catch (thrown) {
      error = thrown;
    }
    isRunning.current = false;
    setState({ busy: false, error });
  };

  return { ...state, run };
};
