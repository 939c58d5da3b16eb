import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ClassFilter } from '@/components/ClassFilter';
import {
  Button,
  EmptyState,
  ErrorNotice,
  ErrorState,
  IconButton,
  PageTitle,
  Screen,
  ScreenScrollView,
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
  const hasNoResults = lessons?.length === 0 && !isLibraryEmpty;

  function clearFilters(): void {
    setSearchText('');
    setSelectedClassKey(null);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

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
        {!isLibraryEmpty && (
          <SearchField
            label={t('lessons.list.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        {query.isError && lessons && (
          <ErrorNotice
            message={t('lessons.list.loadMoreFailed')}
            onRetry={() => void query.refetch()}
          />
        )}
      </Stack>
      <ClassFilter classes={classes} classKey={classKey} onChange={setSelectedClassKey} />
      {query.isError && !lessons && <ErrorState onRetry={() => void query.refetch()} />}
      {isLibraryEmpty && <NoLessonsState />}
      {hasNoResults && (
        <ScreenScrollView>
          <EmptyState
            icon={SearchX}
            title={t('lessons.list.noResultsTitle')}
            message={t('lessons.list.noResultsMessage')}
          >
            <Button label={t('lessons.list.showAll')} variant="secondary" onPress={clearFilters} />
          </EmptyState>
        </ScreenScrollView>
      )}
      {lessons && lessons.length > 0 && (
        <LessonList lessons={lessons} today={today} onEndReached={loadNextPage} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
