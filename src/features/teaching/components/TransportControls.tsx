import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { triggerHaptic } from '@/design-system';
import { isOnLastSegment, type RunState } from '@/domain/run';
import { dispatchRunCommand } from '@/state/runStore';
import { SIDE_BUTTON_RATIO, TransportButton } from './TransportButton';

interface TransportControlsProps {
  state: RunState;
  /** The diameter of Pause. */
  size: number;
}

/** Previous, Pause and Next, as items of the parent's row. */
export function TransportControls({ state, size }: TransportControlsProps): ReactElement {
  const { t } = useTranslation();
  const toggleType = state.pausedAt === null ? 'pause' : 'resume';
  // Previous and Next get their haptic from the transition that they cause.
  return (
    <>
      <TransportButton
        icon={SkipBack}
        label={t('teaching.controls.previous')}
        size={size * SIDE_BUTTON_RATIO}
        disabled={state.segmentIndex === 0}
        onPress={() => dispatchRunCommand({ type: 'previous' })}
      />
      <TransportButton
        icon={toggleType === 'pause' ? Pause : Play}
        label={t(`teaching.controls.${toggleType}`)}
        variant="accent"
        size={size}
        onPress={() => {
          triggerHaptic('impact');
          dispatchRunCommand({ type: toggleType });
        }}
      />
      <TransportButton
        icon={SkipForward}
        label={t('teaching.controls.nextSegment')}
        caption={t('teaching.next')}
        size={size * SIDE_BUTTON_RATIO}
        disabled={isOnLastSegment(state)}
        onPress={() => dispatchRunCommand({ type: 'next' })}
      />
    </>
  );
}
