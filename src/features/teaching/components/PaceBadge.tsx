import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/design-system';
import { getRunPace, type RunPace, type RunState } from '@/domain/run';
import { i18n } from '@/services/i18n';
import { joinDetails } from '@/services/i18n/formatters';
import { useRunClock } from '../hooks/useRunClock';

interface PaceBadgeProps {
  state: RunState;
}

function formatDelay({ delayMinutes, finishAtMs }: RunPace): string {
  if (delayMinutes === 0) return i18n.t('teaching.pace.onTime');
  if (delayMinutes < 0) return i18n.t('teaching.pace.ahead', { count: -delayMinutes });
  const key = finishAtMs === null ? 'teaching.pace.overPlan' : 'teaching.pace.behind';
  return i18n.t(key, { count: delayMinutes });
}

function formatFinish({ finishAtMs }: RunPace): string {
  if (finishAtMs === null) return '';
  const time = new Date(finishAtMs).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
  return i18n.t('teaching.pace.finish', { time });
}

/** Whether the lesson is ahead of or behind its plan, and when it will finish. */
export function PaceBadge({ state }: PaceBadgeProps): ReactElement {
  const { t } = useTranslation();
  const pace = useRunClock((nowMs) => getRunPace(state, nowMs));
  if (state.pausedAt !== null) return <Badge label={t('teaching.paused')} icon={Pause} />;
  return (
    <Badge
      label={joinDetails([formatDelay(pace), formatFinish(pace)])}
      tone={pace.delayMinutes > 0 ? 'warning' : 'success'}
    />
  );
}
