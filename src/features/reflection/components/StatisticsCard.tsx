import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimeComparisonChart } from '@/components/TimeComparisonChart';
import { Card, spacing, type Statistic, StatisticRow } from '@/design-system';
import { getSegmentOutcomes } from '@/domain/lesson';
import { getLessonStatistics, getTimeComparison } from '@/domain/reflection';
import { roundToMinutes } from '@/domain/time';
import { formatActualMinutes, formatMinutes } from '@/services/i18n/formatters';
import { formatMeanRating } from '@/services/i18n/ratingFormatters';
import { useLessonDocument } from '@/state/useLessonDocument';

interface StatisticsCardProps {
  lessonId: string;
}

function LessonTotals({ lessonId }: StatisticsCardProps): ReactElement {
  const { t } = useTranslation();
  const { plannedMinutes, actualSeconds, longestOverrunSeconds, averageRating } = useLessonDocument(
    lessonId,
    getLessonStatistics,
  );
  const overrunMinutes = roundToMinutes(longestOverrunSeconds ?? 0);
  const timeStatistics: Statistic[] =
    actualSeconds === null
      ? [{ label: t('common.planned'), value: formatMinutes(plannedMinutes) }]
      : [
          { label: t('reflection.statistics.taught'), value: formatActualMinutes(actualSeconds) },
          {
            label: t('reflection.statistics.longestOverrun'),
            value:
              overrunMinutes > 0
                ? t('common.minutesOver', { count: overrunMinutes })
                : t('reflection.statistics.noOverrun'),
          },
        ];
  const engagement = {
    label: t('reflection.statistics.engagement'),
    value:
      averageRating === null
        ? t('reflection.statistics.noAverage')
        : formatMeanRating(averageRating),
  };
  return (
    <View style={styles.totals}>
      <StatisticRow statistics={[...timeStatistics, engagement]} />
    </View>
  );
}

export function StatisticsCard({ lessonId }: StatisticsCardProps): ReactElement {
  const comparison = useLessonDocument(lessonId, (document) =>
    getTimeComparison(getSegmentOutcomes(document)),
  );
  return (
    <Card gap="md">
      <LessonTotals lessonId={lessonId} />
      <TimeComparisonChart comparison={comparison} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Uses the card's padding, so that three statistics fit on one line at 320 pt.
  totals: { marginHorizontal: -spacing.sm },
});
