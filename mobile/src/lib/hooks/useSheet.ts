import { useCallback, useState } from 'react';

export interface SheetState<Value = void> {
  isOpen: boolean;
  /** The argument of the last `open`. It is kept after `close`, for the closing animation. */
  value: Value | undefined;
  open: (value: Value) => void;
  close: () => void;
}

export function useSheet<Value = void>(): SheetState<Value> {
  const [isOpen, setIsOpen] = useState(false);
  const [value, setValue] = useState<Value>();

  const open = useCallback((newValue: Value) => {
    setValue(newValue);
    setIsOpen(true);
  }, []);
  const close = useCallback(() => setIsOpen(false), []);

  return { isOpen, value, open, close };
}
