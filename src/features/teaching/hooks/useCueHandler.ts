import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { triggerHaptic } from '@/design-system';
import { useServices } from '@/services/ServicesContext';
import { useRunStore } from '@/state/runStore';
import { useSettings } from '@/state/useSettings';
import { FLASH_DURATION_MS } from '../components/ChimeFlash';
import { formatCue, type RunTitles } from '../runText';
import type { CueHandler } from './useRunTimer';

/** Returns a function that signals a cue by chime, haptic and screen-reader announcement. */
export function useCueHandler(titles: RunTitles): CueHandler {
  const { chimePlayer } = useServices();
  const { chimeOn, chimeSound, chimeVolume, warnChime } = useSettings();
  const isFlashing = useRunStore((store) => store.isFlashing);

  useEffect(() => {
    // `play` reports a sound that cannot be loaded.
    if (chimeOn) chimePlayer.load([chimeSound, 'warning']).catch(() => undefined);
  }, [chimePlayer, chimeOn, chimeSound]);

  // A failure during a flash does not restart it, which limits the flash rate.
  useEffect(() => {
    if (!isFlashing) return;
    const timeoutId = setTimeout(
      () => useRunStore.setState({ isFlashing: false }),
      FLASH_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isFlashing]);

  return (type, segmentIndex) => {
    const isWarning = type === 'warning';
    if (isWarning && !warnChime) return;
    if (chimeOn) {
      chimePlayer
        .play(isWarning ? 'warning' : chimeSound, chimeVolume)
        .catch(() => useRunStore.setState({ isFlashing: true }));
    }
    triggerHaptic(isWarning ? 'selection' : 'notification');
    AccessibilityInfo.announceForAccessibility(formatCue({ type, segmentIndex }, titles));
  };
}
