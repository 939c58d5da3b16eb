import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/design-system';
import { MIN_LESSON_COUNT } from '@/domain/insights';
import { ChartCard } from './ChartCard';

interface TooFewLessonsCardProps {
  title: string;
  /** What a lesson must be to count towards the chart. */
  requirement: 'rated' | 'timed';
  lessonCount: number;
}

/** Replaces a chart whose sample is too small. */
export function TooFewLessonsCard({
  title,
  requirement,
  lessonCount,
}: TooFewLessonsCardProps): ReactElement {
  const { t } = useTranslation();
  const counts = { count: lessonCount, minimum: MIN_LESSON_COUNT };
  return (
    <ChartCard title={title} description={t(`insights.tooFew.${requirement}`, counts)}>
      <ProgressBar label={t('insights.tooFew.title')} fraction={lessonCount / MIN_LESSON_COUNT} />
    </ChartCard>
  );
}
