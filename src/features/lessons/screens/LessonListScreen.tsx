import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClassFilter } from '@/components/ClassFilter';
import {
  ErrorNotice,
  ErrorState,
  IconButton,
  PageTitle,
  Screen,
  SearchField,
  spacing,
  Stack,
} from '@/design-system';
import { formatCalendarDate } from '@/services/i18n/formatters';
import { useAppNavigation } from '@/state/navigation';
import { useLessonNames } from '@/state/useLessonNames';
import { useToday } from '@/state/useToday';
import { LessonList } from '../components/LessonList';
import { NoLessonsState } from '../components/NoLessonsState';
import { NoResultsState } from '../components/NoResultsState';
import { useLessonListQuery } from '../hooks/useLessonListQuery';

export function LessonListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const classes = useLessonNames('className');
  const [searchText, setSearchText] = useState('');
  const [selectedClassKey, setSelectedClassKey] = useState<string | null>(null);
  // The selection lapses when its class no longer has a lesson.
  const classKey = classes.some(({ key }) => key === selectedClassKey) ? selectedClassKey : null;
  const query = useLessonListQuery({ today, searchText, classKey });

  const lessons = query.data?.lessons;
  const isLibraryEmpty = lessons?.length === 0 && !query.data?.isFiltered;

  function clearFilters(): void {
    setSearchText('');
    setSelectedClassKey(null);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function retryRead(): void {
    void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  }

  function renderEmptyState(): ReactElement | null {
    if (!lessons && !query.isError) return null;
    return (
      <View style={styles.emptyState}>
        {lessons ? <NoResultsState onShowAll={clearFilters} /> : <ErrorState onRetry={retryRead} />}
      </View>
    );
  }

  const filters = (
    <Stack gap="sm">
      <View style={styles.search}>
        <SearchField
          label={t('lessons.list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <ClassFilter classes={classes} classKey={classKey} onChange={setSelectedClassKey} />
    </Stack>
  );

  return (
    <Screen>
      <Stack gap="md" style={styles.header}>
        <PageTitle overline={formatCalendarDate(today, 'long')} title={t('common.tabs.lessons')}>
          {!isLibraryEmpty && (
            <>
              <IconButton
                icon={ChartNoAxesColumn}
                label={t('lessons.list.insights')}
                onPress={() => navigation.navigate('Insights', { classKey })}
              />
              <IconButton
                icon={Plus}
                label={t('lessons.list.newLesson')}
                variant="primary"
                onPress={() => navigation.navigate('NewLesson', { mainAction: 'createBlank' })}
              />
            </>
          )}
        </PageTitle>
        {query.isError && lessons && (
          <ErrorNotice message={t('lessons.list.loadMoreFailed')} onRetry={retryRead} />
        )}
      </Stack>
      {isLibraryEmpty ? (
        <NoLessonsState />
      ) : (
        <LessonList
          lessons={lessons ?? []}
          today={today}
          header={filters}
          emptyState={renderEmptyState()}
          onEndReached={loadNextPage}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  // It is not centred vertically, so that the search keyboard does not cover it.
  emptyState: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xl },
});
