import { createContext, use, useEffect, useState } from 'react';
import { onForeground } from '../services/wakeUps';
import { localDay, localDaySpan } from '../utils/localTime';

const TodayContext = createContext(null);

export const phoneDate = () => localDay(Date.now());

/** The phone's own date, which moves at midnight and on return to the foreground. */
export const TodayProvider = ({ children }) => {
  const [today, setToday] = useState(phoneDate);

  useEffect(() => {
    let timer;
    const follow = () => {
      clearTimeout(timer);
      setToday(phoneDate());
      timer = setTimeout(follow, localDaySpan(phoneDate()).end - Date.now());
    };
    follow();
    const stopListening = onForeground(follow);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
};

export const useToday = () => use(TodayContext);
