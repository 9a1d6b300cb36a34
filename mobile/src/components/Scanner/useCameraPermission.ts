import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Asks on mount and returns whether access is granted, or null until the user has answered. */
export function useCameraPermission(): boolean | null {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [camera]);

  // The user may be returning from the system's settings.
  useEffect(() => {
    if (isGranted === false) {
      return focusManager.subscribe(() => void camera.hasPermission().then(setIsGranted));
    }
  }, [camera, isGranted]);

  return isGranted;
}
