import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect } from 'react';

/** Locks to landscape while the caller is mounted. An iPad can refuse, so any shape must lay out. */
export function useLandscapeLock(): void {
  useEffect(() => {
    lockAsync(OrientationLock.LANDSCAPE).catch(() => undefined);
    return () => {
      unlockAsync().catch(() => undefined);
    };
  }, []);
}
