import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** `q` is what was typed, once the typing pauses. */
export const useSearch = () => {
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return { q, typed, setTyped };
};
