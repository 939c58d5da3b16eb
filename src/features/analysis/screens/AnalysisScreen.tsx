import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ErrorState, Screen, ScreenScrollView, TopBar } from '@/design-system';
import { getAnalyzableOutcomes } from '@/domain/ai/segmentEvidence';
import { type RouteProps, useAppNavigation, useOpenLesson } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
import { AnalysisFlow } from '../components/AnalysisFlow';
import { useAnalysesQuery } from '../hooks/useAnalysesQuery';

export function AnalysisScreen({ route }: RouteProps<'Analysis'>): ReactElement {
  const { lessonId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openLesson = useOpenLesson();
  const document = useLessonDocument(lessonId, (wholeDocument) => wholeDocument);
  const { data: analyses, isError, refetch } = useAnalysesQuery(lessonId);
  const hasSegments = getAnalyzableOutcomes(document).length > 0;

  if (analyses && hasSegments && !isError) {
    return <AnalysisFlow document={document} analyses={analyses} />;
  }
  return (
    <Screen>
      <TopBar onExit={() => navigation.goBack()} />
      <ScreenScrollView>
        {hasSegments && isError && <ErrorState onRetry={() => void refetch()} />}
        {!hasSegments && (
          <EmptyState
            icon={ListPlus}
            title={t('analysis.emptyTitle')}
            message={t('analysis.emptyMessage')}
          >
            <Button label={t('analysis.goToPlan')} onPress={() => openLesson(lessonId, 'plan')} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
