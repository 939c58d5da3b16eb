import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Intent } from '@/domain/lesson';
import { getCountdown, type RunState } from '@/domain/run';
import { useRunClock } from '../hooks/useRunClock';
import { CountdownRing } from './CountdownRing';
import { ScaledText } from './ScaledText';

interface SegmentCountdownProps {
  state: RunState;
  intent: Intent | null;
  size: number;
}

/** The teacher's ring, with the time left to the second. */
export function SegmentCountdown({ state, intent, size }: SegmentCountdownProps): ReactElement {
  const { t } = useTranslation();
  const countdown = useRunClock((nowMs) => getCountdown(state, nowMs));
  const { clockText, isOverrun } = countdown;
  const caption = t(isOverrun ? 'teaching.countdown.over' : 'teaching.countdown.left');
  return (
    <CountdownRing
      countdown={countdown}
      intent={intent}
      isPaused={state.pausedAt !== null}
      size={size}
      label={`${clockText} ${caption}`}
    >
      <ScaledText
        fontSize={(size * 1.14) / clockText.length}
        color={isOverrun ? 'warningText' : 'textPrimary'}
      >
        {clockText}
      </ScaledText>
      <ScaledText fontSize={size * 0.12} weight="regular" color="textSecondary">
        {caption}
      </ScaledText>
    </CountdownRing>
  );
}
