import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while the caller is mounted. */
export function useScreenAwake(): void {
  // Deactivation rejects on Android if the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
