import { useEffect, useState } from 'react';

import { getToday } from '../../utils/dates';

const POLL_INTERVAL_MS = 1000;

/** Returns the device's date. Polling follows midnight, a time-zone change and a return from the background alike. */
export const useToday = (): string => {
  const [today, setToday] = useState(getToday);
  useEffect(() => {
    const timer = setInterval(() => setToday(getToday()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return today;
};
