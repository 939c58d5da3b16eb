import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/design-system';
import type { IntentMean, Sample } from '@/domain/insights';
import { formatOverrun, formatSampleSize } from '../formatters';
import { Bar } from './Bar';
import { ChartCard } from './ChartCard';
import { IntentRow } from './IntentRow';
import { TooFewLessonsCard } from './TooFewLessonsCard';

interface OverrunByIntentCardProps {
  means: readonly IntentMean[];
  sample: Sample;
}

/** Prevents an overrun of a few seconds from filling the track. */
const MIN_SCALE_MINUTES = 3;

export function OverrunByIntentCard({ means, sample }: OverrunByIntentCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t('insights.overrun.title');
  if (!sample.isSufficient) {
    return <TooFewLessonsCard title={title} requirement="timed" lessonCount={sample.lessonCount} />;
  }
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...means.map(({ mean }) => Math.abs(mean)));
  return (
    <ChartCard
      title={title}
      description={t('insights.overrun.summary')}
      sampleSize={formatSampleSize(sample)}
    >
      {means.map(({ intent, mean, segmentCount }) => (
        <IntentRow
          key={intent ?? ''}
          intent={intent}
          value={formatOverrun(mean)}
          segmentCount={segmentCount}
        >
          <Bar
            fraction={mean / scaleMinutes}
            color={mean > 0 ? colors.warning : colors.primary}
            isDiverging
          />
        </IntentRow>
      ))}
    </ChartCard>
  );
}
