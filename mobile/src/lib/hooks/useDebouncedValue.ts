import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 200;

export function useDebouncedValue<Value>(value: Value, delayMs = DEBOUNCE_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value !== debouncedValue) {
      const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
      return () => clearTimeout(timeoutId);
    }
  }, [value, debouncedValue, delayMs]);

  return debouncedValue;
}
