import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, StatisticRow } from '@/design-system';
import type { Insights } from '@/domain/insights';
import { formatMeanRating } from '@/services/i18n/ratingFormatters';
import { formatOverrun } from '../formatters';
import { CheckpointRankingCard } from './CheckpointRankingCard';
import { EngagementByIntentCard } from './EngagementByIntentCard';
import { OverrunByIntentCard } from './OverrunByIntentCard';
import { TrendCard } from './TrendCard';

interface InsightCardsProps {
  insights: Insights;
}

export function InsightCards({ insights }: InsightCardsProps): ReactElement {
  const { t } = useTranslation();
  const { taughtLessonCount, meanRating, meanOverrunMinutes, ratingSample, timingSample } =
    insights;
  const noValue = t('insights.statistics.noValue');
  const statistics = [
    {
      label: t('insights.statistics.lessons'),
      value: t('insights.total', { count: taughtLessonCount }),
    },
    {
      label: t('insights.statistics.engagement'),
      value: meanRating === null ? noValue : formatMeanRating(meanRating),
    },
    {
      label: t('insights.statistics.overrun'),
      value: meanOverrunMinutes === null ? noValue : formatOverrun(meanOverrunMinutes),
    },
  ];
  return (
    <>
      <Card>
        <StatisticRow statistics={statistics} />
      </Card>
      <TrendCard trend={insights.trend} sample={ratingSample} />
      <EngagementByIntentCard means={insights.ratingByIntent} sample={ratingSample} />
      <OverrunByIntentCard means={insights.overrunMinutesByIntent} sample={timingSample} />
      <CheckpointRankingCard rankings={insights.checkpointRankings} />
    </>
  );
}
