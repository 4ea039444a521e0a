import { createContext, type Dispatch, type SetStateAction, use, useEffect } from 'react';

/** Sets the number of open overlays of the nearest `OverlayProvider`. */
export const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides the screen behind the calling overlay from screen readers while `isOpen`. */
export function useRegisterOverlay(isOpen: boolean): void {
  const setOverlayCount = use(SetOverlayCountContext);

  useEffect(() => {
    if (!isOpen || !setOverlayCount) return;
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isOpen, setOverlayCount]);
}
