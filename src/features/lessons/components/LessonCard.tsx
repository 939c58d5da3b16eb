import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GanttStrip } from '@/components/GanttStrip';
import { Card, Pressable, spacing, Stack, Text, TitleRow } from '@/design-system';
import { getTotalPlannedMinutes, type LessonSummary } from '@/domain/lesson';
import { StartLessonButton } from '@/features/teaching';
import { formatCalendarDate, formatMinutes, joinDetails } from '@/services/i18n/formatters';
import { useOpenLesson } from '@/state/navigation';
import { StatusBadge } from './StatusBadge';
import { SwipeToDelete } from './SwipeToDelete';

interface LessonCardProps {
  lesson: LessonSummary;
  /** Today's next lesson is drawn larger, with a Start button. */
  isNext: boolean;
  onDelete: (lesson: LessonSummary) => void;
}

const MIN_TITLE_WIDTH = 130;

export const LessonCard = memo(function LessonCard({
  lesson,
  isNext,
  onDelete,
}: LessonCardProps): ReactElement {
  const { t } = useTranslation();
  const openLesson = useOpenLesson();
  const details = [
    lesson.className,
    formatCalendarDate(lesson.date, 'short'),
    formatMinutes(getTotalPlannedMinutes(lesson.segments)),
  ];
  return (
    <SwipeToDelete onSwipe={() => onDelete(lesson)}>
      <Card style={styles.card}>
        <Pressable
          aria-label={[lesson.title, ...details, t(`common.status.${lesson.status}`)]
            .filter(Boolean)
            .join(', ')}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => onDelete(lesson)}
          onPress={() => openLesson(lesson.id)}
          style={styles.summary}
        >
          <Stack>
            <TitleRow
              minTitleWidth={MIN_TITLE_WIDTH}
              trailing={<StatusBadge status={lesson.status} />}
            >
              <Text variant={isNext ? 'heading' : 'item'} numberOfLines={3}>
                {lesson.title}
              </Text>
            </TitleRow>
            <Text variant="caption" color="textSecondary">
              {joinDetails(details)}
            </Text>
          </Stack>
          {lesson.segments.length > 0 && (
            <GanttStrip segments={lesson.segments} height={isNext ? 36 : 8} />
          )}
        </Pressable>
        {isNext && (
          <View style={styles.startButton}>
            <StartLessonButton lessonId={lesson.id} isCompact />
          </View>
        )}
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { gap: spacing.md, padding: spacing.lg },
  startButton: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
