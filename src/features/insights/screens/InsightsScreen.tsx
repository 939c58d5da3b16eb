import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ClassFilter } from '@/components/ClassFilter';
import {
  ErrorState,
  Screen,
  ScreenScrollView,
  spacing,
  Stack,
  TopBar,
  useTheme,
} from '@/design-system';
import { MIN_LESSON_COUNT } from '@/domain/insights';
import { joinDetails } from '@/services/i18n/formatters';
import { type RouteProps, useAppNavigation } from '@/state/navigation';
import { useLessonNames } from '@/state/useLessonNames';
import { InsightCards } from '../components/InsightCards';
import { TooFewLessonsState } from '../components/TooFewLessonsState';
import { useInsightsQuery } from '../hooks/useInsightsQuery';

export function InsightsScreen({ route }: RouteProps<'Insights'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const classes = useLessonNames('className');
  const [classKey, setClassKey] = useState(route.params.classKey);
  const className = classes.find(({ key }) => key === classKey)?.name ?? '';
  const query = useInsightsQuery(classKey);
  const insights = query.isError ? undefined : query.data;
  const hasEnoughLessons = insights && insights.taughtLessonCount >= MIN_LESSON_COUNT;

  return (
    <Screen>
      <TopBar
        title={joinDetails([t('insights.title'), className])}
        onExit={() => navigation.goBack()}
      >
        {query.isFetching && (
          <ActivityIndicator aria-label={t('insights.loading')} color={colors.primary} />
        )}
      </TopBar>
      <Stack style={styles.filter}>
        <ClassFilter classes={classes} classKey={classKey} onChange={setClassKey} />
      </Stack>
      <ScreenScrollView>
        {query.isError && <ErrorState onRetry={() => void query.refetch()} />}
        {hasEnoughLessons && <InsightCards insights={insights} />}
        {insights && !hasEnoughLessons && (
          <TooFewLessonsState
            taughtLessonCount={insights.taughtLessonCount}
            isFiltered={classKey !== null}
            onClearFilter={() => setClassKey(null)}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingBottom: spacing.sm },
});
