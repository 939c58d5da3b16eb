import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing, Stack, Text } from '@/design-system';
import { findNextLesson, getDateGroup, type LessonSummary } from '@/domain/lesson';
import type { CalendarDate } from '@/domain/time';
import { DeleteLessonDialog } from './DeleteLessonDialog';
import { LessonCard } from './LessonCard';

interface LessonListProps {
  lessons: readonly LessonSummary[];
  today: CalendarDate;
  /** Scrolls with the cards, which leaves them room at large text sizes and in landscape. */
  header: ReactElement;
  emptyState: ReactElement | null;
  onEndReached: () => void;
}

export function LessonList({
  lessons,
  today,
  header,
  emptyState,
  onEndReached,
}: LessonListProps): ReactElement {
  const { t } = useTranslation();
  const [lessonToDelete, setLessonToDelete] = useState<LessonSummary | null>(null);
  const listRef = useRef<FlatList<LessonSummary>>(null);
  useScrollToTop(listRef);
  const nextLesson = findNextLesson(lessons, today);

  function renderLesson({
    item: lesson,
    index,
  }: {
    item: LessonSummary;
    index: number;
  }): ReactElement {
    const group = getDateGroup(lesson.date, today);
    const previousLesson = lessons[index - 1];
    const isFirstInGroup = !previousLesson || getDateGroup(previousLesson.date, today) !== group;
    return (
      <Stack gap="sm" style={styles.item}>
        {isFirstInGroup && (
          <Text variant="overline" role="heading" color="textSecondary" style={styles.groupTitle}>
            {t(`lessons.list.groups.${group}`)}
          </Text>
        )}
        <LessonCard lesson={lesson} isNext={lesson === nextLesson} onDelete={setLessonToDelete} />
      </Stack>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={lessons}
        keyExtractor={({ id }) => id}
        renderItem={renderLesson}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        onEndReached={onEndReached}
        initialNumToRender={8}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {lessonToDelete && (
        <DeleteLessonDialog
          lesson={lessonToDelete}
          onDeleted={() => setLessonToDelete(null)}
          onCancel={() => setLessonToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  item: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  groupTitle: { paddingTop: spacing.sm, paddingLeft: 2 },
});
