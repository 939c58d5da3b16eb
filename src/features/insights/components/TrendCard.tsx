import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EngagementTrend, Sample } from '@/domain/insights';
import { formatMeanRating } from '@/services/i18n/ratingFormatters';
import { formatPeriod, formatSampleSize } from '../formatters';
import { ChartCard } from './ChartCard';
import { TooFewLessonsCard } from './TooFewLessonsCard';
import { TrendChart } from './TrendChart';
import { TrendFigures } from './TrendFigures';

interface TrendCardProps {
  trend: EngagementTrend;
  sample: Sample;
}

export function TrendCard({ trend, sample }: TrendCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t('insights.trend.title');
  if (!sample.isSufficient) {
    return <TooFewLessonsCard title={title} requirement="rated" lessonCount={sample.lessonCount} />;
  }
  const [firstPoint, ...laterPoints] = trend.points;
  const lastPoint = laterPoints.at(-1);
  if (!firstPoint || !lastPoint) {
    return <ChartCard title={title} description={t('insights.trend.singleDay')} />;
  }

  const firstPeriod = formatPeriod(firstPoint.date, trend.period);
  const lastPeriod = formatPeriod(lastPoint.date, trend.period);
  const description = t('insights.trend.summary', {
    frequency: t(`insights.trend.frequency.${trend.period}`),
    firstRating: formatMeanRating(firstPoint.meanRating),
    firstPeriod,
    lastRating: formatMeanRating(lastPoint.meanRating),
    lastPeriod,
  });
  return (
    <ChartCard title={title} description={description} sampleSize={formatSampleSize(sample)}>
      <TrendChart points={trend.points} startLabel={firstPeriod} endLabel={lastPeriod} />
      <TrendFigures trend={trend} />
    </ChartCard>
  );
}
