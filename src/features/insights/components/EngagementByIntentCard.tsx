import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getIntentAppearance } from '@/components/intentAppearance';
import type { IntentMean, Sample } from '@/domain/insights';
import { formatMeanRating } from '@/services/i18n/ratingFormatters';
import { formatSampleSize } from '../formatters';
import { MAX_RATING } from '../ratingRange';
import { Bar } from './Bar';
import { ChartCard } from './ChartCard';
import { IntentRow } from './IntentRow';
import { TooFewLessonsCard } from './TooFewLessonsCard';

interface EngagementByIntentCardProps {
  means: readonly IntentMean[];
  sample: Sample;
}

export function EngagementByIntentCard({
  means,
  sample,
}: EngagementByIntentCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t('insights.engagement.title');
  if (!sample.isSufficient) {
    return <TooFewLessonsCard title={title} requirement="rated" lessonCount={sample.lessonCount} />;
  }
  return (
    <ChartCard
      title={title}
      description={t('insights.engagement.summary')}
      sampleSize={formatSampleSize(sample)}
    >
      {means.map(({ intent, mean, segmentCount }) => (
        <IntentRow
          key={intent ?? ''}
          intent={intent}
          value={formatMeanRating(mean)}
          segmentCount={segmentCount}
        >
          <Bar fraction={mean / MAX_RATING} color={getIntentAppearance(intent).fill} />
        </IntentRow>
      ))}
    </ChartCard>
  );
}
