import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useId,
  useState,
} from 'react';

import { useRequiredContext } from '@/lib/hooks/useRequiredContext';

export const CLOSE_DURATION_MS = 220;

type PresentedIdState = [string | null, Dispatch<SetStateAction<string | null>>];

export const SheetLayerContext = createContext<PresentedIdState | null>(null);

/** iOS presents one modal at a time from each parent, so the sheets of a layer are serialised. */
export function SheetLayer({ children }: { children: ReactNode }) {
  const presentedIdState = useState<string | null>(null);
  return <SheetLayerContext value={presentedIdState}>{children}</SheetLayerContext>;
}

/** True from when the layer is free for an open sheet until its closing animation has ended. */
export function useIsPresented(isOpen: boolean): boolean {
  const sheetId = useId();
  const [presentedId, setPresentedId] = useRequiredContext(SheetLayerContext, 'SheetLayer');
  const isPresented = presentedId === sheetId;

  useEffect(() => {
    if (isOpen && presentedId === null) {
      setPresentedId((currentId) => currentId ?? sheetId);
    }
  }, [isOpen, presentedId, sheetId, setPresentedId]);

  useEffect(() => {
    if (isPresented && !isOpen) {
      const timeoutId = setTimeout(() => setPresentedId(null), CLOSE_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isPresented, isOpen, setPresentedId]);

  useEffect(() => {
    return () => setPresentedId((currentId) => (currentId === sheetId ? null : currentId));
  }, [sheetId, setPresentedId]);

  return isPresented;
}
