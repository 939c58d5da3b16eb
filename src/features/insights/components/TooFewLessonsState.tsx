import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Hint, ProgressBar, Stack } from '@/design-system';
import { MIN_LESSON_COUNT } from '@/domain/insights';
import { useAppNavigation } from '@/state/navigation';

interface TooFewLessonsStateProps {
  taughtLessonCount: number;
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function TooFewLessonsState({
  taughtLessonCount,
  isFiltered,
  onClearFilter,
}: TooFewLessonsStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const counts = { count: taughtLessonCount, minimum: MIN_LESSON_COUNT };
  const progressText = t('insights.tooFew.progress', counts);
  return (
    <EmptyState
      icon={ChartSpline}
      title={t('insights.tooFew.title')}
      message={t(isFiltered ? 'insights.tooFew.classMessage' : 'insights.tooFew.message', counts)}
    >
      <Stack gap="xl">
        <Stack gap="sm">
          <ProgressBar label={progressText} fraction={taughtLessonCount / MIN_LESSON_COUNT} />
          <Hint text={progressText} isCentered />
        </Stack>
        <Button
          label={t(isFiltered ? 'insights.tooFew.showAll' : 'insights.tooFew.back')}
          variant="secondary"
          onPress={isFiltered ? onClearFilter : () => navigation.goBack()}
        />
      </Stack>
    </EmptyState>
  );
}
