import { useEffect, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 400;

export const useDebouncedValue = <Value>(
  value: Value,
  delayMs: number = SEARCH_DEBOUNCE_MS,
): Value => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
};
