import { useEffect, useRef, useState } from 'react';
import { inModalTurn } from '../services/modalTurns';

// A little longer than a double tap, whose second half would land on the backdrop.
const APPEARING_MS = 500;

/** Opens a Dropdown's native modal in its turn, and keeps it from closing as it appears. */
export const useDropdownModal = () => {
  const dropdown = useRef(null);
  const endTurn = useRef(null);
  // closed, appearing, open or closing
  const [phase, setPhase] = useState('closed');
  const settle = () => setPhase((last) => (last === 'appearing' ? 'open' : last));

  useEffect(() => {
    // The library ignores every order while it is disabled, so this waits for the next draw.
    if (phase === 'closing') dropdown.current.close();
    if (phase !== 'appearing') return undefined;
    const timer = setTimeout(settle, APPEARING_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  useEffect(() => () => endTurn.current?.(), []);

  const present = () =>
    dropdown.current &&
    new Promise((resolve) => {
      endTurn.current = resolve;
      dropdown.current.open();
    });

  return {
    isOpen: phase !== 'closed',
    show: () => inModalTurn(present),
    hide: () => setPhase((last) => (last === 'closed' ? last : 'closing')),
    // Someone at a keyboard made no double tap, and Escape must work at once.
    onKeyDown: settle,
    dropdownProps: {
      ref: dropdown,
      disable: phase === 'appearing',
      onFocus: () => setPhase('appearing'),
      onBlur: () => {
        setPhase('closed');
        endTurn.current?.();
      },
    },
  };
};
