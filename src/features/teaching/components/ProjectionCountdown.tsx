import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/design-system';
import type { Intent } from '@/domain/lesson';
import { getCountdown, type RunState } from '@/domain/run';
import { useRunClock } from '../hooks/useRunClock';
import { CountdownRing } from './CountdownRing';
import { ScaledText } from './ScaledText';
import { SegmentCountdown } from './SegmentCountdown';

interface ProjectionCountdownProps {
  state: RunState;
  intent: Intent | null;
  size: number;
}

/** The class's ring. It counts whole minutes until the last one, which is calmer to watch. */
export function ProjectionCountdown(props: ProjectionCountdownProps): ReactElement {
  const { state, intent, size } = props;
  const { t } = useTranslation();
  const countdown = useRunClock((nowMs) => getCountdown(state, nowMs));
  const ringProps = { countdown, intent, size };

  if (state.pausedAt !== null) {
    return (
      <CountdownRing {...ringProps} isPaused label={t('teaching.paused')}>
        <Icon icon={Pause} size={size * 0.25} />
        <ScaledText fontSize={size * 0.14}>{t('teaching.paused')}</ScaledText>
      </CountdownRing>
    );
  }
  if (countdown.isOverrun) return <SegmentCountdown {...props} />;

  const caption = t(`teaching.countdown.${countdown.roundedUnit}`);
  return (
    <CountdownRing {...ringProps} isPaused={false} label={`${countdown.roundedCount} ${caption}`}>
      <ScaledText fontSize={size * 0.31} style={{ marginVertical: size * -0.03 }}>
        {countdown.roundedCount}
      </ScaledText>
      <ScaledText fontSize={size * 0.11} weight="bold" color="textSecondary">
        {caption}
      </ScaledText>
    </CountdownRing>
  );
}
