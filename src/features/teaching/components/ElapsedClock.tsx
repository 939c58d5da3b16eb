import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatElapsedTime, type RunState } from '@/domain/run';
import { useRunClock } from '../hooks/useRunClock';
import { ScaledText } from './ScaledText';

interface ElapsedClockProps {
  state: RunState;
  fontSize: number;
}

export function ElapsedClock({ state, fontSize }: ElapsedClockProps): ReactElement {
  const { t } = useTranslation();
  const time = useRunClock((nowMs) => formatElapsedTime(state, nowMs));
  return (
    <ScaledText
      role="timer"
      aria-label={t('teaching.elapsedLabel', { time })}
      variant="clock"
      fontSize={fontSize}
      color={state.pausedAt === null ? 'textPrimary' : 'textSecondary'}
      style={{ flexShrink: 0, letterSpacing: fontSize * -0.02, marginVertical: fontSize * -0.07 }}
    >
      {time}
    </ScaledText>
  );
}
